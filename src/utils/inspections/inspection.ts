import * as v from 'valibot';

import type { RefusalCode } from '../appError';
import { calendarDateSchema, timestampSchema } from '../schemas';

export const inspectionTypes = ['daily', 'frequent', 'periodic'] as const;

export const inspectionTypeSchema = v.picklist(inspectionTypes);
export const itemResultSchema = v.picklist(['pass', 'fail', 'na']);

/** An id becomes part of request paths and storage keys. */
export const inspectionIdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));

/** One version of an inspection. Every save has its own `editId`. */
export const inspectionContentSchema = v.object({
  editId: inspectionIdSchema,
  createdAt: timestampSchema,
  date: calendarDateSchema,
  type: inspectionTypeSchema,
  inspector: v.string(),
  items: v.array(v.object({ label: v.string(), result: itemResultSchema })),
  notes: v.string(),
  nextDue: v.nullable(calendarDateSchema),
});

export type InspectionContent = v.InferOutput<typeof inspectionContentSchema>;
export type InspectionType = InspectionContent['type'];
export type InspectionItem = InspectionContent['items'][number];
export type ItemResult = InspectionItem['result'];

/** `failed` means that the module refused the record, or that it has a conflict. */
export type SyncState = 'pending' | 'stored' | 'failed';

/** Two versions, of which the user chooses one. Null is a deletion. */
export interface InspectionConflict {
  local: InspectionContent | null;
  remote: InspectionContent | null;
}

export type ConflictChoice = keyof InspectionConflict;

export interface Inspection extends InspectionContent {
  id: string;
  moduleSerial: string;
  syncState: SyncState;
  refusalCode: RefusalCode | null;
  conflict: InspectionConflict | null;
}

export const inspectionTypeLabels: Record<InspectionType, string> = {
  daily: 'Daily',
  frequent: 'Frequent',
  periodic: 'Periodic',
};

export const itemResultLabels: Record<ItemResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};

export function formatInspectionTitle({ type }: Pick<InspectionContent, 'type'>): string {
  return `${inspectionTypeLabels[type]} inspection`;
}

export function listFailedLabels(
  items: readonly { label: string; result: ItemResult | null }[],
): string[] {
  return items.filter(({ result }) => result === 'fail').map(({ label }) => label);
}

export function compareNewestFirst(left: Inspection, right: Inspection): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  const ageDifferenceMs = Date.parse(right.createdAt) - Date.parse(left.createdAt);
  return ageDifferenceMs || (left.id < right.id ? 1 : -1);
}
