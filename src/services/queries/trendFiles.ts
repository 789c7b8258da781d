import { useQuery } from '@tanstack/react-query';

import { useServices } from '../ServicesContext';
import { createTrendStore } from '../storage/trendStore';

const getDownloadedTrendsKey = (moduleSerial: string) => [moduleSerial, 'downloadedTrends'];

/**
 * The log entries of the trends that are on the phone, oldest first (by `id`, which the module
 * never reuses). It includes those that the module has overwritten since.
 */
export function useDownloadedTrends(moduleSerial: string) {
  const services = useServices();
  return useQuery({
    queryKey: getDownloadedTrendsKey(moduleSerial),
    queryFn: () => createTrendStore(services, moduleSerial).listEntries(),
  });
}
