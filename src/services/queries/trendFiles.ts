import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../utils/appError';
import { loadTrend, type DownloadProgress } from '../module/trendLoader';
import { useServices } from '../ServicesContext';
import { createTrendStore } from '../storage/trendStore';
import { createCopiedQueryOptions } from './copiedResource';
import { refreshQueries } from './queryClient';
import { trendLogResource } from './trendLog';

const getDownloadedTrendsKey = (moduleSerial: string) => [moduleSerial, 'downloadedTrends'];

/** The trends on the phone, including those that the module has overwritten since. */
export function useDownloadedTrends(moduleSerial: string) {
  const services = useServices();
  return useQuery({
    queryKey: getDownloadedTrendsKey(moduleSerial),
    queryFn: () => createTrendStore(services, moduleSerial).listTrends(),
  });
}

export type TrendFileQuery = ReturnType<typeof useTrendFile>;

/** Loads a trend's samples. Unmounting, or another `trendId`, cancels the download. */
export function useTrendFile(moduleSerial: string, trendId: number | null) {
  const services = useServices();
  const [download, setDownload] = useState<{ trendId: number; progress: DownloadProgress }>();
  const logOptions = createCopiedQueryOptions(services, moduleSerial, trendLogResource);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [moduleSerial, 'trendFile', trendId],
    // The samples leave memory with their screen. The file is the cache.
    gcTime: 0,
    structuralSharing: false,
    enabled: trendId !== null,
    async queryFn({ client, signal }) {
      if (trendId === null) return null;
      try {
        return await loadTrend(services, {
          moduleSerial,
          trendId,
          signal,
          onProgress: (progress) => setDownload({ trendId, progress }),
          async findLogEntry() {
            const log = await client.ensureQueryData(logOptions);
            return log.value.entries.find(({ id }) => id === trendId);
          },
        });
      } catch (loadError) {
        if (hasErrorCode(loadError, 'TREND_OVERWRITTEN')) {
          void refreshQueries(client, logOptions.queryKey);
        }
        throw loadError;
      } finally {
        void refreshQueries(client, getDownloadedTrendsKey(moduleSerial));
      }
    },
  });

  const progress = isFetching && download?.trendId === trendId ? download.progress : null;
  return { data: data ?? undefined, error, progress, refetch };
}

/** Removes the phone's copies of trends. The module's logs cannot be changed. */
export function useTrendRemoval(moduleSerial: string) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(trendIds: readonly number[]) {
      const store = createTrendStore(services, moduleSerial);
      for (const trendId of trendIds) await store.removeTrend(trendId);
    },
    onSettled: () => refreshQueries(queryClient, getDownloadedTrendsKey(moduleSerial)),
  });
}
