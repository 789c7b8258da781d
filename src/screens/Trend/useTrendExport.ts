import { useCallback } from 'react';

import { useCsvExport } from '../../services/queries/csvExport';
import { toCalendarDate } from '../../utils/calendarDate';
import type { SignalDefinition } from '../../utils/drive/signals';
import { createExportFileName } from '../../utils/exportFileName';
import { writeTrendCsv } from '../../utils/trends/trendCsv';
import type { Trend } from '../../utils/trends/trendFile';

/** Shares every sample of every channel, whatever the chart shows. */
export function useTrendExport(
  craneName: string,
  trend: Trend,
  signals: readonly SignalDefinition[],
) {
  const { mutate, isPending, error } = useCsvExport();
  const { runIndex, startAt } = trend.entry;
  const nameParts = [craneName, `trend run ${runIndex}`, toCalendarDate(startAt)];
  const fileName = createExportFileName(nameParts, 'csv');
  const exportTrend = useCallback(
    () => mutate(() => ({ fileName, text: writeTrendCsv(trend, signals) })),
    [mutate, fileName, trend, signals],
  );
  return { exportTrend, isPending, error };
}
