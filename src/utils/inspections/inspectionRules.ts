import { isCalendarDate, type CalendarDate } from '../calendarDate';
import { formatCount, formatNumber } from '../format/numberFormat';
import { omitValidFields, type FormErrors } from '../formErrors';
import type { InspectionContent, InspectionItem } from './inspection';
import { countUncheckedItems, type DraftItem, type InspectionValues } from './inspectionDraft';

export const maxNotesLength = 2000;
const maxItemCount = 100;
const maxLabelLength = 200;

/** The module counts code points, not UTF-16 units. */
export const countCharacters = (text: string) => [...text].length;

function validateDate(date: CalendarDate, today: CalendarDate): string | undefined {
  if (!isCalendarDate(date)) return 'Choose a valid date.';
  return date > today ? 'The date cannot be in the future.' : undefined;
}

function validateNextDue({ date, nextDue }: InspectionValues): string | undefined {
  if (nextDue === null) return undefined;
  if (!isCalendarDate(nextDue)) return 'Choose a valid date.';
  return nextDue < date ? 'The next due date cannot be before the inspection.' : undefined;
}

function validateInspector(inspector: string): string | undefined {
  const length = countCharacters(inspector.trim());
  return length < 2 || length > 4 ? 'Enter 2 to 4 characters.' : undefined;
}

function validateItems(items: readonly DraftItem[]): string | undefined {
  if (items.length > maxItemCount) {
    const excess = formatCount(items.length - maxItemCount, 'item');
    return `A checklist holds up to ${maxItemCount} items. Remove ${excess}.`;
  }
  return countUncheckedItems(items) > 0 ? 'Mark every item Pass, Fail or N/A.' : undefined;
}

function validateNotes(notes: string): string | undefined {
  const excessLength = countCharacters(notes) - maxNotesLength;
  if (excessLength <= 0) return undefined;
  const excess = formatCount(excessLength, 'character');
  return `Notes hold up to ${formatNumber(maxNotesLength)} characters. Remove ${excess}.`;
}

export function validateInspection(
  values: InspectionValues,
  today: CalendarDate,
): FormErrors<InspectionValues> {
  return omitValidFields<InspectionValues>({
    date: validateDate(values.date, today),
    inspector: validateInspector(values.inspector),
    items: validateItems(values.items),
    notes: validateNotes(values.notes),
    nextDue: validateNextDue(values),
  });
}

export function validateAddedLabel(text: string, items: readonly DraftItem[]): string | undefined {
  if (items.length >= maxItemCount) return `A checklist holds up to ${maxItemCount} items.`;
  const label = text.trim();
  if (label === '' || countCharacters(label) > maxLabelLength) {
    return `Enter 1 to ${maxLabelLength} characters.`;
  }
  const isDuplicate = items.some((item) => item.label.toLowerCase() === label.toLowerCase());
  return isDuplicate ? 'This item is already on the checklist.' : undefined;
}

/** `values` must have passed `validateInspection`. */
export function createInspectionContent(
  values: InspectionValues,
  identity: Pick<InspectionContent, 'editId' | 'createdAt'>,
): InspectionContent {
  const items = values.items.filter((item): item is InspectionItem => item.result !== null);
  return { ...identity, ...values, inspector: values.inspector.trim(), items };
}
