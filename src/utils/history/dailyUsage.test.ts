import { createRunEntry } from '../../../test/fixtures/logEntries';
import { setTimeZoneForSuite } from '../../../test/support/timeZone';
import {
  calculateDailyUsage,
  calculateMeanDailyRunSeconds,
  countUndatedRuns,
  getRunLogCoverage,
} from './dailyUsage';

setTimeZoneForSuite('Europe/Berlin');

const unsetClockAt = '1970-01-01T00:00:09Z';
const createRuns = (timestamps) => timestamps.map((startAt) => createRunEntry({ startAt }));

/** 29 October to 1 November 2027, of which 31 October has 25 hours. Every run lasts 20 s. */
function calculateDays(timestamps, { lostRunCount = 0, installDate = '2027-01-01' } = {}) {
  const runs = createRuns(timestamps);
  const coverage = getRunLogCoverage(runs, runs.length + lostRunCount, installDate);
  return calculateDailyUsage(runs, { startDate: '2027-10-29', endDate: '2027-11-01' }, coverage);
}

const listRunSeconds = (days) => days.map((day) => day.runSeconds);

it('shows zero for idle days while the log holds every run', () => {
  expect(listRunSeconds(calculateDays(['2027-10-31T12:00:00Z']))).toEqual([0, 0, 20, 0]);
});

it('has no data before the oldest run of a log that lost runs', () => {
  const days = calculateDays(['2027-10-30T12:00:00Z'], { lostRunCount: 1 });

  expect(listRunSeconds(days)).toEqual([null, 20, 0, 0]);
});

it('has no data for any day when a reset left the log empty', () => {
  expect(listRunSeconds(calculateDays([], { lostRunCount: 9 }))).toEqual([null, null, null, null]);
});

it('has no data before the installation', () => {
  const days = calculateDays([], { installDate: '2027-10-31' });

  expect(listRunSeconds(days)).toEqual([null, null, 0, 0]);
});

it('gives the first, the repeated and the last hour of a 25-hour day to that day', () => {
  const times = ['00:00:00+02:00', '02:30:00+02:00', '02:30:00+01:00', '23:59:59+01:00'];
  const days = calculateDays(times.map((time) => `2027-10-31T${time}`));

  expect(listRunSeconds(days)).toEqual([0, 0, 80, 0]);
});

it('keeps a run that a backward clock step dated before the oldest one', () => {
  const days = calculateDays(['2027-10-31T12:00:00Z', '2027-10-29T12:00:00Z'], { lostRunCount: 1 });

  expect(listRunSeconds(days)).toEqual([20, null, 20, 0]);
});

it('does not take a run dated 1970 as the start of the coverage', () => {
  const days = calculateDays([unsetClockAt, '2027-10-31T12:00:00Z'], { lostRunCount: 1 });

  expect(listRunSeconds(days)).toEqual([null, null, 20, 0]);
});

it('leaves incomplete days out of the daily mean', () => {
  const days = calculateDays(['2027-10-30T12:00:00Z', '2027-10-31T12:00:00Z'], { lostRunCount: 1 });

  expect(calculateMeanDailyRunSeconds(days)).toBe(10);
});

it('counts only the undated runs that can belong to the period', () => {
  const runs = createRuns([unsetClockAt, '2027-10-01T12:00:00Z', unsetClockAt, unsetClockAt]);

  expect(countUndatedRuns(runs, '2027-10-29')).toBe(2);
});
