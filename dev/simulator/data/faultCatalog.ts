import type { Schemas } from '../contract';
import { brakeFaults } from './faults/brakeFaults';
import { controlFaults } from './faults/controlFaults';
import { limitFaults } from './faults/limitFaults';
import { motorFaults } from './faults/motorFaults';
import { powerFaults } from './faults/powerFaults';

export const faultCatalog: Schemas['FaultDefinition'][] = [
  ...powerFaults,
  ...motorFaults,
  ...brakeFaults,
  ...limitFaults,
  ...controlFaults,
];

export function getFaultDefinition(
  kind: Schemas['FaultKind'],
  code: string,
): Schemas['FaultDefinition'] {
  const definition = faultCatalog.find((entry) => entry.kind === kind && entry.code === code);
  if (!definition) throw new Error(`The fault catalogue has no ${kind} with code "${code}"`);
  return definition;
}
