import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { writeSet, type WriteSetOptions } from '../../redux/parameterSets/writeSet';
import type { SetWriteProgress } from '../../services/module/setWrite';
import { readAfterWrite, refreshParameters } from '../../services/queries/parameters';
import { refreshModuleSets } from '../../services/queries/parameterSets';
import { useServices } from '../../services/ServicesContext';
import type { Parameter } from '../../utils/parameters/parameter';
import { getReportOutcome } from './writeText';

interface SetWriteRequest extends Pick<WriteSetOptions, 'set' | 'confirmedChanges' | 'signal'> {
  /** The read of the drive that the preview showed. */
  before: readonly Parameter[];
}

export function useSetWrite(moduleSerial: string) {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const services = useServices();
  const { system } = services.adapters;
  const [progress, setProgress] = useState<SetWriteProgress>({ step: 'backup' });
  const activeController = useRef<AbortController | null>(null);

  const mutation = useMutation({
    mutationFn({ set, confirmedChanges, signal }: SetWriteRequest) {
      // A locked phone suspends the app, which would interrupt the write.
      const releaseScreen = system.keepScreenAwake();
      const options = { moduleSerial, set, confirmedChanges, signal, onProgress: setProgress };
      return dispatch(writeSet(options)).finally(releaseScreen);
    },
    async onSettled(result, _error, { before }) {
      system.playHaptic(result && getReportOutcome(result) === 'written' ? 'success' : 'warning');
      void refreshModuleSets(queryClient, moduleSerial);
      if (result) {
        void readAfterWrite(services, queryClient, moduleSerial, before);
      } else {
        // A rejection returns to the preview, which must not offer the old values again.
        await refreshParameters(queryClient, moduleSerial);
      }
      activeController.current = null;
    },
  });

  function startWrite(request: Omit<SetWriteRequest, 'signal'>) {
    if (activeController.current) return;
    activeController.current = new AbortController();
    setProgress({ step: 'backup' });
    mutation.mutate({ ...request, signal: activeController.current.signal });
  }

  return { mutation, progress, startWrite, cancelWrite: () => activeController.current?.abort() };
}
