import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';
import { AppError } from '../../utils/appError';
import { toCalendarDate } from '../../utils/calendarDate';
import { createExportFileName } from '../../utils/exportFileName';
import type { SignalDefinition } from '../../utils/signals';
import { writeTrendCsv } from '../../utils/trendCsv';
import type { Trend } from '../../utils/trendFile';

/** Shares every sample of every channel, whatever the chart shows. */
export function useTrendExport(
  craneName: string,
  trend: Trend,
  signals: readonly SignalDefinition[],
) {
  const { share } = useServices().adapters;
  return useMutation({
    // A finished mutation holds on to the samples.
    gcTime: 0,
    async mutationFn() {
      const { runIndex, startAt } = trend.entry;
      const nameParts = [craneName, `trend run ${runIndex}`, toCalendarDate(startAt)];
      const fileName = createExportFileName(nameParts, 'csv');
      const text = writeTrendCsv(trend, signals);
      await share
        .shareTextFile({ fileName, mimeType: 'text/csv', text })
        .catch((cause: unknown) => {
          throw new AppError('SHARE_FAILED', `Could not share ${fileName}`, { cause });
        });
    },
  });
}
