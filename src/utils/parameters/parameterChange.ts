import type { ErrorCode } from '../appError';
import { indexByCode, isSameValue, type Parameter } from './parameter';

export interface ParameterChange {
  /** As the user saw it: its `value` is the old value. */
  parameter: Parameter;
  newValue: number;
}

export type WriteResult = ParameterChange &
  (
    | { outcome: 'verified' | 'mismatch'; readBackValue: number }
    /** `refused`: the module answered and changed nothing. `unconfirmed`: it may hold either value. */
    | { outcome: 'refused' | 'unconfirmed' | 'notSent'; cause: ErrorCode }
  );

export type WriteOutcome = WriteResult['outcome'];

export interface WriteReport {
  /** One for each changed value, in the order of writing. */
  results: WriteResult[];
  /** Why the write ended early or without an answer, or null. */
  stopCause: ErrorCode | null;
}

export interface SaveSummary {
  results: WriteResult[];
  /** Null when the drive could not be read after the save. */
  sideEffects: ParameterChange[] | null;
}

export type SaveState =
  | { phase: 'saving'; finishedCount: number; totalCount: number }
  | ({ phase: 'finished' } & SaveSummary);

/** The parameters of `before` whose value differs in `after`. */
export function listChanges(
  before: readonly Parameter[],
  after: readonly { code: string; value: number }[],
): ParameterChange[] {
  const afterByCode = indexByCode(after);
  return before.flatMap((parameter) => {
    const newValue = afterByCode.get(parameter.code)?.value ?? parameter.value;
    return isSameValue(parameter, parameter.value, newValue) ? [] : [{ parameter, newValue }];
  });
}

/** The differences between two reads of the drive that no result of the write accounts for. */
export function listSideEffects(
  before: readonly Parameter[],
  after: readonly Parameter[],
  results: readonly WriteResult[],
): ParameterChange[] {
  const resultsByCode = new Map(results.map((result) => [result.parameter.code, result]));
  const expected = before.flatMap((parameter) => {
    const result = resultsByCode.get(parameter.code);
    if (result?.outcome === 'unconfirmed') return [];
    return result && 'readBackValue' in result
      ? [{ ...parameter, value: result.readBackValue }]
      : [parameter];
  });
  return listChanges(expected, after);
}
