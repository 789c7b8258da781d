import * as v from 'valibot';

import { refusalCodes } from '../appError';
import { countSchema, serialSchema } from '../schemas';
import {
  inspectionContentSchema,
  inspectionIdSchema,
  type Inspection,
  type InspectionContent,
  type SyncState,
} from './inspection';

/** What the phone stores for one inspection. In every field, a null version is a deletion. */
export const inspectionRecordSchema = v.object({
  moduleSerial: serialSchema,
  id: inspectionIdSchema,
  /** A deleted record is kept, so that its tombstone can be sent again after a store reset. */
  content: v.nullable(inspectionContentSchema),
  /** The versions that `content` replaces. Overwriting one of them on the module loses nothing. */
  supersededEditIds: v.array(inspectionIdSchema),
  /** The version that was last seen on the module. */
  moduleVersion: v.nullable(
    v.object({
      storeId: v.string(),
      revision: countSchema,
      editId: v.nullable(inspectionIdSchema),
    }),
  ),
  /** Another phone's version. Nothing is sent until the user has chosen. */
  conflict: v.nullable(v.object({ content: v.nullable(inspectionContentSchema) })),
  refusalCode: v.nullable(v.picklist(refusalCodes)),
});

export type InspectionRecord = v.InferOutput<typeof inspectionRecordSchema>;

/** The current state of one record in the module's store. Null `content` is a tombstone. */
export interface ModuleChange {
  id: string;
  storeId: string;
  revision: number;
  content: InspectionContent | null;
}

const getEditId = (content: InspectionContent | null) => content?.editId ?? null;

const hasLocalChange = ({ content, moduleVersion }: InspectionRecord) =>
  moduleVersion?.editId !== getEditId(content);

export function createEmptyRecord(moduleSerial: string, id: string): InspectionRecord {
  return {
    moduleSerial,
    id,
    content: null,
    supersededEditIds: [],
    moduleVersion: null,
    conflict: null,
    refusalCode: null,
  };
}

/** `storeId` is the module's current store, or undefined before its first listing. */
export function getSyncState(record: InspectionRecord, storeId: string | undefined): SyncState {
  if (record.conflict || record.refusalCode) return 'failed';
  const isStoreReset = storeId !== undefined && record.moduleVersion?.storeId !== storeId;
  return hasLocalChange(record) || isStoreReset ? 'pending' : 'stored';
}

/** Null for a deleted record, unless another phone's edit of it awaits the user's choice. */
export function toInspection(
  record: InspectionRecord,
  storeId: string | undefined,
): Inspection | null {
  const { id, moduleSerial, content, conflict, refusalCode } = record;
  const visibleContent = content ?? conflict?.content;
  if (!visibleContent) return null;
  return {
    ...visibleContent,
    id,
    moduleSerial,
    refusalCode,
    syncState: getSyncState(record, storeId),
    conflict: conflict && { local: content, remote: conflict.content },
  };
}

/** Whether the version `editId` is the record's content, or was replaced by it. */
export function includesEdit(record: InspectionRecord, editId: string): boolean {
  return record.content?.editId === editId || record.supersededEditIds.includes(editId);
}

export function replaceContent(
  record: InspectionRecord,
  content: InspectionContent | null,
): InspectionRecord {
  const supersededEditIds = record.content
    ? [...record.supersededEditIds, record.content.editId]
    : record.supersededEditIds;
  return { ...record, content, supersededEditIds, refusalCode: null };
}

/** Saves `content`, which the user wrote while looking at the version `baseEditId`. */
export function applyLocalEdit(
  record: InspectionRecord,
  content: InspectionContent,
  baseEditId: string | null,
): InspectionRecord {
  if (includesEdit(record, content.editId)) return record;
  if (getEditId(record.content) === baseEditId) return replaceContent(record, content);
  // Another phone's change arrived while the form was open.
  const conflict = record.conflict ?? { content: record.content };
  return { ...record, content, conflict, refusalCode: null };
}

/** Merges the module's state into the phone's record. Returns `record` itself for no change. */
export function applyModuleChange(
  record: InspectionRecord | null,
  { id, storeId, revision, content }: ModuleChange,
  moduleSerial: string,
): InspectionRecord {
  const editId = getEditId(content);
  const moduleVersion = { storeId, revision, editId };
  if (!record) return { ...createEmptyRecord(moduleSerial, id), content, moduleVersion };

  const isSameStore = record.moduleVersion?.storeId === storeId;
  if (isSameStore && record.moduleVersion?.revision === revision) return record;

  const updated = { ...record, moduleVersion, refusalCode: null };
  if (editId === getEditId(record.content)) return { ...updated, conflict: null };

  // Revisions order versions within one store only. After a reset, another phone can have sent
  // or deleted an older version, unless the record has had no other.
  const isSuccessor = isSameStore || (content === null && record.supersededEditIds.length === 0);
  if (isSuccessor && !hasLocalChange(record) && !record.conflict) {
    return replaceContent(updated, content);
  }
  if (editId !== null && includesEdit(record, editId)) return updated;
  return { ...updated, conflict: { content } };
}

export function acceptRemoteVersion(record: InspectionRecord): InspectionRecord {
  if (!record.conflict) return record;
  return { ...replaceContent(record, record.conflict.content), conflict: null };
}

/** The choice gets its own `editId`, so that no phone mistakes it for a superseded version. */
export function keepLocalVersion(record: InspectionRecord, editId: string): InspectionRecord {
  if (!record.conflict?.content) return record;
  const content = record.content && { ...record.content, editId };
  return replaceContent(acceptRemoteVersion(record), content);
}
