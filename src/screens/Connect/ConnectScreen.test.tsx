import { screen } from '@testing-library/react-native';

import { cranePresets } from '../../../dev/simulator';
import { createWifiStandIn } from '../../../dev/standIns/wifi';
import { testLogins } from '../../../dev/testLogins';
import { renderApp } from '../../../test/support/renderApp';
import { rescanIntervalMs } from '../../services/queries/networkScan';

const { wifiPassword, operatorCode, technicianCode } = testLogins;
const expectConnected = () => expect(screen.getByText('Connected')).toBeOnTheScreen();

async function submitPassword({ type, press }, password = wifiPassword) {
  await type('Wi-Fi password', password);
  await press('Join');
}

async function reachAccessCode() {
  const app = await renderApp();
  await app.press(/CRANE-0931/);
  await submitPassword(app);
  return app;
}

describe('finding a crane', () => {
  it('lists nearby modules with their signal strength', async () => {
    await renderApp({ cranes: [{}, cranePresets.otherModel] });

    expect(screen.getByRole('button', { name: 'CRANE-0931' })).toHaveTextContent(/Strong signal/);
    expect(screen.getByRole('button', { name: 'CRANE-1276' })).toHaveTextContent(/Weak signal/);
  });

  it('advises moving closer when no module is found, and finds it on a retry', async () => {
    const { crane, press } = await renderApp();
    crane.powerOff();
    await press('Scan again');
    expect(screen.getByText('Move closer or check module power')).toBeOnTheScreen();

    crane.powerOn();
    await press('Scan again');

    expect(screen.getByText('CRANE-0931')).toBeOnTheScreen();
  });

  it('lists a module that comes into range without a request', async () => {
    const { crane, press, advanceTime } = await renderApp();
    crane.powerOff();
    await press('Scan again');

    crane.powerOn();
    await advanceTime(rescanIntervalMs);

    expect(screen.getByText('CRANE-0931')).toBeOnTheScreen();
  });

  it('scans on the return from the settings in which access was granted', async () => {
    const { phone, press } = await renderApp();
    phone.device.wifiPermission = 'blocked';
    await press('Scan again');

    await phone.setForeground(false);
    phone.device.wifiPermission = 'granted';
    await phone.setForeground(true);

    expect(screen.getByText('CRANE-0931')).toBeOnTheScreen();
  });

  it('lists a renamed module only among all networks', async () => {
    const { press } = await renderApp({ crane: { ssid: 'Bay 2' } });
    expect(screen.queryByText('Bay 2')).toBeNull();

    await press('Show all networks', 'checkbox');

    expect(screen.getByText('Bay 2')).toBeOnTheScreen();
  });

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

  it('offers the app settings when the permission is blocked', async () => {
    const { phone, press } = await renderApp();
    phone.device.wifiPermission = 'blocked';
    await press('Scan again');

    await press('Open settings');

    expect(phone.device.openedSettings).toEqual(['app']);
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

describe('the access code', () => {
  it('can be entered again after a wrong one', async () => {
    const { enterCode } = await reachAccessCode();
    await enterCode('0007');
    expect(screen.getByText('That code is not right. Try again.')).toBeOnTheScreen();

    await enterCode(operatorCode);

    expectConnected();
  });

  it('counts down a lockout, and accepts a code after it', async () => {
    const { enterCode, advanceTime } = await reachAccessCode();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await enterCode('0007');
    await advanceTime(33_000);
    expect(screen.getByText('Too many wrong codes. Try again in 0:27.')).toBeOnTheScreen();

    await advanceTime(27_000);
    await enterCode(operatorCode);

    expectConnected();
  });

  it('releases the network when the user goes back', async () => {
    const { phone, press } = await reachAccessCode();
    await press('Back');
    expect(phone.link.getJoinedCrane()).toBeNull();
  });

  it('lets a connected operator become a technician', async () => {
    const { openTab, press, enterCode } = await renderApp({ role: 'operator' });
    await openTab('More');

    await press('Enter technician code');
    await enterCode(technicianCode);
    await openTab('Dashboard');

    expect(screen.getByText('HV4-4031 · Firmware 4.12 · Technician')).toBeOnTheScreen();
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

  it('is in range under the name of an unconfirmed Wi-Fi change', async () => {
    const { crane, phone, serial, restartApp } = await renderWithSavedCrane();
    const newWifi = { ssid: 'Bay 2', password: 'another-password' };
    await phone.app.services.credentials.save(serial, [newWifi, crane.getWifi()]);
    crane.setWifi(newWifi);

    await restartApp();

    expect(screen.getByRole('button', { name: /Bay 2 main/ })).toHaveTextContent(/Strong signal/);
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

  it('is reported, not dropped, when its record cannot be read', async () => {
    const { phone, serial, restartApp } = await renderWithSavedCrane();
    phone.device.records.set(`savedModules/${serial}`, '{"version":2}');

    await restartApp();

    expect(screen.getByText(/1 saved item could not be read/)).toBeOnTheScreen();
  });
});
