import { formatCalendarDate } from '../format/dateFormat';
import { formatCount } from '../format/numberFormat';
import {
  inspectionTypeLabels,
  itemResultLabels,
  listFailedLabels,
  type InspectionContent,
} from './inspection';
import type { DraftItem } from './inspectionDraft';

export interface InspectionDifference {
  label: string;
  local: string;
  remote: string;
}

/** "2 items failed" or "No failed items". */
export function describeFailedItems(items: readonly DraftItem[]): string {
  const failedCount = listFailedLabels(items).length;
  return failedCount > 0 ? `${formatCount(failedCount, 'item')} failed` : 'No failed items';
}

/** "5 of 12 done". */
export function describeProgress(items: readonly DraftItem[]): string {
  return `${items.filter(({ result }) => result !== null).length} of ${items.length} done`;
}

export function formatNextDue({ nextDue }: InspectionContent): string {
  return nextDue ? formatCalendarDate(nextDue, 'short') : 'Not set';
}

function formatItemResult({ items }: InspectionContent, label: string): string {
  const item = items.find((candidate) => candidate.label === label);
  return item ? itemResultLabels[item.result] : 'Not listed';
}

/** The fields and items in which two versions of an inspection differ, in the form's order. */
export function listDifferences(
  local: InspectionContent,
  remote: InspectionContent,
): InspectionDifference[] {
  const compareField = (label: string, format: (content: InspectionContent) => string) => ({
    label,
    local: format(local),
    remote: format(remote),
  });
  const itemLabels = new Set([...local.items, ...remote.items].map(({ label }) => label));
  return [
    compareField('Type', ({ type }) => inspectionTypeLabels[type]),
    compareField('Date', ({ date }) => formatCalendarDate(date, 'short')),
    compareField('Inspector', ({ inspector }) => inspector),
    ...[...itemLabels].map((label) =>
      compareField(label, (content) => formatItemResult(content, label)),
    ),
    compareField('Notes', ({ notes }) => notes || 'No notes'),
    compareField('Next due', formatNextDue),
  ].filter((field) => field.local !== field.remote);
}
