import moment from 'moment';

/** A day without a time or a time zone, as `YYYY-MM-DD`. Two of them compare as strings. */
export type CalendarDate = string;

/** Milliseconds since the Unix epoch, or an ISO 8601 date and time. */
export type Timestamp = number | string;

const calendarDateFormat = 'YYYY-MM-DD';

/** Parses in UTC, where every day has 24 hours and a midnight. */
export function parseCalendarDate(date: CalendarDate): moment.Moment {
  return moment.utc(date, calendarDateFormat, true);
}

export function isCalendarDate(text: string): boolean {
  return parseCalendarDate(text).isValid();
}

/** The day on which `timestamp` falls in the phone's time zone. */
export function toCalendarDate(timestamp: Timestamp): CalendarDate {
  return moment(timestamp).format(calendarDateFormat);
}

/** The first instant of `date` in the phone's time zone. */
export function getStartOfDayMs(date: CalendarDate): number {
  return moment(date, calendarDateFormat, true).valueOf();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date).add(dayCount, 'days').format(calendarDateFormat);
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseCalendarDate(date).add(monthCount, 'months').format(calendarDateFormat);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), 'days');
}
