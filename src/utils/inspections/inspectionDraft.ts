import * as v from 'valibot';

import type { CalendarDate } from '../calendarDate';
import { calendarDateSchema, serialSchema } from '../schemas';
import {
  inspectionIdSchema,
  inspectionTypeSchema,
  itemResultSchema,
  type InspectionContent,
  type InspectionType,
} from './inspection';
import { standardChecklists, suggestNextDue, type Checklists } from './inspectionChecklists';

const inspectionValuesSchema = v.object({
  date: calendarDateSchema,
  type: inspectionTypeSchema,
  inspector: v.string(),
  /** A null result is an item that has not been checked yet. */
  items: v.array(v.object({ label: v.string(), result: v.nullable(itemResultSchema) })),
  notes: v.string(),
  nextDue: v.nullable(calendarDateSchema),
});

export const inspectionDraftSchema = v.object({
  moduleSerial: serialSchema,
  inspectionId: inspectionIdSchema,
  /** The id that the save will have. Fixed in advance, so that a repeated save changes nothing. */
  editId: inspectionIdSchema,
  /** The version that is being edited, or null for a new inspection. */
  baseEditId: v.nullable(inspectionIdSchema),
  values: inspectionValuesSchema,
});

export type InspectionValues = v.InferOutput<typeof inspectionValuesSchema>;
export type InspectionDraft = v.InferOutput<typeof inspectionDraftSchema>;
export type DraftItem = InspectionValues['items'][number];

export function createBlankValues(
  type: InspectionType,
  date: CalendarDate,
  checklists = standardChecklists,
): InspectionValues {
  const items = checklists[type].map((label) => ({ label, result: null }));
  return { date, type, inspector: '', items, notes: '', nextDue: suggestNextDue(type, date) };
}

export function toInspectionValues(content: InspectionContent): InspectionValues {
  const { date, type, inspector, items, notes, nextDue } = content;
  return { date, type, inspector, items, notes, nextDue };
}

export function countUncheckedItems(items: readonly DraftItem[]): number {
  return items.filter(({ result }) => result === null).length;
}

export function isStandardLabel(type: InspectionType, label: string): boolean {
  return standardChecklists[type].includes(label);
}

/** The suggestion follows the type and the date until the user chooses a due date. */
function updateNextDue(previous: InspectionValues, next: InspectionValues): InspectionValues {
  if (previous.nextDue !== suggestNextDue(previous.type, previous.date)) return next;
  return { ...next, nextDue: suggestNextDue(next.type, next.date) };
}

export function changeDate(values: InspectionValues, date: CalendarDate): InspectionValues {
  return updateNextDue(values, { ...values, date });
}

/** Switches the checklist. Added items, and items that already have a result, are kept. */
export function changeType(
  values: InspectionValues,
  type: InspectionType,
  checklists: Checklists,
): InspectionValues {
  const checklistItems = checklists[type].map(
    (label) => values.items.find((item) => item.label === label) ?? { label, result: null },
  );
  const extraItems = values.items
    .filter((item) => !checklistItems.includes(item))
    .filter(({ label, result }) => result !== null || !checklists[values.type].includes(label));
  return updateNextDue(values, { ...values, type, items: [...checklistItems, ...extraItems] });
}
