import { useMemo, useSyncExternalStore } from 'react';

import { decodeDriveStatus, type DriveStatus } from '../../utils/drive/driveStatus';
import { emptySnapshot, type LiveSnapshot } from '../module/liveSignals';
import { useServices } from '../ServicesContext';

/** Renders when the selected value changes, so `select` must not build a new object. */
export function useLiveSelector<Selected>(select: (snapshot: LiveSnapshot) => Selected): Selected {
  const { liveSignals } = useServices();
  return useSyncExternalStore(liveSignals.subscribe, () => select(liveSignals.getSnapshot()));
}

/** Null while the signal is stale. */
export function useLiveValue(signalId: string): number | null {
  return useLiveSelector(({ values }) => values[signalId] ?? null);
}

/** Null while readings are stale. Renders only when a status bit changes. */
export function useDriveStatus(): DriveStatus | null {
  const bits = useLiveValue('status');
  return useMemo(() => (bits === null ? null : decodeDriveStatus(bits)), [bits]);
}

/** The time of the last reading while readings are stale, otherwise null. */
export function useStaleSinceMs(): number | null {
  return useLiveSelector(({ values, lastReadingAtMs }) =>
    values.status === undefined ? lastReadingAtMs : null,
  );
}

/** Renders once per tick. A screen that is covered passes false, and gets no readings or renders. */
export function useLiveSnapshot(isVisible: boolean): LiveSnapshot {
  return useLiveSelector((snapshot) => (isVisible ? snapshot : emptySnapshot));
}
