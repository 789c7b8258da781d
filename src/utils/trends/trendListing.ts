import type { TrendLogEntry } from './trendEntry';
import { getRunDurationS } from './trendTime';

/** The module's trends and the downloaded ones that it no longer lists, oldest first. */
export function mergeDownloadedTrends(
  loggedTrends: readonly TrendLogEntry[],
  downloadedTrends: readonly TrendLogEntry[],
): readonly TrendLogEntry[] {
  const firstId = loggedTrends[0]?.id ?? Infinity;
  const lastId = loggedTrends.at(-1)?.id ?? Infinity;
  return [
    ...downloadedTrends.filter(({ id }) => id < firstId),
    ...loggedTrends,
    ...downloadedTrends.filter(({ id }) => id > lastId),
  ];
}

function containsTimestamp(trend: TrendLogEntry, timestamp: string): boolean {
  const offsetS = (Date.parse(timestamp) - Date.parse(trend.startAt)) / 1000;
  return offsetS >= -trend.preRunS && offsetS <= getRunDurationS(trend) + trend.postRunS;
}

/**
 * The trend of the run that was in progress at `timestamp`. A download can predate a reset of the
 * run log, which uses run indexes again, so it must also contain `timestamp`.
 */
export function findRunTrend(
  loggedTrends: readonly TrendLogEntry[],
  downloadedTrends: readonly TrendLogEntry[],
  { runIndex, timestamp }: { runIndex: number; timestamp: string },
): TrendLogEntry | undefined {
  const hasRunIndex = (trend: TrendLogEntry) => trend.runIndex === runIndex;
  return (
    loggedTrends.find(hasRunIndex) ??
    downloadedTrends.find((trend) => hasRunIndex(trend) && containsTimestamp(trend, timestamp))
  );
}
