import { countDaysBetween, type CalendarDate } from '../calendarDate';
import { formatCalendarDate } from '../format/dateFormat';
import { formatCount } from '../format/numberFormat';
import {
  formatInspectionTitle,
  inspectionTypes,
  listFailedLabels,
  type Inspection,
  type InspectionType,
} from './inspection';

export type DueState = 'none' | 'scheduled' | 'due' | 'overdue';

/** Only the latest inspection of a type decides, so that no other type can hide its result. */
export interface InspectionTypeStatus {
  type: InspectionType;
  latest: Inspection;
  failedLabels: string[];
  dueState: DueState;
  /** "Due today", "Overdue by 3 days", "Next due 9 Feb 2027" or "No due date". */
  dueText: string;
}

export interface InspectionAlert {
  kind: 'failedItem' | 'overdue' | 'due' | 'unsent';
  tone: 'fault' | 'alarm' | 'neutral';
  text: string;
}

export interface InspectionSummary {
  /** The types that have an inspection, from daily to periodic. */
  statuses: InspectionTypeStatus[];
  /** The most serious first. Empty when nothing needs attention. */
  alerts: InspectionAlert[];
  /** The first alert, or else the next due date, or the absence of inspections. */
  headline: Pick<InspectionAlert, 'tone' | 'text'>;
  /** Saves and deletions that the module does not hold yet. */
  unsentCount: number;
}

function describeDueDate(
  nextDue: CalendarDate | null,
  today: CalendarDate,
): Pick<InspectionTypeStatus, 'dueState' | 'dueText'> {
  if (nextDue === null) return { dueState: 'none', dueText: 'No due date' };
  if (nextDue === today) return { dueState: 'due', dueText: 'Due today' };
  if (nextDue > today) {
    return { dueState: 'scheduled', dueText: `Next due ${formatCalendarDate(nextDue, 'short')}` };
  }
  const overdueDays = countDaysBetween(nextDue, today);
  return { dueState: 'overdue', dueText: `Overdue by ${formatCount(overdueDays, 'day')}` };
}

function createTypeStatus(latest: Inspection, today: CalendarDate): InspectionTypeStatus {
  // While two versions are in conflict, a failed item in either of them counts.
  const items = [...latest.items, ...(latest.conflict?.remote?.items ?? [])];
  const failedLabels = [...new Set(listFailedLabels(items))];
  return { type: latest.type, latest, failedLabels, ...describeDueDate(latest.nextDue, today) };
}

function createFailureAlert(status: InspectionTypeStatus): InspectionAlert {
  const { failedLabels } = status;
  const subject = failedLabels.length === 1 ? failedLabels[0] : `${failedLabels.length} items`;
  const text = `${formatInspectionTitle(status)}: ${subject} failed`;
  return { kind: 'failedItem', tone: 'fault', text };
}

function listAlerts(statuses: InspectionTypeStatus[], unsentCount: number): InspectionAlert[] {
  const periodicFirst = [...statuses].reverse();
  const listDueAlerts = (kind: 'overdue' | 'due') =>
    periodicFirst
      .filter(({ dueState }) => dueState === kind)
      .map((status): InspectionAlert => {
        const text = `${formatInspectionTitle(status)} ${status.dueText.toLowerCase()}`;
        return { kind, tone: 'alarm', text };
      });
  const alerts = [
    ...periodicFirst.filter(({ failedLabels }) => failedLabels.length > 0).map(createFailureAlert),
    ...listDueAlerts('overdue'),
    ...listDueAlerts('due'),
  ];
  if (unsentCount === 0) return alerts;
  const text = `${formatCount(unsentCount, 'inspection')} still to send`;
  return [...alerts, { kind: 'unsent', tone: 'neutral', text }];
}

function describeSchedule(statuses: InspectionTypeStatus[]): string {
  if (statuses.length === 0) return 'No inspections recorded';
  const [nextDue] = statuses.flatMap(({ latest }) => latest.nextDue ?? []).sort();
  return nextDue ? `Next due ${formatCalendarDate(nextDue, 'short')}` : 'No inspection due';
}

/** `inspections` are one module's, newest first. */
export function summarizeInspections(
  inspections: readonly Inspection[],
  unsentCount: number,
  today: CalendarDate,
): InspectionSummary {
  const statuses = inspectionTypes
    .flatMap((type) => inspections.find((inspection) => inspection.type === type) ?? [])
    .map((latest) => createTypeStatus(latest, today));
  const alerts = listAlerts(statuses, unsentCount);
  const headline = alerts[0] ?? { tone: 'neutral', text: describeSchedule(statuses) };
  return { statuses, alerts, headline, unsentCount };
}
