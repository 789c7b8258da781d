import { standardChecklists } from '../../../src/utils/inspections/inspectionChecklists';
import type { Schemas } from '../contract';
import { dayMs, formatDate, formatDateTime } from '../time';
import type { InspectionInput } from './inspectionStore';

const intervalDaysByType = { daily: 1, frequent: 30, periodic: 365 };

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
  const labels = standardChecklists[past.type];
  const timeMs = nowMs - past.daysAgo * dayMs;
  return {
    id,
    editId: id,
    createdAt: formatDateTime(timeMs),
    date: formatDate(timeMs),
    type: past.type,
    inspector: past.inspector,
    items: labels.map((label) => ({ label, result: label === past.failedLabel ? 'fail' : 'pass' })),
    notes: past.notes ?? '',
    nextDue: formatDate(timeMs + intervalDaysByType[past.type] * dayMs),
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
    createdAt: formatDateTime(Date.parse(status.clock) - past.daysAgo * dayMs),
    source: 'drive',
    sourceSerial: status.serial,
    values: parameters.map(({ code, value }) => ({ code, value: past.differences[code] ?? value })),
  };
}
