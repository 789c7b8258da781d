import type { Schemas } from '../../contract';

/** Precedes every step that opens the cabinet or touches the machinery. */
export const lockOutStep =
  'Land the load, lock out power and wait until the DC bus has discharged. Measure it before you touch anything.';

export const testLiftStep = 'Restore power, reset the fault and test with an empty hook first.';

function createDefiner(kind: Schemas['FaultKind']) {
  return (
    code: string,
    name: string,
    description: string,
    stepTexts: string[],
  ): Schemas['FaultDefinition'] => ({
    code,
    kind,
    name,
    description,
    steps: stepTexts.map((text) => ({
      text,
      parameterCodes: [...new Set(text.match(/\b[A-Z]\d\d-\d\d\b/g))],
    })),
  });
}

export const defineFault = createDefiner('fault');
export const defineAlarm = createDefiner('alarm');
