import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshModuleSets } from './parameterSets';

/** `saveSet` dispatches the thunk `saveCommissioningSet`, which services cannot import. */
export function useCommissioningSetSave(moduleSerial: string, saveSet: () => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveSet,
    onSettled: () => void refreshModuleSets(queryClient, moduleSerial),
  });
}
