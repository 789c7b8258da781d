import { randomUUID } from 'node:crypto';

import type { SimulatedCrane } from '../../dev/simulator';
import { writeSet, type WriteSetOptions } from '../../src/redux/parameterSets/writeSet';
import type { ParameterSet } from '../../src/utils/parameterSets/parameterSet';
import { planSetWrite } from '../../src/utils/parameterSets/setWritePlan';
import { listParameterWrites } from '../fixtures/parameters';
import type { TestPhone } from './testSite';

export function getDriveValues(crane: SimulatedCrane): ParameterSet['values'] {
  return crane.getParameters().map(({ code, value }) => ({ code, value }));
}

/** A set read from `crane`, with `valuesByCode` replacing its values or added to them. */
export function createSet(
  crane: SimulatedCrane,
  valuesByCode: Record<string, number> = {},
  overrides: Partial<ParameterSet> = {},
): ParameterSet {
  const { driveModel, firmware, serial } = crane.getStatus();
  const driveValues = Object.fromEntries(
    getDriveValues(crane).map(({ code, value }) => [code, value]),
  );
  return {
    id: randomUUID(),
    name: 'Hoist A',
    kind: 'user',
    driveModel,
    firmware,
    createdAt: '2027-01-10T14:32:08.000Z',
    source: 'drive',
    sourceSerial: serial,
    values: Object.entries({ ...driveValues, ...valuesByCode }).map(([code, value]) => ({
      code,
      value,
    })),
    ...overrides,
  };
}

/** Starts the write as after a preview of the drive's present values. */
export function startSetWrite(
  phone: TestPhone,
  crane: SimulatedCrane,
  set: ParameterSet,
  options: Partial<WriteSetOptions> = {},
) {
  const confirmedChanges = planSetWrite(set.values, crane.getParameters()).changes;
  return phone.app.store.dispatch(
    writeSet({ moduleSerial: crane.serial, set, confirmedChanges, ...options }),
  );
}

/** The code of each parameter write that reached the module's link, in order. */
export function listWrittenCodes(crane: SimulatedCrane): string[] {
  return listParameterWrites(crane).map(({ code }) => code);
}
