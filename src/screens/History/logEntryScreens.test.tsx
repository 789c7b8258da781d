import { screen } from '@testing-library/react-native';

import { openHistory } from '../../../test/support/historyScreen';

const trippedCrane = {
  runCount: 2,
  activeFault: { code: 'oV', run: { direction: 'down', loadPct: 96, durationS: 14.2 } },
};
const rowNamePattern = /\d\d:\d\d:\d\d/;

it('shows the values at the trip and the corrective steps of a fault', async () => {
  const { crane, press } = await openHistory('Faults', trippedCrane);
  const { signals, steps } = crane.getActiveFaults().fault;

  await press(rowNamePattern);

  expect(screen.getByText(`${signals.dcBusVoltage} V`)).toBeOnTheScreen();
  expect(screen.getByText(steps[0].text)).toBeOnTheScreen();
});

it('opens the run of a fault, which lists that fault', async () => {
  const { press } = await openHistory('Faults', trippedCrane);
  await press(rowNamePattern);

  await press(/96% load/);

  expect(screen.getByRole('heading', { name: 'Run 3' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration: 14.2 s')).toBeOnTheScreen();
  expect(screen.getByText('DC bus overvoltage')).toBeOnTheScreen();
});

it("opens the trend of a fault in one tap from the fault's row", async () => {
  const { press } = await openHistory('Faults', trippedCrane);

  await press('Trend of run 3');

  expect(screen.getByText('Trip oV')).toBeOnTheScreen();
});

it("opens the trend of a fault from the fault's detail", async () => {
  const { crane, press } = await openHistory('Faults', trippedCrane);
  const { id } = crane.getTrendLog().entries.find((trend) => trend.tripCode === 'oV');
  await press(rowNamePattern);

  await press('Show trend');

  expect(crane.getRequests().map((request) => request.path)).toContain(`/trend/${id}`);
});

it('says when the run and the trend of a fault were overwritten', async () => {
  const { crane, press } = await openHistory('Faults', { ...trippedCrane, runLogCapacity: 1 });
  crane.recordRun({ durationS: 5 });

  await press(rowNamePattern);

  expect(screen.getByText('Newer runs have overwritten it.')).toBeOnTheScreen();
  expect(screen.getByText('The module has overwritten the trend of this run.')).toBeOnTheScreen();
});

it('offers no run and no trend for an alarm at standstill', async () => {
  const { press } = await openHistory('Alarms', { runCount: 2, activeAlarmCodes: ['oH'] });

  await press(rowNamePattern);

  expect(screen.getByText('Still active')).toBeOnTheScreen();
  expect(screen.queryByText(/trend|During run/)).toBeNull();
});

it('does not show another run that took the index after a reset', async () => {
  const { crane, press } = await openHistory('Runs', { runs: [{ durationS: 24 }] });
  crane.resetLog('runs');
  crane.recordRun({ durationS: 5 });

  await press(/24 s/);

  expect(screen.getByText('No longer in the log')).toBeOnTheScreen();
});
