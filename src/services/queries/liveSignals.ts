import { useMemo, useSyncExternalStore } from 'react';

import { decodeDriveStatus, type DriveStatus } from '../../utils/drive/driveStatus';
import { getHistory, tickIntervalMs, type LiveSnapshot } from '../module/liveSignals';
import { useServices } from '../ServicesContext';

/** A chart spans 5 s at first and widens to the whole history, so that it fills quickly. */
const minChartTickCount = 5000 / tickIntervalMs;

/**
 * Renders when the selected value changes, so `select` must not build a new object.
 * `heldSnapshot` replaces the live samples.
 */
export function useLiveSelector<Selected>(
  select: (snapshot: LiveSnapshot) => Selected,
  heldSnapshot: LiveSnapshot | null = null,
): Selected {
  const { liveSignals } = useServices();
  return useSyncExternalStore(liveSignals.subscribe, () =>
    select(heldSnapshot ?? liveSignals.getSnapshot()),
  );
}

/** Null while readings are stale. Renders only when a status bit changes. */
export function useDriveStatus(): DriveStatus | null {
  const bits = useLiveSelector(({ values }) => values.status ?? null);
  return useMemo(() => (bits === null ? null : decodeDriveStatus(bits)), [bits]);
}

/** The time of the last reading while readings are stale, otherwise null. */
export function useStaleSinceMs(): number | null {
  return useLiveSelector(({ values, lastReadingAtMs }) =>
    values.status === undefined ? lastReadingAtMs : null,
  );
}

/** A signal's history as the source of a sparkline. */
export function useHistorySource(signalId: string, heldSnapshot: LiveSnapshot | null) {
  const { liveSignals } = useServices();
  return {
    subscribe: liveSignals.subscribe,
    getValues: () => getHistory(heldSnapshot ?? liveSignals.getSnapshot(), signalId),
    capacity: minChartTickCount,
  };
}
