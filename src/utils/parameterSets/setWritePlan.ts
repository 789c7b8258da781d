import {
  findValueProblem,
  indexByCode,
  isSameValue,
  type Parameter,
} from '../parameters/parameter';
import type { ParameterChange } from '../parameters/parameterChange';
import type { SetValue } from './parameterSet';

export interface SetWritePlan {
  /** In the drive's order, whatever the order of the set. */
  changes: ParameterChange[];
  /** Any of these blocks the write. */
  invalidChanges: ParameterChange[];
  readOnlyChanges: ParameterChange[];
  /** In the set, but not on the drive. */
  missingCodes: string[];
  sameCount: number;
  /** Parameters of the drive for which the set has no value. */
  notInSetCount: number;
}

function classifyChange({ parameter, newValue }: ParameterChange) {
  // The drive can hold a value that is outside its own limits, and so can its backup.
  if (newValue === parameter.value) return 'same';
  if (!parameter.isReadOnly && findValueProblem(parameter, newValue)) return 'invalid';
  if (isSameValue(parameter, parameter.value, newValue)) return 'same';
  return parameter.isReadOnly ? 'readOnly' : 'change';
}

/** What writing `values` would do to a drive that has `parameters`. */
export function planSetWrite(
  values: readonly SetValue[],
  parameters: readonly Parameter[],
): SetWritePlan {
  const valuesByCode = indexByCode(values);
  const parametersByCode = indexByCode(parameters);
  const candidates = parameters.flatMap((parameter) => {
    const newValue = valuesByCode.get(parameter.code)?.value;
    return newValue === undefined ? [] : [{ parameter, newValue }];
  });
  const classes = candidates.map(classifyChange);
  const listClass = (changeClass: (typeof classes)[number]) =>
    candidates.filter((_change, index) => classes[index] === changeClass);
  return {
    changes: listClass('change'),
    invalidChanges: listClass('invalid'),
    readOnlyChanges: listClass('readOnly'),
    missingCodes: values.map(({ code }) => code).filter((code) => !parametersByCode.has(code)),
    sameCount: listClass('same').length,
    notInSetCount: parameters.length - candidates.length,
  };
}

/** True when both lists change the same codes from the same values to the same values. */
export function areSameChanges(
  first: readonly ParameterChange[],
  second: readonly ParameterChange[],
): boolean {
  const serializeChanges = (changes: readonly ParameterChange[]) =>
    JSON.stringify(
      changes.map(({ parameter, newValue }) => [parameter.code, parameter.value, newValue]),
    );
  return serializeChanges(first) === serializeChanges(second);
}
