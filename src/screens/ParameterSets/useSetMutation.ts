import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { AppThunk } from '../../redux/store';
import { refreshModuleSets } from '../../services/queries/parameterSets';

/** Runs a thunk that changes sets. The module's are then read again, because a failure may have applied. */
export function useSetMutation<Result, Input = void>(
  createThunk: (input: Input) => AppThunk<Promise<Result>>,
) {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const moduleSerial = useAppSelector(({ session }) => session.moduleSerial);
  return useMutation({
    mutationFn: (input: Input) => dispatch(createThunk(input)),
    onSettled() {
      if (moduleSerial) void refreshModuleSets(queryClient, moduleSerial);
    },
  });
}
