import type { Schemas } from '../contract';
import { DAY_MS, formatDate, formatDateTime } from '../time';
import type { InspectionInput } from './inspectionStore';

const dailyItems = [
  'Controls',
  'Upper limit switch',
  'Hoist brake',
  'Hook and latch',
  'Wire rope or load chain',
  'Emergency stop and warning device',
  'No leaks',
];
const frequentItems = [
  ...dailyItems,
  'Mechanisms and noise',
  'All limit devices',
  'Hook wear and throat opening',
  'Rope or chain wear and ends',
  'Reeving',
];
const periodicItems = [
  ...frequentItems,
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

const checklists = {
  daily: { labels: dailyItems, intervalDays: 1 },
  frequent: { labels: frequentItems, intervalDays: 30 },
  periodic: { labels: periodicItems, intervalDays: 365 },
};

export interface PastInspection {
  type: Schemas['InspectionType'];
  daysAgo: number;
  inspector: string;
  notes?: string;
  failedLabel?: string;
}

export function createPastInspection(
  past: PastInspection,
  id: string,
  nowMs: number,
): InspectionInput {
  const { labels, intervalDays } = checklists[past.type];
  const timeMs = nowMs - past.daysAgo * DAY_MS;
  return {
    id,
    editId: id,
    createdAt: formatDateTime(timeMs),
    date: formatDate(timeMs),
    type: past.type,
    inspector: past.inspector,
    items: labels.map((label) => ({ label, result: label === past.failedLabel ? 'fail' : 'pass' })),
    notes: past.notes ?? '',
    nextDue: formatDate(timeMs + intervalDays * DAY_MS),
  };
}

export interface PastSet {
  name: string;
  kind: Schemas['ParameterSet']['kind'];
  daysAgo: number;
  /** The values that differed from the drive's values of today. */
  differences: Record<string, number>;
}

export function createPastSet(
  past: PastSet,
  id: string,
  status: Schemas['Status'],
  parameters: Schemas['Parameter'][],
): Schemas['ParameterSet'] {
  return {
    id,
    name: past.name,
    kind: past.kind,
    driveModel: status.driveModel,
    firmware: status.firmware,
    createdAt: formatDateTime(Date.parse(status.clock) - past.daysAgo * DAY_MS),
    source: 'drive',
    sourceSerial: status.serial,
    values: parameters.map(({ code, value }) => ({ code, value: past.differences[code] ?? value })),
  };
}
