import { AppError } from '../../utils/appError';
import { toCalendarDate } from '../../utils/calendarDate';
import type {
  ConflictChoice,
  Inspection,
  InspectionContent,
} from '../../utils/inspections/inspection';
import type { InspectionDraft } from '../../utils/inspections/inspectionDraft';
import {
  acceptRemoteVersion,
  applyLocalEdit,
  createEmptyRecord,
  keepLocalVersion,
  replaceContent,
  type InspectionRecord,
} from '../../utils/inspections/inspectionRecord';
import {
  createInspectionContent,
  validateInspection,
} from '../../utils/inspections/inspectionRules';
import type { AppThunk } from '../store';
import { discardDraft } from './drafts';
import { getRecordId, inspectionRecords } from './records';
import { selectModuleRecords } from './selectors';
import { localChangeStored } from './syncStatus';

type InspectionKey = Pick<Inspection, 'moduleSerial' | 'id'>;

function changeRecord(
  { moduleSerial, id }: InspectionKey,
  getNext: (record: InspectionRecord | null) => InspectionRecord | null,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(inspectionRecords.update(getRecordId(moduleSerial, id), getNext));
    dispatch(localChangeStored());
  };
}

/** Resolves when the inspection is on the phone. `syncInspections` sends it. */
export function saveInspection(draft: InspectionDraft): AppThunk<Promise<void>> {
  const { moduleSerial, inspectionId: id, editId, baseEditId, values } = draft;
  return async (dispatch, _getState, { adapters: { clock } }) => {
    const invalidFields = Object.keys(validateInspection(values, toCalendarDate(clock.now())));
    if (invalidFields.length > 0) {
      throw new AppError('INVALID_REQUEST', `Invalid draft.values: ${invalidFields.join(', ')}`);
    }
    await dispatch(
      changeRecord({ moduleSerial, id }, (record) => {
        const createdAt = record?.content?.createdAt ?? new Date(clock.now()).toISOString();
        const content = createInspectionContent(values, { editId, createdAt });
        return applyLocalEdit(record ?? createEmptyRecord(moduleSerial, id), content, baseEditId);
      }),
    );
    // The save has succeeded either way: `selectDrafts` omits a draft that was saved.
    await dispatch(discardDraft(moduleSerial, id)).catch(() => undefined);
  };
}

/** Deletes the version that the user saw. If another has arrived since, that is a conflict. */
export function deleteInspection(inspection: Inspection): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      changeRecord(inspection, (record) => {
        if (!record?.content) return record;
        if (record.content.editId !== inspection.editId) {
          return { ...record, content: null, conflict: { content: record.content } };
        }
        const conflict = record.conflict?.content ? record.conflict : null;
        return { ...replaceContent(record, null), conflict };
      }),
    );
    await dispatch(discardDraft(inspection.moduleSerial, inspection.id));
  };
}

/** A tombstone is final, so restored content needs a new id, which can be derived again. */
const getRestoredId = (content: InspectionContent) => `restored-${content.editId}`.slice(0, 64);

function restoreContent(
  moduleSerial: string,
  content: InspectionContent,
  editId: string,
): AppThunk<Promise<string>> {
  const id = getRestoredId(content);
  const restored = { ...createEmptyRecord(moduleSerial, id), content: { ...content, editId } };
  return async (dispatch) => {
    await dispatch(changeRecord({ moduleSerial, id }, (record) => record ?? restored));
    return id;
  };
}

/**
 * Keeps one version of `inspection.conflict`, and resolves to the id that the inspection then
 * has. If another version has arrived since the user looked, the conflict remains.
 */
export function resolveConflict(
  inspection: Inspection,
  choice: ConflictChoice,
): AppThunk<Promise<string>> {
  const { moduleSerial, id, conflict } = inspection;
  const applyChoice = (resolve: (record: InspectionRecord) => InspectionRecord) =>
    changeRecord(inspection, (record) => {
      const isUnchanged =
        record?.content?.editId === conflict?.local?.editId &&
        record?.conflict?.content?.editId === conflict?.remote?.editId;
      return record && isUnchanged ? resolve(record) : record;
    });

  return async (dispatch, _getState, { adapters }) => {
    const editId = adapters.system.createUuid();
    if (choice === 'local' && conflict?.local && !conflict.remote) {
      const restoredId = await dispatch(restoreContent(moduleSerial, conflict.local, editId));
      await dispatch(applyChoice(acceptRemoteVersion));
      return restoredId;
    }
    await dispatch(
      applyChoice((record) =>
        choice === 'local' ? keepLocalVersion(record, editId) : acceptRemoteVersion(record),
      ),
    );
    return id;
  };
}

/** A restore is two writes. If the second failed, a later version could revive the old id too. */
export function finishInterruptedRestores(moduleSerial: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isRestored = ({ content, conflict }: InspectionRecord) =>
      content !== null &&
      conflict?.content === null &&
      getRecordId(moduleSerial, getRestoredId(content)) in inspectionRecords.selectAll(getState());

    for (const record of selectModuleRecords(getState(), moduleSerial).filter(isRestored)) {
      await dispatch(
        inspectionRecords.update(getRecordId(moduleSerial, record.id), (current) =>
          current === record ? acceptRemoteVersion(record) : current,
        ),
      );
    }
  };
}
