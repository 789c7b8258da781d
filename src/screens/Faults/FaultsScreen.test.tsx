import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

async function openFaults(crane = { activeFault: { code: 'oV' } }) {
  const app = await renderApp({ role: 'operator', crane });
  await app.openTab('More');
  await app.press('Faults & alarms');
  async function resetFault() {
    await app.press('Fault Reset');
    await app.press('Reset fault');
  }
  return { ...app, resetFault };
}

describe('an active fault', () => {
  it('says how often its code occurred in the last 7 days', async () => {
    const { crane, clock, advanceTime } = await openFaults({});
    for (const daysAgo of [8, 6, 2]) {
      crane.setClock(clock.now() - daysAgo * 86_400_000);
      crane.raiseFault('oV');
      crane.clearFault();
    }
    crane.setClock(clock.now());

    crane.raiseFault('oV');
    await advanceTime(500);

    expect(screen.getByText(/3rd time in 7 days/)).toBeOnTheScreen();
  });

  it('shows the signal values at the trip', async () => {
    const { crane, press } = await openFaults();

    await press(/At the moment of the fault/);

    const { dcBusVoltage } = crane.getActiveFaults().fault.signals;
    expect(screen.getByText(`${dcBusVoltage} V`)).toBeOnTheScreen();
  });

  it('is announced to a screen reader once', async () => {
    const { crane, phone, advanceTime } = await openFaults({});

    crane.raiseFault('oV');
    await advanceTime(11_000);

    expect(phone.device.announcements).toEqual(['Fault oV · DC bus overvoltage']);
  });

  it('is not announced again after a reconnect', async () => {
    const { crane, phone, advanceTime } = await openFaults();

    crane.powerOff();
    await advanceTime(3000);
    crane.powerOn();
    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Fault Reset' })).toBeEnabled();
    expect(phone.device.announcements).toHaveLength(1);
  });

  it('is only the last known one until the new connection has read it', async () => {
    const { crane, phone, advanceTime, advanceUntil } = await openFaults();
    crane.powerOff();
    await advanceTime(3000);
    crane.powerOn();
    crane.clearFault();
    crane.raiseFault('BE1');
    phone.link.setLatencyMs(300);

    await advanceUntil(() => screen.queryByText('Connected') !== null);
    await advanceTime(50);

    expect(screen.getByText('Last known fault')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fault Reset' })).toBeDisabled();
  });

  it('gives an error state when its description is malformed', async () => {
    const { crane, phone, advanceTime } = await openFaults({});
    phone.link.corruptNextResponse({ pathPrefix: '/fault' });

    crane.raiseFault('oV');
    await advanceTime(500);

    expect(screen.getByText('Could not read the faults')).toBeOnTheScreen();
  });

  it('is joined by an alarm that changes no status bit', async () => {
    const { crane, advanceTime } = await openFaults({ activeAlarmCodes: ['oH'] });

    crane.raiseAlarm('MNT');
    await advanceTime(5000);

    expect(screen.getByRole('heading', { name: /^MNT/ })).toBeOnTheScreen();
  });
});

describe('a fault reset', () => {
  it('names the crane in its confirmation', async () => {
    const { press } = await openFaults();
    await press('Fault Reset');
    expect(
      screen.getByText(/reset oV on Bay 2 main hoist \(serial 5A17-20931\)/),
    ).toBeOnTheScreen();
  });

  it('names a run command as the cause of a refusal', async () => {
    const { crane, resetFault } = await openFaults();
    crane.setRunCommand(true);

    await resetFault();

    expect(screen.getByText(/Release the hoist controls/)).toBeOnTheScreen();
  });

  it('does not reset a fault that replaced the confirmed one', async () => {
    const { crane, press, advanceTime } = await openFaults();
    await press('Fault Reset');
    crane.clearFault();
    crane.raiseFault('BE1');
    await advanceTime(5000);

    await press('Reset fault');

    expect(crane.getActiveFaults().fault.code).toBe('BE1');
    expect(screen.getByText(/A different fault is active now/)).toBeOnTheScreen();
  });

  it('is unconfirmed when its response is lost', async () => {
    const { phone, resetFault, advanceTime } = await openFaults();
    phone.link.loseNextResponse({ pathPrefix: '/fault/reset' });

    await resetFault();
    await advanceTime(5000);

    expect(screen.getByText('Reset unconfirmed')).toBeOnTheScreen();
  });

  it('is unconfirmed when the module loses power before the check', async () => {
    const { crane, resetFault, advanceTime } = await openFaults();

    await resetFault();
    crane.powerOff();
    await advanceTime(8000);

    expect(screen.getByText('Reset unconfirmed')).toBeOnTheScreen();
  });

  it('does not report success again after a later fault has cleared', async () => {
    const { crane, resetFault, advanceTime } = await openFaults();
    await resetFault();
    await advanceTime(3000);

    crane.raiseFault('oV');
    await advanceTime(500);
    crane.clearFault();
    await advanceTime(500);

    expect(screen.queryByText(/did not return/)).toBeNull();
  });

  it('does not report a later fault as still present', async () => {
    const { crane, resetFault, advanceTime } = await openFaults();
    crane.setFaultPersistent(true);
    await resetFault();
    await advanceTime(3000);

    crane.clearFault();
    await advanceTime(500);
    crane.raiseFault('BE1');
    await advanceTime(500);

    expect(screen.queryByText('Fault still present')).toBeNull();
  });

  it('is disabled while the readings are stale', async () => {
    const { crane, advanceTime } = await openFaults();

    crane.powerOff();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Fault Reset' })).toBeDisabled();
  });
});

describe('with the power locked out and the app restarted', () => {
  async function reopenOffline() {
    const app = await renderApp({ role: 'operator', crane: { activeFault: { code: 'oV' } } });
    app.crane.powerOff();
    await app.restartApp();
    await app.press(/Bay 2 main hoist/);
    await app.press('Open without connecting');
    await app.press(/Last known fault/);
    return app;
  }

  it('still shows the last active fault with its steps', async () => {
    const { crane } = await reopenOffline();
    expect(screen.getByText(crane.getActiveFaults().fault.steps[0].text)).toBeOnTheScreen();
  });

  it('still finds a code in the reference, whatever its case', async () => {
    const { press, type } = await reopenOffline();
    await press(/Fault reference/);

    await type('Search by code or name', 'be6');
    await press(/BE6/);

    expect(screen.getByRole('heading', { name: /^BE6/ })).toBeOnTheScreen();
  });
});
