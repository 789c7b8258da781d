import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { AppError, hasErrorCode } from '../../utils/appError';
import {
  unpackSet,
  type PackedSet,
  type ParameterSet,
  type SetReference,
} from '../../utils/parameterSets/parameterSet';
import { useAppDispatch, useAppSelector } from '../hooks';
import { phoneSets } from './phoneSets';
import { readModuleSet } from './setActions';

interface SetState {
  /** Undefined while it loads, and with an `error` that leaves nothing to show. */
  set: ParameterSet | undefined;
  error: unknown;
}

function readPhoneSet(packedSet: PackedSet | undefined): SetState {
  if (!packedSet) return { set: undefined, error: new AppError('NOT_FOUND', 'No such phone set') };
  try {
    return { set: unpackSet(packedSet), error: null };
  } catch (error) {
    return { set: undefined, error };
  }
}

/** One set with its values, from the phone or from the open crane's module. */
export function useParameterSet({ location, id }: SetReference): SetState & { refetch(): unknown } {
  const dispatch = useAppDispatch();
  const moduleSerial = useAppSelector(({ session }) => session.moduleSerial);
  const packedSet = useAppSelector((state) => phoneSets.selectAll(state)[id]);
  const phoneState = useMemo(() => readPhoneSet(packedSet), [packedSet]);
  const { data, error, refetch } = useQuery({
    // Below the key of the module's list, so that `refreshModuleSets` reads it again.
    queryKey: [moduleSerial, 'moduleSets', id],
    queryFn: () => dispatch(readModuleSet(id)),
    enabled: location === 'module',
  });
  if (location === 'phone') return { ...phoneState, refetch: () => undefined };
  return { set: hasErrorCode(error, 'NOT_FOUND') ? undefined : data, error, refetch };
}

/** The phone's copy of a set where there is one, because it can be read offline. */
export function useNearestCopy(id: string): SetReference {
  const isOnPhone = useAppSelector((state) => id in phoneSets.selectAll(state));
  return { location: isOnPhone ? 'phone' : 'module', id };
}
