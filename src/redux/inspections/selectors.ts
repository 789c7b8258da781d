import { createSelector } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../utils/calendarDate';
import { compareNewestFirst } from '../../utils/inspections/inspection';
import { getSyncState, includesEdit, toInspection } from '../../utils/inspections/inspectionRecord';
import { summarizeInspections } from '../../utils/inspections/inspectionSummary';
import type { RootState } from '../store';
import { getRecordId, inspectionCursors, inspectionDrafts, inspectionRecords } from './records';

const selectSerial = (_state: RootState, moduleSerial: string) => moduleSerial;

/** Undefined until the module's inspections have been listed once. */
export const selectStoreId = (state: RootState, moduleSerial: string) =>
  inspectionCursors.selectAll(state)[moduleSerial]?.storeId;

export const selectModuleRecords = createSelector(
  [inspectionRecords.selectAll, selectSerial],
  (records, moduleSerial) =>
    Object.values(records).filter((record) => record.moduleSerial === moduleSerial),
);

/** The saves and deletions that the module does not hold. */
export const selectUnsentRecords = createSelector(
  [selectModuleRecords, selectStoreId],
  (records, storeId) => records.filter((record) => getSyncState(record, storeId) !== 'stored'),
);

/** `(state, moduleSerial)`: the module's inspections, newest first. */
export const selectInspections = createSelector(
  [selectModuleRecords, selectStoreId],
  (records, storeId) =>
    records.flatMap((record) => toInspection(record, storeId) ?? []).sort(compareNewestFirst),
);

export const selectInspection = (state: RootState, moduleSerial: string, inspectionId: string) =>
  selectInspections(state, moduleSerial).find(({ id }) => id === inspectionId);

/** `(state, moduleSerial)`: the inspections that are pending or failed, newest first. */
export const selectUnsentInspections = createSelector([selectInspections], (inspections) =>
  inspections.filter(({ syncState }) => syncState !== 'stored'),
);

export const selectUnsentDeletionCount = (state: RootState, moduleSerial: string) =>
  selectUnsentRecords(state, moduleSerial).filter(({ content, conflict }) => !content && !conflict)
    .length;

/** `(state, moduleSerial, today)`. */
export const selectInspectionSummary = createSelector(
  [
    selectInspections,
    (state: RootState, moduleSerial: string) => selectUnsentRecords(state, moduleSerial).length,
    (_state: RootState, _moduleSerial: string, today: CalendarDate) => today,
  ],
  summarizeInspections,
);

/** `(state, moduleSerial)`. Omits a draft that was saved just before the app was closed. */
export const selectDrafts = createSelector(
  [inspectionDrafts.selectAll, inspectionRecords.selectAll, selectSerial],
  (drafts, records, moduleSerial) =>
    Object.values(drafts).filter((draft) => {
      if (draft.moduleSerial !== moduleSerial) return false;
      const record = records[getRecordId(moduleSerial, draft.inspectionId)];
      return !record || !includesEdit(record, draft.editId);
    }),
);
