import { screen } from '@testing-library/react-native';

import { cranePresets } from '../../../dev/simulator';
import { renderApp } from '../../../test/support/renderApp';

describe('the Dashboard', () => {
  it('shows the load in kilograms and as a share of the rated load', async () => {
    const { crane, advanceTime } = await renderApp({ role: 'operator' });

    crane.setSignal('load', 72);
    await advanceTime(250);

    expect(screen.getByLabelText('Load: 7,200 kg')).toBeOnTheScreen();
    expect(screen.getByText('72% of 10,000 kg')).toBeOnTheScreen();
  });

  it('shows the load as a share alone while the crane has no rated load', async () => {
    const app = await renderApp({ role: 'operator', crane: cranePresets.uncommissioned });
    await app.press('Set up later');

    app.crane.setSignal('load', 104);
    await app.advanceTime(250);

    expect(screen.getByText('104% of rated load')).toBeOnTheScreen();
  });

  it('labels the frequency chart with a scale that covers its peak', async () => {
    const { crane, advanceTime } = await renderApp({ role: 'operator' });

    crane.setSignal('outputFrequency', 74.2);
    await advanceTime(250);

    expect(screen.getByText('Scale 0–75 Hz', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('does not claim "no inspections" before it has read them', async () => {
    const { phone } = await renderApp();
    phone.link.corruptNextResponse({ pathPrefix: '/inspections' });

    await phone.connect('operator');

    expect(screen.getByRole('button', { name: /^Inspections/ })).toHaveTextContent(/Not read from/);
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

describe('a worn hoist with a failed and overdue inspection', () => {
  const expectedPhrases = [
    'Frequent inspection: Rope or chain wear and ends failed',
    /^Frequent inspection overdue by \d+ days$/,
  ];

  it('shows both on the Dashboard, with the service life warning', async () => {
    await renderApp({ role: 'operator', crane: cranePresets.faulted });

    for (const phrase of [...expectedPhrases, 'Below 10%']) {
      expect(screen.getByText(phrase)).toBeOnTheScreen();
    }
  });

  it('shows both on its row in Connect, with its remaining life', async () => {
    const { restartApp } = await renderApp({ role: 'operator', crane: cranePresets.faulted });

    await restartApp();

    for (const phrase of [...expectedPhrases, /^\d% life left$/]) {
      expect(screen.getByText(phrase)).toBeOnTheScreen();
    }
  });
});

it('sums the runs of today on the Dashboard', async () => {
  const runs = [
    { direction: 'up', loadPct: 80, durationS: 30 },
    { direction: 'down', loadPct: 20, durationS: 90 },
  ];
  await renderApp({ role: 'operator', crane: { runs } });

  expect(screen.getByText('2 runs · 2 min · 35% average load')).toBeOnTheScreen();
});
