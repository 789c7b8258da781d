import { addDays, getStartOfDayMs, toCalendarDate, type CalendarDate } from '../calendarDate';
import { isClockSet, listDates, type DateRange } from './dateRange';
import type { RunLogEntry } from './eventLog';

/** The start of the period that the run log covers. */
export interface RunLogCoverage {
  /** Null when the log covers no day. */
  firstDate: CalendarDate | null;
  /** True when earlier runs were overwritten or reset, so that `firstDate` may be incomplete. */
  isTruncated: boolean;
}

export interface DayUsage {
  date: CalendarDate;
  /** Null for a day that the run log does not cover. */
  runSeconds: number | null;
  isComplete: boolean;
}

export function getRunLogCoverage(
  runs: readonly RunLogEntry[],
  lifetimeRunCount: number,
  installDate: CalendarDate | null,
): RunLogCoverage {
  const oldestRun = runs.find((run) => isClockSet(run.startAt));
  const oldestRunDate = oldestRun ? toCalendarDate(oldestRun.startAt) : null;
  const isTruncated = lifetimeRunCount > runs.length;
  if (isTruncated) return { firstDate: oldestRunDate, isTruncated };
  const [firstDate = null] = [oldestRunDate, installDate].filter((date) => date !== null).sort();
  return { firstDate, isTruncated };
}

/** A run counts in full on the local day of its start. */
export function calculateDailyUsage(
  runs: readonly RunLogEntry[],
  range: DateRange,
  { firstDate, isTruncated }: RunLogCoverage,
): DayUsage[] {
  const timedRuns = runs.map((run) => ({ ...run, startMs: Date.parse(run.startAt) }));
  return listDates(range).map((date) => {
    const dayStartMs = getStartOfDayMs(date);
    const dayEndMs = getStartOfDayMs(addDays(date, 1));
    const dayRuns = timedRuns.filter(({ startMs }) => startMs >= dayStartMs && startMs < dayEndMs);
    const isComplete = firstDate !== null && (isTruncated ? date > firstDate : date >= firstDate);
    const runSeconds = dayRuns.reduce((sum, run) => sum + run.durationS, 0);
    return { date, runSeconds: isComplete || dayRuns.length > 0 ? runSeconds : null, isComplete };
  });
}

/** Over the complete days. Null without one. */
export function calculateMeanDailyRunSeconds(days: readonly DayUsage[]): number | null {
  const completeDays = days.filter((day) => day.isComplete);
  const runSeconds = completeDays.reduce((sum, day) => sum + (day.runSeconds ?? 0), 0);
  return completeDays.length > 0 ? runSeconds / completeDays.length : null;
}

/** The runs without a date that, by their position in the log, can be from `startDate` or later. */
export function countUndatedRuns(runs: readonly RunLogEntry[], startDate: CalendarDate): number {
  const startMs = getStartOfDayMs(startDate);
  const lastEarlierOffset = runs.findLastIndex(
    (run) => Date.parse(run.startAt) < startMs && isClockSet(run.startAt),
  );
  return runs.slice(lastEarlierOffset + 1).filter((run) => !isClockSet(run.startAt)).length;
}
