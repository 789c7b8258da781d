import { decodeDriveStatus } from '../../utils/drive/driveStatus';
import { activeFaultsSchema } from '../../utils/drive/faults';
import type { components } from '../generated/moduleApi';
import { useCopiedQuery, type CopiedResource } from './copiedResource';
import { useLiveSelector } from './liveSignals';

export const activeFaultsResource: CopiedResource<components['schemas']['ActiveFaults']> = {
  name: 'activeFaults',
  version: 1,
  schema: activeFaultsSchema,
  // `useCraneSync` reads it again whenever the status bits or a poll call for it.
  staleTimeMs: Infinity,
  fetch: (connection) => connection.read('/fault', activeFaultsSchema),
};

export const useActiveFaults = (moduleSerial: string) =>
  useCopiedQuery(moduleSerial, activeFaultsResource);

/** Null while readings are stale. */
function useStatusFlag(flag: 'hasFault' | 'hasAlarm'): boolean | null {
  return useLiveSelector(({ values }) =>
    values.status === undefined ? null : decodeDriveStatus(values.status)[flag],
  );
}

/**
 * The status bits say whether a fault is active, because they arrive first; the query says which.
 * While readings are stale, or the description dates from an earlier connection, this is the last
 * known state, and `isLive` is false.
 */
export function useCurrentFaults(moduleSerial: string) {
  const copy = useActiveFaults(moduleSerial).data;
  const lastRead = copy?.value;
  const faultBit = useStatusFlag('hasFault');
  const alarmBit = useStatusFlag('hasAlarm');
  const fault = faultBit === false ? null : (lastRead?.fault ?? null);
  const alarms = alarmBit === false ? [] : (lastRead?.alarms ?? []);
  const isDescriptionOld = (fault !== null || alarms.length > 0) && !copy?.connection?.isOpen();
  return {
    isLive: faultBit !== null && !isDescriptionOld,
    hasFault: faultBit ?? fault !== null,
    hasAlarm: alarmBit ?? alarms.length > 0,
    fault,
    alarms,
  };
}
