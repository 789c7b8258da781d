import * as v from 'valibot';

import { hasErrorCode } from '../../utils/appError';
import { inspectionDraftSchema } from '../../utils/inspections/inspectionDraft';
import {
  applyModuleChange,
  inspectionRecordSchema,
  type InspectionRecord,
  type ModuleChange,
} from '../../utils/inspections/inspectionRecord';
import { countSchema } from '../../utils/schemas';
import { createRecordSlice, type RecordUpdater } from '../recordSlice';
import type { AppThunk } from '../store';

/** The id of an inspection's record, and of its draft. */
export const getRecordId = (moduleSerial: string, inspectionId: string) =>
  `${moduleSerial}/${inspectionId}`;

export const inspectionDrafts = createRecordSlice({
  name: 'inspectionDrafts',
  version: 1,
  schema: inspectionDraftSchema,
});

/** By serial: the module's store, and the revision up to which its changes are on the phone. */
export const inspectionCursors = createRecordSlice({
  name: 'inspectionCursors',
  version: 1,
  schema: v.object({ storeId: v.string(), lastRevision: countSchema }),
});

export const inspectionRecords = createRecordSlice({
  name: 'inspections',
  version: 1,
  schema: inspectionRecordSchema,
});

type RecordUpdate = [id: string, getNext: RecordUpdater<InspectionRecord>];

/**
 * Like `update`, for distinct ids and with one action, so that a page of changes causes one render.
 * After a failed write the state holds the earlier ones.
 */
function updateRecords(updates: RecordUpdate[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { records }) =>
    records.runExclusive(async () => {
      const written: Record<string, InspectionRecord | null> = {};
      try {
        for (const [id, getNext] of updates) {
          const current = inspectionRecords.selectAll(getState())[id] ?? null;
          const next = getNext(current);
          if (next === current) continue;
          try {
            await records.write(inspectionRecords.kind, id, next);
            written[id] = next;
          } catch (error) {
            // A record of a newer app version stays untouched, and must not block the others.
            if (!hasErrorCode(error, 'NEWER_RECORD')) throw error;
          }
        }
      } finally {
        if (Object.keys(written).length > 0) dispatch(inspectionRecords.recordsChanged(written));
      }
    });
}

export function storeModuleChanges(moduleSerial: string, changes: ModuleChange[]) {
  return updateRecords(
    changes.map((change) => [
      getRecordId(moduleSerial, change.id),
      (record) => applyModuleChange(record, change, moduleSerial),
    ]),
  );
}

export function removeRecords(moduleSerial: string, inspectionIds: string[]) {
  return updateRecords(inspectionIds.map((id) => [getRecordId(moduleSerial, id), () => null]));
}
