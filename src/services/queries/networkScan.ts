import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { SavedModule } from '../../utils/crane/savedModule';
import type { ScanResult } from '../module/session';
import { useServices } from '../ServicesContext';
import { useInterval } from './useInterval';

/** Android allows four scans in two minutes. This leaves one of them to the user. */
export const rescanIntervalMs = 40_000;

const queryKey = ['networkScan'];

/** Scans again by itself while `isVisible`. Stays without data on a phone that cannot scan. */
export function useNetworkScan(isVisible: boolean) {
  const { session, adapters } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn: () => session.scanNetworks().catch((): ScanResult => ({ outcome: 'failed' })),
    enabled: adapters.wifi.discovery === 'scan',
    // The user walks between cranes, so an earlier scan says nothing about this visit.
    gcTime: 0,
  });
  const outcome = query.data?.outcome;

  // A permission request would open a dialog, whose closing is itself a return to the foreground.
  function rescanWithoutPrompt() {
    if (!isVisible || !outcome || query.isFetching) return;
    adapters.wifi.scanNetworks().then(
      (networks) =>
        queryClient.setQueryData<ScanResult>(queryKey, { outcome: 'scanned', networks }),
      () => {
        if (outcome !== 'scanned') return;
        queryClient.setQueryData<ScanResult>(queryKey, { outcome: 'failed' });
      },
    );
  }

  const isPermitted = outcome === 'scanned' || outcome === 'failed';
  useInterval(rescanWithoutPrompt, isVisible && isPermitted ? rescanIntervalMs : null);

  // The user may have granted the permission, or turned on Wi-Fi, in the system settings.
  const handleForegroundChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground) rescanWithoutPrompt();
  });
  useEffect(
    () => adapters.system.subscribeToForeground((value) => handleForegroundChange(value)),
    [adapters],
  );

  return query;
}

/** Each module with its network names. It has two while a change of the name is unconfirmed. */
export function useModuleSsids(modules: readonly SavedModule[]) {
  const { credentials } = useServices();
  const queries = useQueries({
    queries: modules.map(({ serial }) => ({
      queryKey: [serial, 'storedSsids'],
      queryFn: async () => (await credentials.load(serial)).map(({ ssid }) => ssid),
      gcTime: 0,
    })),
  });
  return modules.map((module, index) => ({
    module,
    ssids: [module.ssid, ...(queries[index]?.data ?? [])],
  }));
}
