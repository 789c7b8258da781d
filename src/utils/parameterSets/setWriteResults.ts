import { indexByCode, isSameValue, type Parameter } from '../parameters/parameter';
import {
  listSideEffects,
  type ParameterChange,
  type WriteResult,
} from '../parameters/parameterChange';
import type { SetValue } from './parameterSet';
import { planSetWrite } from './setWritePlan';

interface FinishedPass {
  before: readonly Parameter[];
  after: readonly Parameter[];
  results: readonly WriteResult[];
}

const getCode = ({ parameter }: ParameterChange) => parameter.code;

const isRefusedWith = (result: WriteResult, cause: string) =>
  result.outcome === 'refused' && result.cause === cause;

/** The values of the set that conflicted in this pass, or that its writes changed as a side effect. */
export function listNextPassChanges(
  values: readonly SetValue[],
  { before, after, results }: FinishedPass,
): ParameterChange[] {
  const firstStoredIndex = results.findIndex((result) => 'readBackValue' in result);
  // Without a stored value, no conflict was resolved and no side effect was caused.
  if (firstStoredIndex < 0) return [];

  const codes = new Set(listSideEffects(before, after, results).map(getCode));
  results.forEach((result, index) => {
    if (isRefusedWith(result, 'PARAMETER_CONFLICT')) codes.add(getCode(result));
    // Before the first stored value, only someone else can have changed it.
    if (isRefusedWith(result, 'VALUE_CHANGED') && index < firstStoredIndex) {
      codes.delete(getCode(result));
    }
  });
  return planSetWrite(values, after).changes.filter((change) => codes.has(getCode(change)));
}

/** One result for each code: its last outcome, with the old value of its first write. */
export function mergeResults(results: readonly WriteResult[]): WriteResult[] {
  const resultsByCode = new Map<string, WriteResult>();
  for (const result of results) {
    const { parameter } = resultsByCode.get(getCode(result)) ?? result;
    resultsByCode.set(parameter.code, { ...result, parameter });
  }
  return [...resultsByCode.values()];
}

/** Corrects each outcome by the final read, because a later write can change an earlier value. */
export function reconcileResults(
  results: readonly WriteResult[],
  finalParameters: readonly Parameter[],
): WriteResult[] {
  const parametersByCode = indexByCode(finalParameters);
  return results.map((result) => {
    const { parameter, newValue } = result;
    const readBackValue = parametersByCode.get(parameter.code)?.value;
    if (readBackValue === undefined) return result;
    if (isSameValue(parameter, readBackValue, newValue)) {
      return { parameter, newValue, outcome: 'verified', readBackValue };
    }
    return 'cause' in result ? result : { parameter, newValue, outcome: 'mismatch', readBackValue };
  });
}
