import { useEffect, useSyncExternalStore } from 'react';

import { useAppDispatch, useAppSelector, useOpenCrane } from '../redux/hooks';
import { syncInspections } from '../redux/inspections/syncInspections';
import { selectSyncStatus } from '../redux/inspections/syncStatus';
import { useInterval } from '../services/queries/useInterval';
import { useServices } from '../services/ServicesContext';

/** Finds the changes of other phones, and resumes a synchronisation that failed. */
const pollIntervalMs = 15_000;

/** Synchronises on each new connection, after each local change, and periodically. */
export function useInspectionSync(): void {
  const dispatch = useAppDispatch();
  const { session } = useServices();
  const { serial } = useOpenCrane();
  const connection = useSyncExternalStore(session.subscribe, () => session.findConnection(serial));
  const localChangeCount = useAppSelector((state) => selectSyncStatus(state).localChangeCount);

  useEffect(() => {
    if (connection) void dispatch(syncInspections(serial, 'connection'));
  }, [connection, dispatch, serial]);

  useEffect(() => {
    if (localChangeCount > 0) void dispatch(syncInspections(serial, 'user'));
  }, [localChangeCount, dispatch, serial]);

  useInterval(() => void dispatch(syncInspections(serial, 'poll')), connection && pollIntervalMs);
}
