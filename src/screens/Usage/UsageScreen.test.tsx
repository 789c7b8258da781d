import { screen } from '@testing-library/react-native';

import { reopenOffline } from '../../../test/support/historyScreen';
import { renderApp } from '../../../test/support/renderApp';

const getJanuaryMs = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();

const runs = [
  { startAtMs: getJanuaryMs(2, 9), durationS: 600, loadPct: 10 },
  { startAtMs: getJanuaryMs(11, 9), durationS: 900, loadPct: 20 },
  { startAtMs: getJanuaryMs(13, 9), durationS: 300, loadPct: 120 },
  { startAtMs: getJanuaryMs(13, 9, 30), durationS: 0.6, loadPct: 45 },
];

async function openUsage(app) {
  await app.openTab('More');
  await app.press('Usage');
}

async function openWeek(crane) {
  const app = await renderApp({ role: 'operator', crane });
  await openUsage(app);
  await app.press('7 days', 'radio');
}

const listBarMinutes = () =>
  screen.getByTestId('chart-surface').props.option.series[0].data.map((bar) => bar.value);

it('shows the figures of the chosen period', async () => {
  await openWeek({ runs });

  expect(screen.getByLabelText(/^Starts per hour: 1.5, 3 runs/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Average load: 45 %/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Overloads: 1,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Inching runs: 1,/)).toBeOnTheScreen();
});

it('draws a bar for each local day', async () => {
  await openWeek({ runs });

  expect(listBarMinutes()).toEqual([0, 0, 0, 0, 15, 0, expect.closeTo(5.01)]);
});

it('shows no data for the days that the run log no longer covers', async () => {
  await openWeek({ runs, runLogCapacity: 3 });

  expect(listBarMinutes()).toEqual([null, null, null, null, 15, 0, expect.closeTo(5.01)]);
  expect(screen.getByText(/only to part of 11 January 2027/)).toBeOnTheScreen();
});

it('takes the totals from the lifetime counters, not from the log', async () => {
  await openWeek({ runs, runLogCapacity: 1 });

  expect(screen.getByText('4')).toBeOnTheScreen();
  expect(screen.getByText('0.5 h')).toBeOnTheScreen();
});

it('reports the runs that were logged while the module clock was not set', async () => {
  await openWeek({ runs: [...runs, { startAtMs: 9000, durationS: 5 }] });

  expect(screen.getByText(/1 run logged while the module clock was not set/)).toBeOnTheScreen();
});

it('ends the period of an offline copy on the day of the copy', async () => {
  const app = await renderApp({ role: 'operator', crane: { runs } });
  await reopenOffline(app);
  await app.runToCompletion(async () => app.clock.advanceBy(24 * 3_600_000));

  await openUsage(app);

  expect(screen.getByText('Copy on this phone · Yesterday 14:30')).toBeOnTheScreen();
  expect(screen.getByText('31 Dec 2026 – 13 Jan 2027')).toBeOnTheScreen();
});
