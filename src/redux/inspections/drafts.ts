import { toCalendarDate } from '../../utils/calendarDate';
import type { Inspection } from '../../utils/inspections/inspection';
import {
  createBlankValues,
  toInspectionValues,
  type InspectionDraft,
} from '../../utils/inspections/inspectionDraft';
import type { AppThunk } from '../store';
import { getRecordId, inspectionDrafts } from './records';
import { selectDrafts, selectInspections } from './selectors';

/** A draft of a new inspection, or of an edit of `inspection`. It is not stored yet. */
export function createDraft(
  moduleSerial: string,
  inspection?: Inspection,
): AppThunk<InspectionDraft> {
  return (_dispatch, _getState, { adapters: { clock, system } }) => ({
    moduleSerial,
    inspectionId: inspection?.id ?? system.createUuid(),
    editId: system.createUuid(),
    baseEditId: inspection?.editId ?? null,
    values: inspection
      ? toInspectionValues(inspection)
      : createBlankValues('daily', toCalendarDate(clock.now())),
  });
}

export const saveDraft = (draft: InspectionDraft) =>
  inspectionDrafts.save(getRecordId(draft.moduleSerial, draft.inspectionId), draft);

export const discardDraft = (moduleSerial: string, inspectionId: string) =>
  inspectionDrafts.remove(getRecordId(moduleSerial, inspectionId));

/** The stored draft of `inspectionId` if there is one, or else a new draft. */
export function openDraft(
  moduleSerial: string,
  inspectionId?: string,
): AppThunk<{ draft: InspectionDraft; isResumed: boolean }> {
  return (dispatch, getState) => {
    const storedDraft = selectDrafts(getState(), moduleSerial).find(
      (draft) => draft.inspectionId === inspectionId,
    );
    if (storedDraft) return { draft: storedDraft, isResumed: true };
    const inspection = selectInspections(getState(), moduleSerial).find(
      ({ id }) => id === inspectionId,
    );
    return { draft: dispatch(createDraft(moduleSerial, inspection)), isResumed: false };
  };
}
