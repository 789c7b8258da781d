import { useSyncExternalStore } from 'react';

import type { DownloadStates } from '../manuals/downloadQueue';
import { useServices } from '../ServicesContext';

export function useDownloadStates(): DownloadStates {
  const { downloads } = useServices().manuals;
  return useSyncExternalStore(downloads.subscribe, downloads.getStates);
}
