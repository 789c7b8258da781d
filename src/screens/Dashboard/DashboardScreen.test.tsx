import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

describe('the Dashboard', () => {
  it('shows the load in kilograms and as a share of the rated load', async () => {
    const { crane, advanceTime } = await renderApp({ role: 'operator' });

    crane.setSignal('load', 72);
    await advanceTime(250);

    expect(screen.getByLabelText('Load: 7,200 kg')).toBeOnTheScreen();
    expect(screen.getByText('72% of 10,000 kg')).toBeOnTheScreen();
  });

  it('shows the direction of a run', async () => {
    const { crane, advanceTime } = await renderApp({ role: 'operator' });

    crane.startRun({ direction: 'down' });
    await advanceTime(250);

    expect(screen.getByText('Run · lowering')).toBeOnTheScreen();
  });

  it('claims neither Stop nor "no faults" while the readings are stale', async () => {
    const { crane, advanceTime } = await renderApp({ role: 'operator' });

    crane.powerOff();
    await advanceTime(1000);

    expect(screen.queryByText('Stop')).toBeNull();
    expect(screen.queryByText('No faults or alarms')).toBeNull();
    expect(screen.getByLabelText('Output frequency: no reading')).toBeOnTheScreen();
  });

  it('reconnects on request after the connection was lost', async () => {
    const { crane, press, advanceUntil } = await renderApp({ role: 'operator' });
    crane.powerOff();
    await advanceUntil(() => screen.queryByText('Lost') !== null);
    crane.powerOn();

    await press('Reconnect');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('says when the module clock is more than 2 minutes off', async () => {
    const { crane, clock, advanceTime } = await renderApp({ role: 'operator' });

    crane.setClock(clock.now() - 125_000);
    await advanceTime(5000);

    expect(screen.getByText(/clock is more than 2 minutes off/)).toBeOnTheScreen();
  });
});
