import {
  addDays,
  addMonths,
  countDaysBetween,
  getStartOfDayMs,
  isCalendarDate,
  toCalendarDate,
} from './calendarDate';

test.each(['2027-02-29', '2027-1-5', '2027-01-10T00:00', ''])('%p is no calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('a leap day is a calendar date', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

test('a timestamp belongs to its local day', () => {
  expect(toCalendarDate(new Date(2027, 0, 10, 23, 59).getTime())).toBe('2027-01-10');
});

test('a day starts at local midnight', () => {
  expect(getStartOfDayMs('2027-01-10')).toBe(new Date(2027, 0, 10).getTime());
});

test('adding days crosses the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

test('adding a month stops at the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('the day count to an earlier date is negative', () => {
  expect(countDaysBetween('2027-04-01', '2027-03-01')).toBe(-31);
});
