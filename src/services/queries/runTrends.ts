import { findRunTrend } from '../../utils/trends/trendListing';
import { useDownloadedTrends } from './trendFiles';
import { useTrendLog } from './trendLog';

/** Returns the function that finds a run's trend, on the module or on the phone. */
export function useRunTrendFinder(moduleSerial: string) {
  const loggedTrends = useTrendLog(moduleSerial).data?.value.entries ?? [];
  const downloadedTrends = useDownloadedTrends(moduleSerial).data?.entries ?? [];
  return (runIndex: number | null, timestamp: string) =>
    runIndex === null
      ? undefined
      : findRunTrend(loggedTrends, downloadedTrends, { runIndex, timestamp });
}
