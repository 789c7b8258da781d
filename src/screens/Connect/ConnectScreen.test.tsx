import { screen } from '@testing-library/react-native';

import { cranePresets } from '../../../dev/simulator';
import { renderApp } from '../../../test/support/renderApp';
import { rescanIntervalMs } from '../../services/queries/networkScan';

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

  it('offers the app settings when the permission is blocked', async () => {
    const { phone, press } = await renderApp();
    phone.device.wifiPermission = 'blocked';
    await press('Scan again');

    await press('Open settings');

    expect(phone.device.openedSettings).toEqual(['app']);
  });
});

describe('a saved crane', () => {
  it('is in range under the name of an unconfirmed Wi-Fi change', async () => {
    const { crane, phone, serial, restartApp } = await renderApp({ role: 'operator' });
    const newWifi = { ssid: 'Bay 2', password: 'another-password' };
    await phone.app.services.credentials.save(serial, [newWifi, crane.getWifi()]);
    crane.setWifi(newWifi);

    await restartApp();

    expect(screen.getByRole('button', { name: /Bay 2 main/ })).toHaveTextContent(/Strong signal/);
  });

  it('is reported, not dropped, when its record cannot be read', async () => {
    const { phone, serial, restartApp } = await renderApp({ role: 'operator' });
    phone.device.records.set(`savedModules/${serial}`, '{"version":2}');

    await restartApp();

    expect(screen.getByText(/1 saved item could not be read/)).toBeOnTheScreen();
  });
});
