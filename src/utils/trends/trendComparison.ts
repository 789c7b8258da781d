import { preventLineBreaks } from '../format/lineBreaks';
import { formatDuration, formatPercent } from '../format/numberFormat';
import type { RunLogEntry } from '../history/eventLog';
import { directionLabels } from '../history/runText';
import type { TrendLogEntry } from './trendEntry';
import { getRunDurationS } from './trendTime';

export interface TrendRun {
  entry: TrendLogEntry;
  /** Undefined once the run log has overwritten the run. */
  run: RunLogEntry | undefined;
}

const similarRunCount = 3;
const nearbyRunCount = 20;
const similarLoadTolerancePct = 10;

/** `runs` is a complete log. A log reset reuses indexes, so `startAt` must match too. */
export function findRunOfTrend(runs: readonly RunLogEntry[], entry: TrendLogEntry) {
  const run = runs[entry.runIndex - (runs[0]?.index ?? 0)];
  return run && Date.parse(run.startAt) === Date.parse(entry.startAt) ? run : undefined;
}

/** Such as "lowering · 96% load · 14 s". */
export function describeTrendRun({ entry, run }: TrendRun): string {
  const parts = [
    run && directionLabels[run.direction].toLowerCase(),
    run && `${formatPercent(run.maxLoadPct)} load`,
    formatDuration(getRunDurationS(entry)),
  ];
  return parts
    .filter((part) => part !== undefined)
    .map(preventLineBreaks)
    .join(' · ');
}

/** Runs without a trip, in the same direction and with a like load, closest in duration first. */
export function listSimilarRuns(candidates: readonly TrendRun[], { run: reference }: TrendRun) {
  if (!reference) return [];
  const getDurationGapS = ({ entry }: TrendRun) =>
    Math.abs(getRunDurationS(entry) - reference.durationS);
  return candidates
    .filter(
      ({ entry, run }) =>
        entry.tripCode === null &&
        run?.direction === reference.direction &&
        Math.abs(run.maxLoadPct - reference.maxLoadPct) <= similarLoadTolerancePct,
    )
    .sort((left, right) => getDurationGapS(left) - getDurationGapS(right))
    .slice(0, similarRunCount);
}

/** The runs that were recorded closest to `reference`, newest first. */
export function listNearbyRuns(candidates: readonly TrendRun[], reference: TrendRun): TrendRun[] {
  const getIdGap = ({ entry }: TrendRun) => Math.abs(entry.id - reference.entry.id);
  return [...candidates]
    .sort((left, right) => getIdGap(left) - getIdGap(right))
    .slice(0, nearbyRunCount)
    .sort((left, right) => right.entry.id - left.entry.id);
}
