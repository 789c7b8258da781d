import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ActiveFault } from '../../utils/drive/faults';
import { resetFault } from '../module/faultReset';
import { useServices } from '../ServicesContext';
import { activeFaultsResource } from './activeFaults';
import { getResourceKey } from './copiedResource';
import { refreshQueries } from './queryClient';

/** The variable is the fault that the user saw. */
export function useFaultReset(moduleSerial: string) {
  const { session, adapters } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (fault: ActiveFault) =>
      resetFault(session.getConnection(moduleSerial), adapters.clock, fault.code),
    onSuccess({ outcome }) {
      adapters.system.playHaptic(outcome === 'cleared' ? 'success' : 'warning');
      void refreshQueries(queryClient, getResourceKey(moduleSerial, activeFaultsResource));
    },
  });
}
