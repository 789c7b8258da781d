import { indexByCode, isSameValue, type Parameter } from '../parameters/parameter';
import type { SetValue } from './parameterSet';

export interface SetComparison {
  differences: { code: string; firstValue: number; secondValue: number }[];
  onlyInFirst: SetValue[];
  onlyInSecond: SetValue[];
  sameCount: number;
}

/** Compares by step where `definitionsByCode` has the code, and exactly elsewhere. */
export function compareSetValues(
  first: readonly SetValue[],
  second: readonly SetValue[],
  definitionsByCode: ReadonlyMap<string, Pick<Parameter, 'step'>>,
): SetComparison {
  const [firstByCode, secondByCode] = [indexByCode(first), indexByCode(second)];
  const pairs = first.flatMap(({ code, value }) => {
    const secondValue = secondByCode.get(code)?.value;
    return secondValue === undefined ? [] : [{ code, firstValue: value, secondValue }];
  });
  const differences = pairs.filter(({ code, firstValue, secondValue }) => {
    const definition = definitionsByCode.get(code);
    return definition
      ? !isSameValue(definition, firstValue, secondValue)
      : firstValue !== secondValue;
  });
  return {
    differences,
    onlyInFirst: first.filter(({ code }) => !secondByCode.has(code)),
    onlyInSecond: second.filter(({ code }) => !firstByCode.has(code)),
    sameCount: pairs.length - differences.length,
  };
}
