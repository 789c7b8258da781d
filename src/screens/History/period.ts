import type { CalendarDate } from '../../utils/calendarDate';
import { formatDateRange, getTrailingRange, type DateRange } from '../../utils/history/dateRange';

export const periodPresets = {
  all: { label: 'All dates', dayCount: null },
  today: { label: 'Today', dayCount: 1 },
  week: { label: 'Last 7 days', dayCount: 7 },
  month: { label: 'Last 30 days', dayCount: 30 },
  quarter: { label: 'Last 90 days', dayCount: 90 },
};

export type PeriodPreset = keyof typeof periodPresets;

/** A preset moves with the current day; a range is fixed. */
export type Period = PeriodPreset | DateRange;

export interface PeriodProps {
  period: Period;
  onPeriodChange(period: Period): void;
}

/** Null for all dates. */
export function resolvePeriod(period: Period, today: CalendarDate): DateRange | null {
  if (typeof period !== 'string') return period;
  const { dayCount } = periodPresets[period];
  return dayCount === null ? null : getTrailingRange(today, dayCount);
}

export function formatPeriod(period: Period): string {
  return typeof period === 'string' ? periodPresets[period].label : formatDateRange(period);
}
