import type { ModuleConnection } from '../../services/module/connection';
import { hasErrorCode, isRefusal } from '../../utils/appError';
import { describeError } from '../../utils/errorText';
import type { InspectionRecord } from '../../utils/inspections/inspectionRecord';
import type { AppThunk } from '../store';
import { finishInterruptedRestores } from './localChanges';
import { getRecordId, inspectionCursors, inspectionRecords, storeModuleChanges } from './records';
import { selectUnsentRecords } from './selectors';
import { syncFinished } from './syncStatus';

/** A `poll` does not send a record again that the module has refused. */
export type SyncTrigger = 'connection' | 'user' | 'poll';

/** A round is repeated when another phone wrote between its listing and its writes. */
const maxRoundCount = 3;

/** Copies the module's changes to the phone, and resolves to the module's `storeId`. */
function pullChanges(
  connection: ModuleConnection,
  isFullListing: boolean,
): AppThunk<Promise<string>> {
  const { serial } = connection;
  return async (dispatch, getState, { inspections }) => {
    const saveCursor = (storeId: string, lastRevision: number) =>
      dispatch(
        inspectionCursors.update(serial, (cursor) => {
          const isUnchanged = cursor?.storeId === storeId && cursor.lastRevision === lastRevision;
          return isUnchanged ? cursor : { storeId, lastRevision };
        }),
      );

    const cursor = inspectionCursors.selectAll(getState())[serial];
    let storeId = cursor?.storeId;
    let afterRevision = cursor && !isFullListing ? cursor.lastRevision : 0;
    for (;;) {
      const page = await inspections.fetchChanges(connection, afterRevision);
      const isStoreReset = storeId !== undefined && page.storeId !== storeId;
      storeId = page.storeId;
      if (isStoreReset) {
        afterRevision = 0;
        await saveCursor(storeId, afterRevision);
        continue;
      }
      // The cursor is written last, so that an interrupted page is listed again.
      await dispatch(storeModuleChanges(serial, page.changes));
      afterRevision = page.lastRevision;
      await saveCursor(storeId, afterRevision);
      if (!page.hasMore) return storeId;
    }
  };
}

/** Resolves to false when the module's store has changed since it was listed. */
function pushRecord(
  connection: ModuleConnection,
  storeId: string,
  record: InspectionRecord,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { inspections }) => {
    try {
      const change = await inspections.sendRecord(connection, storeId, record);
      await dispatch(storeModuleChanges(connection.serial, [change]));
    } catch (error) {
      if (hasErrorCode(error, 'INVALID_TOKEN') || !isRefusal(error)) throw error;
      if (error.code === 'REVISION_CONFLICT') return false;
      const refusalCode = error.code;
      await dispatch(
        inspectionRecords.update(getRecordId(connection.serial, record.id), (current) =>
          current === record ? { ...record, refusalCode } : current,
        ),
      );
    }
    return true;
  };
}

/** Resolves to false when another round is needed. */
function pushChanges(
  connection: ModuleConnection,
  storeId: string,
  trigger: SyncTrigger,
): AppThunk<Promise<boolean>> {
  const { serial } = connection;
  return async (dispatch, getState) => {
    // Deletions go first, because they free the module's storage.
    const recordIds = selectUnsentRecords(getState(), serial)
      .filter(({ refusalCode }) => trigger !== 'poll' || refusalCode === null)
      .sort((left, right) => Number(left.content !== null) - Number(right.content !== null))
      .map(({ id }) => getRecordId(serial, id));
    for (const recordId of recordIds) {
      // The user can change a record while an earlier one is being sent.
      const record = inspectionRecords.selectAll(getState())[recordId];
      if (!record || record.conflict) continue;
      if (!(await dispatch(pushRecord(connection, storeId, record)))) return false;
    }
    return true;
  };
}

/**
 * Lists the module's changes and then, as a technician, sends the phone's. Listing first finds a
 * write whose response was lost, so that it is not sent twice. Without a connection to
 * `moduleSerial` it does nothing. It never rejects: a failure is reported in the state.
 */
export function syncInspections(
  moduleSerial: string,
  trigger: SyncTrigger = 'user',
): AppThunk<Promise<void>> {
  return (dispatch, getState, { session, inspections }) =>
    inspections.runExclusive(async () => {
      const connection = session.findConnection(moduleSerial);
      if (!connection) return;
      // A full listing replaces a corrupt record with the module's copy.
      const isFullListing =
        trigger === 'connection' && getState().storageHealth.unreadableRecordCount > 0;
      try {
        await dispatch(finishInterruptedRestores(moduleSerial));
        for (let roundIndex = 0; roundIndex < maxRoundCount; roundIndex += 1) {
          const storeId = await dispatch(pullChanges(connection, isFullListing));
          if (connection.role !== 'technician') break;
          if (await dispatch(pushChanges(connection, storeId, trigger))) break;
        }
        dispatch(syncFinished({ moduleSerial, errorText: null }));
      } catch (error) {
        // The session reports a lost connection itself.
        const errorText = connection.isOpen() ? describeError(error) : null;
        dispatch(syncFinished({ moduleSerial, errorText }));
      }
    });
}
