import moment from 'moment';

import {
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type Timestamp,
} from '../calendarDate';
import type { Clock } from '../clock';

const calendarDatePatterns = {
  long: 'D MMMM YYYY',
  short: 'D MMM YYYY',
  dayMonth: 'D MMM',
  monthYear: 'MMMM YYYY',
  day: 'D',
};

type CalendarDateStyle = keyof typeof calendarDatePatterns;
type TimePrecision = 'minutes' | 'seconds';

export function formatCalendarDate(date: CalendarDate, style: CalendarDateStyle = 'long'): string {
  return parseCalendarDate(date).format(calendarDatePatterns[style]);
}

export function formatTime(timestamp: Timestamp, precision: TimePrecision = 'minutes'): string {
  return moment(timestamp).format(precision === 'seconds' ? 'HH:mm:ss' : 'HH:mm');
}

/** Never says "Today", so it suits text that is read later, such as a report. */
export function formatFullDateTime(timestamp: Timestamp, precision?: TimePrecision): string {
  const day = formatCalendarDate(toCalendarDate(timestamp), 'short');
  return `${day} ${formatTime(timestamp, precision)}`;
}

/** The formats that depend on the current day. */
export function createRelativeDateFormat(clock: Pick<Clock, 'now'>) {
  function getToday(): CalendarDate {
    return toCalendarDate(clock.now());
  }

  function formatRelativeDay(date: CalendarDate, pattern: string): string {
    const today = getToday();
    const ageDays = countDaysBetween(date, today);
    if (ageDays === 0) return 'Today';
    if (ageDays === 1) return 'Yesterday';
    const day = parseCalendarDate(date);
    const isCurrentYear = day.isSame(parseCalendarDate(today), 'year');
    return day.format(isCurrentYear ? pattern : `${pattern} YYYY`);
  }

  return {
    getToday,
    formatDayHeading: (date: CalendarDate) => formatRelativeDay(date, 'dddd D MMMM'),
    formatDateTime: (timestamp: Timestamp, precision?: TimePrecision) =>
      `${formatRelativeDay(toCalendarDate(timestamp), 'D MMM')} ${formatTime(timestamp, precision)}`,
  };
}
