import { RefusalError, type Schemas } from '../contract';
import type { ParameterDefinition } from '../data/parameterTable';
import { roundTo } from '../numbers';

/** In steps. Absorbs floating-point error only. */
const stepTolerance = 1e-6;

const orderRules = [
  { lowerCode: 'E02-03', upperCode: 'E02-01', allowsEqual: false },
  { lowerCode: 'E01-06', upperCode: 'E01-04', allowsEqual: true },
  { lowerCode: 'B02-02', upperCode: 'B02-01', allowsEqual: true },
];

function isValidValue({ min, max, step, decimals, options }: ParameterDefinition, value: number) {
  const stepCount = (value - min) / step;
  const rounded = roundTo(value, decimals);
  if (Math.abs(stepCount - Math.round(stepCount)) > stepTolerance) return false;
  if (options) return options.some((option) => option.value === rounded);
  return rounded >= min && rounded <= max;
}

export type ParameterStore = ReturnType<typeof createParameterStore>;

export function createParameterStore(table: ParameterDefinition[]) {
  const parameters = new Map<string, Schemas['Parameter']>(
    table.map((definition) => [definition.code, { ...definition, value: definition.default }]),
  );
  const substitutedValues = new Map<string, number>();

  function getParameter(code: string): Schemas['Parameter'] {
    const parameter = parameters.get(code);
    if (!parameter) throw new RefusalError('NOT_FOUND', `No parameter has code "${code}"`);
    return parameter;
  }

  const getValue = (code: string) => getParameter(code).value;

  function setValue(code: string, value: number): void {
    parameters.set(code, { ...getParameter(code), value });
  }

  function checkOrderRules(code: string, value: number): void {
    for (const { lowerCode, upperCode, allowsEqual } of orderRules) {
      if (code !== lowerCode && code !== upperCode) continue;
      const lower = code === lowerCode ? value : getValue(lowerCode);
      const upper = code === upperCode ? value : getValue(upperCode);
      if (lower < upper || (allowsEqual && lower === upper)) continue;
      const rule = allowsEqual ? 'must not exceed' : 'must be below';
      throw new RefusalError(
        'PARAMETER_CONFLICT',
        `${lowerCode} (${lower}) ${rule} ${upperCode} (${upper})`,
      );
    }
  }

  function writeValue(code: string, write: Schemas['ParameterWrite'], isRunning: boolean): void {
    const parameter = getParameter(code);
    if (parameter.isReadOnly) throw new RefusalError('READ_ONLY', `${code} is read-only`);
    if (isRunning && !parameter.writableWhileRunning) {
      throw new RefusalError('DRIVE_RUNNING', `${code} is not writable while the drive runs`);
    }
    if (!isValidValue(parameter, write.value)) {
      throw new RefusalError('OUT_OF_RANGE', `${write.value} is not a valid value of ${code}`);
    }
    if (Math.abs(write.expectedValue - parameter.value) >= parameter.step / 2) {
      throw new RefusalError(
        'VALUE_CHANGED',
        `${code} is ${parameter.value}, not expectedValue ${write.expectedValue}`,
      );
    }
    const value = roundTo(write.value, parameter.decimals);
    checkOrderRules(code, value);
    setValue(code, substitutedValues.get(code) ?? value);
    substitutedValues.delete(code);
    // A hoist without a load brake needs the no-load-brake stopping method.
    if (code === 'A01-03' && getValue(code) === 2) setValue('B03-03', 6);
  }

  return {
    getParameters: () => [...parameters.values()],
    getParameter,
    getValue,
    setValue,
    writeValue,
    substituteNextWrite(code: string, storedValue: number): void {
      substitutedValues.set(getParameter(code).code, storedValue);
    },
  };
}
