import { addDays, countDaysBetween, getStartOfDayMs, type CalendarDate } from './calendarDate';

/** Local days, both included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The `dayCount` days that end with `endDate`. */
export function getTrailingRange(endDate: CalendarDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_item, offset) => addDays(startDate, offset));
}

/** Tests every entry, because a module clock that stepped back leaves a log unsorted by time. */
export function filterByDateRange<Entry>(
  entries: readonly Entry[],
  range: DateRange,
  getTimestamp: (entry: Entry) => string,
): Entry[] {
  const startMs = getStartOfDayMs(range.startDate);
  const endMs = getStartOfDayMs(addDays(range.endDate, 1));
  return entries.filter((entry) => {
    const timeMs = Date.parse(getTimestamp(entry));
    return timeMs >= startMs && timeMs < endMs;
  });
}

const EARLIEST_SET_CLOCK_MS = Date.UTC(2000, 0, 1);

/** False for a time from a module whose clock restarted at 1970. */
export function isClockSet(timestamp: string): boolean {
  return Date.parse(timestamp) >= EARLIEST_SET_CLOCK_MS;
}
