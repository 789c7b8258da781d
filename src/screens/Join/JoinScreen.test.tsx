import { screen } from '@testing-library/react-native';

import { cranePresets } from '../../../dev/simulator';
import { createWifiStandIn } from '../../../dev/standIns/wifi';
import { testLogins } from '../../../dev/testLogins';
import { renderApp } from '../../../test/support/renderApp';

const { wifiPassword, operatorCode } = testLogins;
const expectConnected = () => expect(screen.getByText('Connected')).toBeOnTheScreen();

async function submitPassword({ type, press }, password = wifiPassword) {
  await type('Wi-Fi password', password);
  await press('Join');
}

describe('a new crane', () => {
  it('connects by a typed network name', async () => {
    const app = await renderApp({ crane: { ssid: 'Bay 2' } });

    await app.press('Enter network name');
    await app.type('Network name', 'Bay 2');
    await submitPassword(app);
    await app.enterCode(operatorCode);

    expectConnected();
  });

  it('shows the serial for confirmation after a prefix join on iOS', async () => {
    const app = await renderApp({ createWifi: (link) => createWifiStandIn(link, 'prefixJoin') });

    await app.press(/Find a new module/);
    await submitPassword(app);

    expect(screen.getByText('Bay 2 main hoist · serial 5A17-20931')).toBeOnTheScreen();
  });

  it('connects through the system settings when the app may not join', async () => {
    const app = await renderApp({
      createWifi: (link) => ({
        ...createWifiStandIn(link, 'scan'),
        joinNetwork: async () => 'unavailable',
      }),
    });
    await app.press(/CRANE-0931/);
    await submitPassword(app);

    app.phone.link.joinNetwork(app.crane.getWifi());
    await app.press('Continue');
    await app.enterCode(operatorCode);

    expectConnected();
  });
});

describe('the Wi-Fi password', () => {
  it('is kept for correction when the join fails', async () => {
    const app = await renderApp();
    await app.press(/CRANE-0931/);

    await submitPassword(app, 'wrong-password');

    expect(screen.getByText(/The password may be wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('wrong-password');
  });

  it('is refused before a join when it is too short', async () => {
    const app = await renderApp();
    await app.press(/CRANE-0931/);

    await submitPassword(app, 'short');

    expect(screen.getByText('Use 8 to 63 characters')).toBeOnTheScreen();
  });
});

describe('a saved crane', () => {
  async function renderWithSavedCrane(options = {}) {
    const app = await renderApp({ role: 'operator', ...options });
    await app.restartApp();
    return app;
  }

  it('needs only its access code', async () => {
    const { press, enterCode } = await renderWithSavedCrane();

    await press(/Bay 2 main hoist/);
    await enterCode(operatorCode);

    expectConnected();
  });

  it('connects with an edited name and password after the stored ones fail', async () => {
    const app = await renderWithSavedCrane();
    app.crane.setWifi({ ssid: 'Bay 2', password: 'another-password' });
    await app.press(/Bay 2 main hoist/);

    await app.press('Edit name or password');
    await app.type('Network name', 'Bay 2');
    await submitPassword(app, 'another-password');
    await app.enterCode(operatorCode);

    expectConnected();
  });

  it('opens offline when the phone has no password for it', async () => {
    const { phone, press } = await renderWithSavedCrane();
    phone.device.secrets.clear();
    await press(/Bay 2 main hoist/);

    await press('Open without connecting');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });

  it('names another crane that answers behind its SSID', async () => {
    const otherCrane = { ...cranePresets.otherModel, ssid: 'CRANE-0931' };
    const { crane, press } = await renderWithSavedCrane({ cranes: [{}, otherCrane] });
    crane.powerOff();

    await press(/Bay 2 main hoist/);

    expect(screen.getByText(/Press shop hoist \(serial 5A09-11276\) answered/)).toBeOnTheScreen();
  });

  it('connects from its offline view', async () => {
    const { crane, press, enterCode } = await renderWithSavedCrane();
    crane.powerOff();
    await press(/Bay 2 main hoist/);
    await press('Open without connecting');
    crane.powerOn();

    await press('Connect');
    await enterCode(operatorCode);

    expectConnected();
  });
});
