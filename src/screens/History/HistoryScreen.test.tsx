import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  listRowTexts,
  openHistory,
  reopenOffline,
} from '../../../test/support/historyScreen';
import { renderApp } from '../../../test/support/renderApp';

const getJanuaryMs = (day, hour) => new Date(2027, 0, day, hour).getTime();

const runs = [
  { startAtMs: getJanuaryMs(4, 9), durationS: 30, direction: 'up', loadPct: 110 },
  { startAtMs: getJanuaryMs(12, 10), durationS: 0.5, direction: 'down', loadPct: 40 },
  { startAtMs: getJanuaryMs(13, 11), durationS: 24, direction: 'up', loadPct: 60 },
];
const runRows = [
  'Hoisting | 11:00:00 · 60% load | 24 s',
  'Lowering | 10:00:00 · 40% load | 0.5 s',
  'Hoisting | 09:00:00 · 110% overload | 30 s',
];

const listDayHeadings = () =>
  screen.getAllByRole('heading', { name: /day/ }).map((heading) => heading.props.children);

async function chooseDate({ press, type }, label, date) {
  await press(new RegExp(`^${label}: `));
  await type('YYYY-MM-DD', date);
  await press('Set date');
}

async function logFault({ crane, advanceTime }, code, durationS) {
  crane.raiseFault(code);
  crane.setClock(crane.module.getModuleTimeMs() + durationS * 1000);
  crane.clearFault();
  await advanceTime(0);
}

describe('the list', () => {
  it('groups entries by day, newest first', async () => {
    await openHistory('Runs', { runs });

    expect(listDayHeadings()).toEqual(['Today', 'Yesterday', 'Monday 4 January']);
    expect(listRowTexts()).toEqual(runRows);
  });

  it('keeps the log order when the module clock steps back or restarts at 1970', async () => {
    const unsetClockMs = new Date(1970, 0, 2, 8).getTime();
    const startTimesMs = [
      getJanuaryMs(13, 11),
      getJanuaryMs(13, 9),
      unsetClockMs,
      getJanuaryMs(13, 12),
    ];
    await openHistory('Runs', {
      runs: startTimesMs.map((startAtMs) => ({ startAtMs, durationS: 5 })),
    });

    expect(listRowTexts().map((text) => /\d\d:\d\d/.exec(text)[0])).toEqual([
      '12:00',
      '08:00',
      '09:00',
      '11:00',
    ]);
    expect(listDayHeadings()).toEqual([
      'Today',
      'Friday 2 January 1970 · module clock not set',
      'Today',
    ]);
  });

  it('shows the duration of an alarm once it clears', async () => {
    const { crane, advanceTime } = await openHistory('Alarms', { activeAlarmCodes: ['oH'] });
    expect(listRowTexts()[0]).toMatch(/Active$/);

    crane.clearAlarm('oH');
    await advanceTime(500);

    expect(listRowTexts()[0]).toMatch(/\d\s(s|min)$/);
  });

  it('offers a retry when the log cannot be read', async () => {
    const app = await renderApp({ crane: { runs } });
    app.phone.link.corruptNextResponse({ pathPrefix: '/log/runs' });
    app.phone.link.corruptNextResponse({ pathPrefix: '/log/runs' });
    await app.phone.connect('operator');
    await app.openTab('History');
    await app.press(/^Runs/, 'tab');
    expect(screen.getByText('Could not read the run log')).toBeOnTheScreen();

    await app.press('Try again');

    expect(listRowTexts()).toEqual(runRows);
  });
});

describe('the rollover note', () => {
  it.each([
    ['Alarms', { alarmCount: 5, eventLogCapacity: 5 }],
    ['Runs', { runs, runLogCapacity: 3 }],
    ['Trends', { runs, trendCapacityBytes: 50_000 }],
  ])('appears when the log of %s is at its cap', async (tabName, crane) => {
    await openHistory(tabName, crane);

    expect(screen.getByText('Log full: oldest entries overwritten')).toBeOnTheScreen();
  });

  it('is absent one entry below the cap', async () => {
    await openHistory('Runs', { runs, runLogCapacity: 4 });

    expect(screen.queryByText(/overwritten/)).toBeNull();
  });
});

