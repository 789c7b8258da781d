import { useMutation, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../utils/appError';
import { dutyRecordSchema } from '../../utils/serviceLife/duty';
import type { DutyChange } from '../../utils/serviceLife/dutyChange';
import type { components } from '../generated/moduleApi';
import { writeDuty } from '../module/dutyWrite';
import { useServices } from '../ServicesContext';
import { getResourceKey, useCopiedQuery, type CopiedResource } from './copiedResource';
import { refreshQueries } from './queryClient';

export const dutyResource: CopiedResource<components['schemas']['DutyRecord']> = {
  name: 'duty',
  version: 1,
  schema: dutyRecordSchema,
  fetch: (connection) => connection.read('/duty', dutyRecordSchema),
};

export const useDuty = (moduleSerial: string) => useCopiedQuery(moduleSerial, dutyResource);

/** A `REVISION_CONFLICT` is reported only after the other phone's data has been read. */
export function useDutyWrite(moduleSerial: string) {
  const { session, adapters } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getResourceKey(moduleSerial, dutyResource);
  return useMutation({
    mutationFn: async (change: DutyChange) =>
      writeDuty(session.getConnection(moduleSerial), change),
    onSuccess(record) {
      adapters.system.playHaptic('success');
      queryClient.setQueryData(queryKey, { value: record, copiedAtMs: adapters.clock.now() });
    },
    async onSettled(_record, error) {
      const refresh = refreshQueries(queryClient, queryKey);
      if (hasErrorCode(error, 'REVISION_CONFLICT')) await refresh;
    },
  });
}
