import type { SimulatedCrane } from '../../dev/simulator';
import type { Parameter } from '../../src/utils/parameters/parameter';

/** Acceleration time, 5.0 s in 0.0 to 25.5 s, unless overridden. */
export function createParameter(overrides: Partial<Parameter> = {}): Parameter {
  return {
    code: 'B05-01',
    name: 'Acceleration time',
    description: 'The time from standstill to maximum frequency.',
    group: 'Ramps',
    value: 5,
    unit: 's',
    min: 0,
    max: 25.5,
    default: 5,
    step: 0.1,
    decimals: 1,
    options: null,
    quickSettingGroup: null,
    writableWhileRunning: true,
    isSafetyRelevant: false,
    isReadOnly: false,
    ...overrides,
  };
}

/** The `PUT /params/{code}` requests that reached the crane, in order. */
export function listParameterWrites(crane: SimulatedCrane) {
  return crane
    .getRequests()
    .filter(({ method, path }) => method === 'PUT' && path.startsWith('/params/'))
    .map(({ path, body }) => ({ code: path.replace('/params/', ''), ...(body as object) }));
}
