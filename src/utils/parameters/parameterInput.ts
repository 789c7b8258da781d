import { errorTexts } from '../errorText';
import { formatPlainNumber } from '../format/numberFormat';
import { findValueProblem, formatRange, isSameValue, type Parameter } from './parameter';
import type { ParameterChange, WriteResult } from './parameterChange';

// Many keyboards offer only a comma, and some a typographic minus.
const numberPattern = /^([+\-−]?)(\d*)(?:[.,](\d*))?$/;

export type ParsedInput = { value: number; error?: never } | { value?: never; error: string };

/** Reads a typed value. Nothing is rounded or dropped: the result is what was typed, or an error. */
export function parseParameterInput(parameter: Parameter, text: string): ParsedInput {
  const rangeError = { error: `Enter ${formatRange(parameter)}` };
  const stepText = formatParameterInput(parameter, parameter.step);
  const stepError = { error: `${rangeError.error}, in steps of ${stepText}` };
  const [, sign = '', integer = '', fraction = ''] = numberPattern.exec(text.trim()) ?? [];
  if (integer === '' && fraction === '') return rangeError;

  const magnitude = Number(`${integer}.${fraction}`);
  const isNegative = sign !== '' && sign !== '+' && magnitude !== 0;
  const value = isNegative ? -magnitude : magnitude;
  const problem = findValueProblem(parameter, value);
  if (problem === 'outOfRange' || problem === 'unknownOption') return rangeError;
  return problem || fraction.length > parameter.decimals ? stepError : { value };
}

export function formatParameterInput({ decimals }: Parameter, value: number): string {
  return formatPlainNumber(value, decimals);
}

export interface Draft {
  text: string;
  /** The drive's value when `text` was typed. */
  seenValue: number;
}

/** By code. A field without a draft shows the drive's value. */
export type Drafts = Readonly<Record<string, Draft>>;

export type FieldState = { parameter: Parameter; text: string } & (
  | { status: 'unchanged' }
  | { status: 'changed'; newValue: number }
  | { status: 'invalid' | 'blockedByRun'; error: string }
);

export function getFieldState(
  parameter: Parameter,
  draft: Draft | undefined,
  isRunning: boolean,
): FieldState {
  const driveText = formatParameterInput(parameter, parameter.value);
  if (!draft) return { parameter, text: driveText, status: 'unchanged' };

  const { text, seenValue } = draft;
  const { value, error } = parseParameterInput(parameter, text);
  if (error !== undefined) return { parameter, text, status: 'invalid', error };
  if (isSameValue(parameter, value, parameter.value)) {
    return { parameter, text, status: 'unchanged' };
  }
  // An edit that was typed back must not undo a change that someone else has made since.
  if (isSameValue(parameter, value, seenValue)) return getFieldState(parameter, undefined, false);
  if (isRunning && !parameter.writableWhileRunning) {
    return { parameter, text, status: 'blockedByRun', error: errorTexts.DRIVE_RUNNING };
  }
  return { parameter, text, status: 'changed', newValue: value };
}

export function listFieldChanges(fields: readonly FieldState[]): ParameterChange[] {
  return fields.flatMap((field) =>
    field.status === 'changed' ? [{ parameter: field.parameter, newValue: field.newValue }] : [],
  );
}

/** Keeps what was typed for each value that the drive may not have taken. */
export function keepUnsavedDrafts(drafts: Drafts, results: readonly WriteResult[]): Drafts {
  const unsavedCodes = results
    .filter((result) => 'cause' in result)
    .map(({ parameter }) => parameter.code);
  return Object.fromEntries(Object.entries(drafts).filter(([code]) => unsavedCodes.includes(code)));
}
