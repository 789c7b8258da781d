import { getStartOfDayMs } from '../calendarDate';
import { filterByDateRange, type DateRange } from './dateRange';
import type { RunLogEntry } from './eventLog';

export const ratedLoadPct = 100;
export const inchingLimitS = 1;
const hourMs = 3_600_000;

export interface UsageFigures {
  runCount: number;
  runSeconds: number;
  /** The runs' peak loads, weighted by duration. Null without run time. */
  averageLoadPct: number | null;
  /** Runs per clock hour in which at least one run started. Null without runs. */
  startsPerHour: number | null;
  overloadCount: number;
  inchingCount: number;
}

export const isOverload = (run: RunLogEntry) => run.maxLoadPct > ratedLoadPct;

export const isInching = (run: RunLogEntry) => run.durationS < inchingLimitS;

/** The figures of the runs that started within `range`. A run counts in full on its start day. */
export function calculateUsageFigures(
  runLogEntries: readonly RunLogEntry[],
  range: DateRange,
): UsageFigures {
  const runs = filterByDateRange(runLogEntries, range, (run) => run.startAt);
  // Hours count from local midnight, because some time zones are offset by part of an hour.
  const startMs = getStartOfDayMs(range.startDate);
  const workingHours = new Set(
    runs.map((run) => Math.floor((Date.parse(run.startAt) - startMs) / hourMs)),
  );
  const runSeconds = runs.reduce((sum, run) => sum + run.durationS, 0);
  const weightedLoad = runs.reduce((sum, run) => sum + run.maxLoadPct * run.durationS, 0);
  return {
    runCount: runs.length,
    runSeconds,
    averageLoadPct: runSeconds > 0 ? weightedLoad / runSeconds : null,
    startsPerHour: runs.length > 0 ? runs.length / workingHours.size : null,
    overloadCount: runs.filter(isOverload).length,
    inchingCount: runs.filter(isInching).length,
  };
}
