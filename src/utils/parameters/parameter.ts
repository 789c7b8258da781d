import BigNumber from 'bignumber.js';
import * as v from 'valibot';

import { formatPlainNumber } from '../format/numberFormat';
import { countSchema, finiteNumberSchema, positiveSchema } from '../schemas';

/** In steps. Absorbs floating-point error only. */
const stepTolerance = 1e-6;
const maxDecimals = 10;

export const parameterSchema = v.object({
  code: v.pipe(v.string(), v.nonEmpty()),
  name: v.string(),
  description: v.string(),
  group: v.string(),
  value: finiteNumberSchema,
  unit: v.string(),
  min: finiteNumberSchema,
  max: finiteNumberSchema,
  default: finiteNumberSchema,
  step: positiveSchema,
  decimals: v.pipe(countSchema, v.maxValue(maxDecimals)),
  options: v.nullable(v.array(v.object({ value: finiteNumberSchema, label: v.string() }))),
  quickSettingGroup: v.nullable(v.string()),
  writableWhileRunning: v.boolean(),
  isSafetyRelevant: v.boolean(),
  isReadOnly: v.boolean(),
});

export type Parameter = v.InferOutput<typeof parameterSchema>;
export type ValueFormat = Pick<Parameter, 'unit' | 'decimals' | 'options'>;
export type ValueProblem = 'outOfRange' | 'offStep' | 'unknownOption';

export function isSameValue({ step }: Pick<Parameter, 'step'>, first: number, second: number) {
  return Math.abs(first - second) < step / 2;
}

export function isChangedFromDefault(parameter: Parameter): boolean {
  return !isSameValue(parameter, parameter.value, parameter.default);
}

export function areAllAtDefault(parameters: readonly Parameter[]): boolean {
  return !parameters.some(isChangedFromDefault);
}

/** Removes floating-point error from a valid value. */
export function roundValue({ decimals }: Pick<Parameter, 'decimals'>, value: number): number {
  return Number(formatPlainNumber(value, decimals));
}

function findOption(format: ValueFormat, value: number) {
  const roundedValue = roundValue(format, value);
  return format.options?.find((option) => roundValue(format, option.value) === roundedValue);
}

/** Null for a value that the parameter can hold. */
export function findValueProblem(parameter: Parameter, value: number): ValueProblem | null {
  const { min, max, step, options } = parameter;
  if (!Number.isFinite(value)) return 'outOfRange';
  const roundedValue = roundValue(parameter, value);
  const hasExcessDecimals = Math.abs(value - roundedValue) > step * stepTolerance;
  if (options) return !hasExcessDecimals && findOption(parameter, value) ? null : 'unknownOption';
  if (roundedValue < min || roundedValue > max) return 'outOfRange';
  const isOnStep = new BigNumber(roundedValue).minus(min).modulo(step).isZero();
  return isOnStep && !hasExcessDecimals ? null : 'offStep';
}

/** Digits are never grouped: in a field of this app, a comma is a decimal separator. */
function formatFigure({ decimals }: ValueFormat, value: number): string {
  // A value with more decimals than the parameter, as a file can hold, is shown as it is.
  const ownDecimals = new BigNumber(value.toFixed(maxDecimals)).decimalPlaces() ?? 0;
  return formatPlainNumber(value, Math.max(decimals, ownDecimals));
}

function appendUnit({ unit }: ValueFormat, text: string): string {
  return unit ? `${text} ${unit}` : text;
}

/** "5.0 s", or the label of an option. */
export function formatParameterValue(format: ValueFormat, value: number): string {
  const option = format.options?.find((candidate) => candidate.value === value);
  return option?.label ?? appendUnit(format, formatFigure(format, value));
}

/** "0.0 to 25.5 s". */
export function formatRange(parameter: Parameter): string {
  const { min, max } = parameter;
  return appendUnit(
    parameter,
    `${formatFigure(parameter, min)} to ${formatFigure(parameter, max)}`,
  );
}

/** "0.1 s". */
export function formatStep(parameter: Parameter): string {
  return appendUnit(parameter, formatFigure(parameter, parameter.step));
}

export function indexByCode<Item extends { code: string }>(items: readonly Item[]) {
  return new Map(items.map((item) => [item.code, item]));
}
