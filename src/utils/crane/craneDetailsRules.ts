import type { CalendarDate } from '../calendarDate';

const maxCraneNameLength = 40;

/** The user's text for an invalid crane name, or undefined. Surrounding spaces do not count. */
export function validateCraneName(craneName: string): string | undefined {
  const { length } = craneName.trim();
  const isValid = length >= 1 && length <= maxCraneNameLength;
  return isValid ? undefined : `Use 1 to ${maxCraneNameLength} characters`;
}

/** The user's text for an invalid installation date, or undefined. */
export function validateInstallDate(date: CalendarDate | null, today: CalendarDate) {
  if (date === null) return 'Choose the installation date';
  return date > today ? 'The installation date cannot be in the future' : undefined;
}
