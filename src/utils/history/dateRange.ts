import { addDays, countDaysBetween, getStartOfDayMs, type CalendarDate } from '../calendarDate';
import { formatCalendarDate } from '../format/dateFormat';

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

export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatCalendarDate(endDate, 'short');
  if (startDate === endDate) return endText;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatCalendarDate(startDate, isSameYear ? 'dayMonth' : 'short')} – ${endText}`;
}

export function isSameLocalDay(leftTimestamp: string, rightTimestamp: string): boolean {
  return new Date(leftTimestamp).toDateString() === new Date(rightTimestamp).toDateString();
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

const earliestSetClockMs = Date.UTC(2000, 0, 1);

/** False for a time from a module whose clock restarted at 1970. */
export function isClockSet(timestamp: string): boolean {
  return Date.parse(timestamp) >= earliestSetClockMs;
}
