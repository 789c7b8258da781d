import fc from 'fast-check';

import type { Role } from '../../src/utils/crane/sessionState';
import type { FaultName } from './faults';
import type { ActionName } from './modelSite';

const actionWeights: Record<ActionName, number> = {
  connect: 3,
  connectToOtherCrane: 1,
  unlock: 3,
  reconnect: 1,
  disconnect: 2,
  openOffline: 1,
  changeCredentials: 2,
  writeParameters: 9,
  writeSet: 5,
  pressKeys: 4,
  resetFault: 3,
  saveSet: 3,
  renameSet: 3,
  copySet: 3,
  deleteSet: 3,
  addInspection: 2,
  editInspection: 7,
  deleteInspection: 3,
  resolveConflict: 2,
  syncInspections: 2,
};

const faultWeights: Record<FaultName, number> = {
  dropTraffic: 3,
  cyclePower: 2,
  loseResponse: 3,
  corruptResponse: 1,
  interruptWrite: 5,
  addLatency: 3,
  congestStream: 2,
  closeStream: 1,
  expireTokens: 2,
  roamToOtherCrane: 3,
  moveToBackground: 3,
  restartApp: 2,
  fillDisk: 2,
  slowDownDisk: 2,
  fillModuleStorage: 1,
  ignoreWrites: 2,
  runHoist: 1,
};

export const actionNames = Object.keys(actionWeights);
export const faultNames = Object.keys(faultWeights);

function chooseByWeight<Name extends string>(weights: Record<Name, number>) {
  const entries = Object.entries(weights) as [Name, number][];
  return fc.oneof(...entries.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));
}

/** Selects the record, the values or the variant of an action or a fault. */
const choiceArbitrary = fc.nat(9999);

const faultArbitrary = fc.record({
  name: chooseByWeight(faultWeights),
  choice: choiceArbitrary,
  /** From the start of the action. A negative value injects the fault before the action. */
  offsetMs: fc.constantFrom(-1200, -10, -10, 0, 20, 60, 100, 180, 300, 700),
  durationMs: fc.constantFrom(30, 200, 800, 2000, 3500, 7000, 40_000),
});

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 0, 1),
  /** The user first ends the faults and gets the phone connected, unless it is. */
  needsConnection: fc.constantFrom(true, true, true, false),
  action: chooseByWeight(actionWeights),
  choice: choiceArbitrary,
  fault: fc.option(faultArbitrary, { freq: 2 }),
  /** Until the next step, which does not wait for this one to finish. */
  delayMs: fc.constantFrom(0, 50, 150, 400, 400, 1000, 1000, 3000),
});

const roleArbitrary = fc.constantFrom<Role>('technician', 'technician', 'operator');

export const sequenceArbitrary = fc.noBias(
  fc.record({
    /** The role with which each phone connects for a step with `needsConnection`. */
    roles: fc.tuple(fc.constant<Role>('technician'), roleArbitrary),
    steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 30, size: 'max' }),
  }),
);

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

export type Sequence = Generated<typeof sequenceArbitrary>;
export type Step = Generated<typeof stepArbitrary>;
export type Fault = Generated<typeof faultArbitrary>;
