import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { savedModules } from '../../redux/savedModules';

async function openMonitor() {
  const app = await renderApp({ role: 'operator' });
  await app.openTab('Monitor');
  async function changeSignal(signalId, value) {
    app.crane.setSignal(signalId, value);
    await app.advanceTime(250);
  }
  return { ...app, changeSignal };
}

describe('the live monitor', () => {
  it('shows a new value within a tick, with its minimum and maximum', async () => {
    const { changeSignal } = await openMonitor();

    await changeSignal('load', 81);
    await changeSignal('load', 72);

    expect(screen.getByLabelText('Load: 72 %, 0 to 81')).toBeOnTheScreen();
  });

  it('names the input bits that are on and off', async () => {
    const { crane, advanceTime } = await openMonitor();

    crane.startRun({ direction: 'up' });
    await advanceTime(500);

    expect(screen.getByLabelText('Up: on')).toBeOnTheScreen();
    expect(screen.getByLabelText('Down: off')).toBeOnTheScreen();
  });

  it('replaces stale values with a dash and the time of the last reading', async () => {
    const { crane, advanceTime } = await openMonitor();

    crane.powerOff();
    await advanceTime(1000);

    expect(screen.getByLabelText('Load: no reading, Not live')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up: no reading')).toBeOnTheScreen();
    expect(screen.getByText('Last reading at 14:30:00')).toBeOnTheScreen();
  });

  it('holds its values while paused, and says that they are not live', async () => {
    const { press, changeSignal } = await openMonitor();
    await changeSignal('load', 40);

    await press('Pause');
    await changeSignal('load', 90);

    expect(screen.getByLabelText(/^Load: 40 %/)).toBeOnTheScreen();
    expect(screen.getByText(/These values are not live/)).toBeOnTheScreen();
  });

  it('keeps the screen awake only while it is shown', async () => {
    const { phone, openTab } = await openMonitor();
    expect(phone.device.keepAwakeCount).toBe(1);

    await openTab('More');

    expect(phone.device.keepAwakeCount).toBe(0);
  });
});

describe('pinned signals', () => {
  it('are limited to eight', async () => {
    const { press } = await openMonitor();
    await press(/^Signals/);

    await press('Torque', 'checkbox');
    await press('Power', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Output voltage' })).toBeDisabled();
  });

  it('do not count a signal that the module no longer offers', async () => {
    const { phone, serial, press, runToCompletion } = await openMonitor();
    const pinnedSignals = Array.from({ length: 8 }, (_, index) => `removed${index}`);
    await runToCompletion(() =>
      phone.app.store.dispatch(
        savedModules.update(serial, (module) => ({ ...module, pinnedSignals })),
      ),
    );
    await press(/^Signals/);

    await press('Torque', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Torque' })).toBeChecked();
  });

  it('are kept across a restart', async () => {
    const { phone, press, restartApp, openTab } = await openMonitor();
    await press(/^Signals/);
    await press('Torque', 'checkbox');

    await restartApp();
    await phone.connect('operator');
    await openTab('Monitor');

    expect(screen.getByLabelText(/^Torque: /)).toBeOnTheScreen();
  });

  it('report a failed save', async () => {
    const { phone, press } = await openMonitor();
    phone.device.isDiskFull = true;
    await press(/^Signals/);

    await press('Torque', 'checkbox');

    expect(screen.getByText(/The phone could not save this/)).toBeOnTheScreen();
  });
});
