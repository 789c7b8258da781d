import { addDays, addMonths, type CalendarDate } from '../calendarDate';
import type { InspectionContent, InspectionType } from './inspection';

// The items and intervals follow OSHA 1910.179(j) and ASME B30.2 and B30.16.
const dailyLabels = [
  'Controls',
  'Upper limit switch',
  'Hoist brake',
  'Hook and latch',
  'Wire rope or load chain',
  'Emergency stop and warning device',
  'No leaks',
];

const frequentLabels = [
  ...dailyLabels,
  'Mechanisms and noise',
  'All limit devices',
  'Hook wear and throat opening',
  'Rope or chain wear and ends',
  'Reeving',
];

const periodicLabels = [
  ...frequentLabels,
  'Structure',
  'Fasteners',
  'Drum and sheaves',
  'Bearings, shafts and gears',
  'Bumpers and end stops',
  'Brake wear',
  'Contactors and pendant',
  'Labels',
  'Overload device',
  'Drive fans and braking resistor',
  'Service life recorded',
];

export type Checklists = Record<InspectionType, readonly string[]>;

export const standardChecklists: Checklists = {
  daily: dailyLabels,
  frequent: frequentLabels,
  periodic: periodicLabels,
};

/**
 * The standard items and the added ones of each type's latest inspection. Without them, the next
 * inspection would clear a failed added item unchecked. `inspections` are newest first.
 */
export function createCraneChecklists(inspections: readonly InspectionContent[]): Checklists {
  function listLabels(type: InspectionType) {
    const latestItems = inspections.find((inspection) => inspection.type === type)?.items ?? [];
    return [...new Set([...standardChecklists[type], ...latestItems.map(({ label }) => label)])];
  }
  return {
    daily: listLabels('daily'),
    frequent: listLabels('frequent'),
    periodic: listLabels('periodic'),
  };
}

export function suggestNextDue(type: InspectionType, date: CalendarDate): CalendarDate {
  switch (type) {
    case 'daily':
      return addDays(date, 1);
    case 'frequent':
      return addMonths(date, 1);
    case 'periodic':
      return addMonths(date, 12);
  }
}
