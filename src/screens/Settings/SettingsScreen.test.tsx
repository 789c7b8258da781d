import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import {
  fillAccessCodeFields,
  fillWifiFields,
  newAccessCodes,
  newWifi,
  pickInstallDate,
} from '../../../test/support/setupInput';
import { selectUnitSystem } from '../../redux/preferences';

async function openSettings(rowName?: RegExp, role = 'technician') {
  const app = await renderApp({ role });
  await app.press('Settings');
  if (rowName) await app.press(rowName);
  return app;
}

it('lets an operator view the module’s settings, but not open them', async () => {
  await openSettings(undefined, 'operator');

  expect(screen.getByText(/^Operators can only view/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Crane name|Wi-Fi name|Access codes|Module clock/ }),
  ).toBeNull();
});

describe('the crane’s details', () => {
  it('sends only the changed field, and shows it in Settings', async () => {
    const { crane, press, type } = await openSettings(/Crane name/);
    await type('Crane name', ' Bay 3 hoist ');
    await press('Save');

    const patch = crane.getRequests().find(({ method }) => method === 'PATCH');
    expect(patch.body).toEqual({ craneName: 'Bay 3 hoist' });
    expect(screen.getByRole('button', { name: 'Bay 3 hoist' })).toBeOnTheScreen();
  });

  it('stores a new installation date', async () => {
    const app = await openSettings(/Installation date/);
    await pickInstallDate(app, '2021-03-02');
    await app.press('Save');

    expect(app.crane.getStatus().installDate).toBe('2021-03-02');
  });

  it('refuses an installation date in the future', async () => {
    const app = await openSettings(/Installation date/);
    await pickInstallDate(app, '2027-01-14');
    await app.press('Save');

    expect(screen.getByText('The installation date cannot be in the future')).toBeOnTheScreen();
    expect(app.crane.getStatus().installDate).not.toBe('2027-01-14');
  });

  it('keeps the entry and shows the cause when the save fails', async () => {
    const { phone, press, type } = await openSettings(/Crane name/);
    phone.link.resetNextConnection({ method: 'PATCH' });
    await type('Crane name', 'Bay 3 hoist');
    await press('Save');

    expect(screen.getByText(/^The link to the crane dropped/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Crane name')).toHaveDisplayValue('Bay 3 hoist');
  });
});

it('shows how far the module clock is off, and sets it', async () => {
  const { crane, clock, press, advanceTime } = await openSettings();
  crane.setClock(clock.now() - 3_600_000);
  await advanceTime(5000);
  await press('1 h behind this phone');
  await press('Set clock');

  expect(screen.getByText('Within 2 minutes of this phone')).toBeOnTheScreen();
});

describe('the Wi-Fi', () => {
  it('rejoins under the new name', async () => {
    const app = await openSettings(/Wi-Fi name/);
    await fillWifiFields(app);
    await app.press('Save');
    await app.advanceTime(3000);
    await app.press('Done');

    expect(app.crane.getWifi()).toEqual(newWifi);
    expect(screen.getByText(newWifi.ssid)).toBeOnTheScreen();
  });

  it('shows the power-cycle steps, landing the load first, only after 30 s', async () => {
    const app = await openSettings(/Wi-Fi name/);
    app.crane.setNetworkRestartMs(Infinity);
    await fillWifiFields(app);
    await app.press('Save');
    await app.advanceTime(29_000);
    expect(screen.getByText('The module is restarting its Wi-Fi')).toBeOnTheScreen();

    await app.advanceTime(1000);
    expect(screen.getAllByText(/load|[Ss]witch (off|it)/)[0]).toHaveTextContent(/^Land the load/);
  });

  it('keeps the entries when the phone cannot store them', async () => {
    const app = await openSettings(/Wi-Fi name/);
    app.phone.device.isDiskFull = true;
    await fillWifiFields(app);
    await app.press('Save');

    expect(screen.getByText(/^The phone could not save this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(newWifi.password);
  });
});

describe('the access codes', () => {
  it('keeps the code that is left empty', async () => {
    const app = await openSettings(/Access codes/);
    const { technicianCode } = app.crane.getAccessCodes();
    await fillAccessCodeFields(app, { ...newAccessCodes, technicianCode: '' });
    await app.press('Save');
    await app.advanceTime(3000);

    expect(screen.getByText('Access codes changed')).toBeOnTheScreen();
    expect(app.crane.getAccessCodes()).toEqual({ ...newAccessCodes, technicianCode });
  });

  it('names the rule when the new code equals the one that is kept', async () => {
    const app = await openSettings(/Access codes/);
    app.crane.setAccessCodes({ operatorCode: '7777' });
    await fillAccessCodeFields(app, { operatorCode: '', technicianCode: '7777' });
    await app.press('Save');

    expect(screen.getByText(/must differ/)).toBeOnTheScreen();
  });
});

describe('the units', () => {
  it('keeps the choice across a restart', async () => {
    const { phone, press, restartApp } = await openSettings();
    await press('Imperial', 'radio');
    await restartApp();

    expect(selectUnitSystem(phone.app.store.getState())).toBe('imperial');
  });

  it('shows a failed save, and keeps the previous choice', async () => {
    const { phone, press } = await openSettings();
    phone.device.isDiskFull = true;
    await press('Imperial', 'radio');

    expect(screen.getByText(/^The phone could not save this/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });
});
