import { setTimeZoneForSuite } from '../../../test/support/timeZone';
import { filterByDateRange, formatDateRange, getTrailingRange, isSameLocalDay } from './dateRange';

setTimeZoneForSuite('Europe/Berlin');

const filterDay = (timestamps, date) =>
  filterByDateRange(timestamps, { startDate: date, endDate: date }, String);

it('counts the end date as one of the trailing days', () => {
  expect(getTrailingRange('2027-01-03', 7)).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

it.each([
  ['23', '2027-03-28', '2027-03-27T23:00:00Z', '2027-03-28T22:00:00Z'],
  ['25', '2027-10-31', '2027-10-30T22:00:00Z', '2027-10-31T23:00:00Z'],
])('keeps exactly the entries of a day with %s hours', (_hourCount, date, startAt, endAt) => {
  const subtractMillisecond = (timestamp) => new Date(Date.parse(timestamp) - 1).toISOString();
  const timestamps = [subtractMillisecond(startAt), startAt, subtractMillisecond(endAt), endAt];

  expect(filterDay(timestamps, date)).toEqual(timestamps.slice(1, 3));
});

it('keeps the log order of entries that are not sorted by time', () => {
  const timestamps = ['2027-01-13T12:00:00Z', '1970-01-01T00:00:05Z', '2027-01-13T09:00:00Z'];

  expect(filterDay(timestamps, '2027-01-13')).toEqual([timestamps[0], timestamps[2]]);
});

it('compares days in the local time zone', () => {
  expect(isSameLocalDay('2027-01-12T23:30:00Z', '2027-01-13T09:00:00Z')).toBe(true);
  expect(isSameLocalDay('2027-01-12T22:30:00Z', '2027-01-12T23:30:00Z')).toBe(false);
});

it.each([
  ['2027-01-13', '2027-01-13', '13 Jan 2027'],
  ['2027-01-04', '2027-01-13', '4 Jan – 13 Jan 2027'],
  ['2026-12-28', '2027-01-13', '28 Dec 2026 – 13 Jan 2027'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});
