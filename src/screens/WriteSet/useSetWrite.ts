import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { writeSet, type WriteSetOptions } from '../../redux/parameterSets/writeSet';
import type { SetWriteProgress } from '../../services/module/setWrite';
import { refreshParameters } from '../../services/queries/parameters';
import { refreshModuleSets } from '../../services/queries/parameterSets';
import { useServices } from '../../services/ServicesContext';
import { isFullyWritten } from './writeText';

export function useSetWrite(moduleSerial: string) {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { system } = useServices().adapters;
  const [progress, setProgress] = useState<SetWriteProgress>({ step: 'backup' });
  const activeController = useRef<AbortController | null>(null);

  const mutation = useMutation({
    mutationFn(options: Pick<WriteSetOptions, 'set' | 'confirmedChanges' | 'signal'>) {
      // A locked phone suspends the app, which would interrupt the write.
      const releaseScreen = system.keepScreenAwake();
      return dispatch(writeSet({ ...options, moduleSerial, onProgress: setProgress })).finally(
        releaseScreen,
      );
    },
    async onSettled(result, error) {
      system.playHaptic(result && isFullyWritten(result) ? 'success' : 'warning');
      void refreshModuleSets(queryClient, moduleSerial);
      const refresh = refreshParameters(queryClient, moduleSerial);
      // A rejection returns to the preview, which must not offer the old values again.
      if (error) await refresh;
      activeController.current = null;
    },
  });

  function startWrite(options: Pick<WriteSetOptions, 'set' | 'confirmedChanges'>) {
    if (activeController.current) return;
    activeController.current = new AbortController();
    setProgress({ step: 'backup' });
    mutation.mutate({ ...options, signal: activeController.current.signal });
  }

  return { mutation, progress, startWrite, cancelWrite: () => activeController.current?.abort() };
}
