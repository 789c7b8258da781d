import { screen } from '@testing-library/react-native';

import { cranePresets } from '../../../dev/simulator';
import { testLogins } from '../../../dev/testLogins';
import { renderApp } from '../../../test/support/renderApp';
import {
  fillAccessStep,
  fillSetupWizard,
  newAccessCodes,
  newWifi,
  pickInstallDate,
} from '../../../test/support/setupInput';

const renderWizard = (role = 'technician') =>
  renderApp({ role, crane: cranePresets.uncommissioned });

async function renderConfirmation(codes = newAccessCodes) {
  const app = await renderWizard();
  await fillSetupWizard(app, codes);
  return app;
}

async function finishSetup({ press, advanceTime }, durationMs = 3000) {
  await press('Finish setup');
  await advanceTime(durationMs);
}

const listSetNames = (crane) => crane.getSets().map(({ name }) => name);

describe('the steps', () => {
  it('names the rule of each invalid field, and stays on the step', async () => {
    const { press } = await renderWizard();
    await press('Next');

    expect(screen.getByText('Use 1 to 40 characters')).toBeOnTheScreen();
    expect(screen.getByText('Use 8 to 63 characters')).toBeOnTheScreen();
    expect(screen.getAllByText('Use exactly 4 digits')).toHaveLength(2);
    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('refuses an installation date in the future', async () => {
    const app = await renderWizard();
    await fillAccessStep(app);
    await app.press('Next');
    await pickInstallDate(app, '2027-01-14');
    await app.press('Next');

    expect(screen.getByText('The installation date cannot be in the future')).toBeOnTheScreen();
  });

  it('keeps what was entered when going back', async () => {
    const { press } = await renderConfirmation();

    await press('Back');
    expect(screen.getByLabelText('Rated load')).toHaveDisplayValue('5000');
    await press('Back');
    expect(screen.getByText('8 Jan 2027')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByLabelText('Crane name')).toHaveDisplayValue('Bay 7 main hoist');
  });

  it('shows the new password and codes in the last step only on request', async () => {
    const { press } = await renderConfirmation();
    const secrets = [newWifi.password, ...Object.values(newAccessCodes)];
    for (const secret of secrets) expect(screen.queryByText(secret)).toBeNull();

    await press('Show');

    for (const secret of secrets) expect(screen.getByText(secret)).toBeOnTheScreen();
  });

  it('hides the new credentials when the app goes to the background', async () => {
    const { phone, press } = await renderConfirmation();
    await press('Show');

    await phone.setForeground(false);

    expect(screen.queryByText('Write these down')).not.toBeOnTheScreen();
  });

  it('warns before finishing when the earlier use exceeds the design life', async () => {
    const { press, type } = await renderConfirmation();
    await press('Back');
    await type('Full-load hours used', '1200');
    await press('Next');

    expect(screen.getByRole('alert')).toHaveTextContent(/General overhaul due.*3,300 h over/);
  });

  it('takes the rated load in pounds once imperial units are chosen', async () => {
    const app = await renderConfirmation();
    await app.press('Back');
    await app.press('Imperial', 'radio');
    await app.press('Next');
    expect(screen.getByText('5,000 lb')).toBeOnTheScreen();

    await finishSetup(app);
    expect(app.crane.getDuty().duty.ratedLoadKg).toBeCloseTo(2267.96, 2);
  });

  it('asks before it discards entries for the Dashboard', async () => {
    const { press, type } = await renderWizard();
    await type('Crane name', 'Bay 7');
    await press('Set up later');
    await press('Discard');

    expect(screen.getByText(/^This module has not been set up/)).toBeOnTheScreen();
  });

  it.each([
    { parameterValues: {}, noticeCount: 1 },
    { parameterValues: { 'B01-02': 35 }, noticeCount: 0 },
  ])(
    'advises writing the old set first only at factory defaults: $parameterValues',
    async ({ parameterValues, noticeCount }) => {
      const crane = { ...cranePresets.uncommissioned, parameterValues };
      await renderApp({ role: 'technician', crane });

      expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
      expect(screen.queryAllByText(/^If it replaces another drive/)).toHaveLength(noticeCount);
    },
  );

  it('asks an operator for the technician code', async () => {
    const { press, enterCode, advanceTime } = await renderWizard('operator');
    await press('Enter technician code');
    await enterCode(testLogins.technicianCode);
    await advanceTime(250);

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  it('gives the module every entry, the phone’s time and the commissioning set', async () => {
    const app = await renderConfirmation();
    const { crane, clock } = app;
    crane.setClock(0);
    await finishSetup(app);

    expect(crane.getStatus()).toMatchObject({ craneName: 'Bay 7 main hoist', commissioned: true });
    expect(Math.abs(Date.parse(crane.getStatus().clock) - clock.now())).toBeLessThan(1000);
    expect(crane.getAccessCodes()).toEqual(newAccessCodes);
    expect(crane.getDuty().duty).toMatchObject({
      hoistClass: 'M4',
      designSpectrum: 'L1',
      ratedLoadKg: 5000,
      designLifeH: 6300,
      baselines: [{ kind: 'logbook', baselineFullLoadH: 120, date: '2027-01-13' }],
    });
    expect(listSetNames(crane)).toEqual(['As commissioned']);
  });

  it('returns to the first step when the module refuses a factory code', async () => {
    const app = await renderConfirmation({
      ...newAccessCodes,
      operatorCode: testLogins.operatorCode,
    });
    await finishSetup(app);

    expect(screen.getByText(/^A factory code cannot be used/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Crane name')).toHaveDisplayValue('Bay 7 main hoist');
  });

  it('can be repeated after the request was lost', async () => {
    const app = await renderConfirmation();
    app.phone.link.resetNextConnection({ pathPrefix: '/commission' });
    await finishSetup(app);
    expect(screen.getByText(/^The change did not reach the module/)).toBeOnTheScreen();

    await finishSetup(app);
    expect(screen.getByText('Installed 8 January 2027')).toBeOnTheScreen();
  });

  it('saves the commissioning set after a power cycle and a manual reconnection', async () => {
    const app = await renderConfirmation();
    const { crane, press, enterCode, advanceTime } = app;
    crane.setNetworkRestartMs(Infinity);
    await finishSetup(app, 30_000);
    expect(screen.getByText(/^Land the load/)).toBeOnTheScreen();

    crane.setNetworkRestartMs(0);
    crane.powerOff();
    crane.powerOn();
    await press('Reconnect');
    await enterCode(newAccessCodes.technicianCode);
    await advanceTime(250);

    expect(screen.getByText('Installed 8 January 2027')).toBeOnTheScreen();
    expect(listSetNames(crane)).toEqual(['As commissioned']);
  });

  it('saves one commissioning set when its first save fails', async () => {
    const app = await renderConfirmation();
    app.crane.setStorageFull(true);
    await finishSetup(app);
    app.crane.setStorageFull(false);
    await app.press('Try again');

    expect(listSetNames(app.crane)).toEqual(['As commissioned']);
    expect(screen.getByText('Installed 8 January 2027')).toBeOnTheScreen();
  });

  it('offers the commissioning set in Settings when the app was closed before the rejoin', async () => {
    const app = await renderConfirmation();
    const { crane, press, enterCode, advanceTime } = app;
    await finishSetup(app, 0);
    await app.restartApp();
    await press(/New hoist/);
    await enterCode(newAccessCodes.technicianCode);
    await advanceTime(250);

    await press('Settings');
    await press('Save set');
    expect(listSetNames(crane)).toEqual(['As commissioned']);
  });
});
