import { useQuery } from '@tanstack/react-query';

import { useServices } from '../ServicesContext';

/** Stays without data on a phone that cannot scan. */
export function useNetworkScan() {
  const { session, adapters } = useServices();
  return useQuery({
    queryKey: ['networkScan'],
    queryFn: session.scanNetworks,
    enabled: adapters.wifi.discovery === 'scan',
    // The user walks between cranes, so an earlier scan says nothing about this visit.
    gcTime: 0,
  });
}