describe('the filters', () => {
  it('combine a preset with a type', async () => {
    const app = await openHistory('Runs', { runs });

    await chooseOption(app, 'Dates', 'Last 7 days');
    await chooseOption(app, 'Type', 'Hoisting');

    expect(listRowTexts()).toEqual([runRows[0]]);
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  it('include both days of a chosen range', async () => {
    const app = await openHistory('Runs', { runs });

    await chooseOption(app, 'Dates', 'Choose dates');
    await chooseDate(app, 'From', '2027-01-04');
    await chooseDate(app, 'To', '2027-01-12');
    await app.press('Show these dates');

    expect(listRowTexts()).toEqual(runRows.slice(1));
  });

  it('refuse a range that ends before it starts', async () => {
    const app = await openHistory('Runs', { runs });

    await chooseOption(app, 'Dates', 'Choose dates');
    await chooseDate(app, 'To', '2026-12-01');

    expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  });

  it('can be cleared when nothing matches', async () => {
    const app = await openHistory('Runs', { runs });
    await chooseOption(app, 'Dates', 'Today');
    await chooseOption(app, 'Type', 'Overloads');

    await app.press('Clear filters');

    expect(listRowTexts()).toEqual(runRows);
  });
});

describe('the fault ranking', () => {
  async function openRanking() {
    const app = await renderApp({ role: 'operator' });
    await logFault(app, 'oV', 60);
    await logFault(app, 'PF', 3000);
    await logFault(app, 'oV', 180);
    await app.openTab('History');
    await app.press(/Mean time to recover: 18 min/);
    return app;
  }
  const listRankedTexts = () => screen.getAllByText(/ down$/).map((text) => text.props.children);

  it('orders the codes by count or by downtime', async () => {
    const { press } = await openRanking();
    expect(listRankedTexts()).toEqual(['2 faults · 4 min down', '1 fault · 50 min down']);

    await press('By downtime', 'radio');

    expect(listRankedTexts()).toEqual(['1 fault · 50 min down', '2 faults · 4 min down']);
  });

  it('filters the log by the code that is tapped', async () => {
    const { press } = await openRanking();

    await press(/2 faults · 4 min down/);

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Mean time to recover: 2 min')).toBeOnTheScreen();
  });
});

describe('the export', () => {
  it('shares the entries that the filters leave', async () => {
    const app = await openHistory('Runs', { runs });
    await chooseOption(app, 'Type', 'Inching');

    await app.press('Export runs');

    const [{ fileName, text }] = app.phone.device.sharedFiles;
    expect(fileName).toBe('Bay-2-main-hoist_runs_inching_2027-01-13.csv');
    expect(text.trim().split('\r\n').slice(1)).toEqual([
      Object.values(app.crane.getRunLog().entries[1]).join(','),
    ]);
  });

  it('reports a file that could not be shared', async () => {
    const { phone, press } = await openHistory('Runs', { runs });
    phone.device.isDiskFull = true;

    await press('Export runs');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
  });
});

describe('offline', () => {
  it('shows a log that was never opened, with the time of its copy', async () => {
    const app = await renderApp({ role: 'operator', crane: { runs } });
    await reopenOffline(app);

    await app.openTab('History');
    await app.press(/^Runs/, 'tab');

    expect(listRowTexts()).toEqual(runRows);
    expect(screen.getByText('Copy on this phone · Today 14:30')).toBeOnTheScreen();
  });

  it('does not call an open fault active', async () => {
    const app = await renderApp({ role: 'operator', crane: { activeFault: { code: 'oV' } } });
    await reopenOffline(app);

    await app.openTab('History');

    expect(listRowTexts()[0]).toMatch(/Not cleared$/);
  });
});
