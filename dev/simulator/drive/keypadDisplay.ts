import type { Schemas } from '../contract';

type Parameter = Schemas['Parameter'];
export type Display = Pick<Schemas['KeypadState'], 'lines' | 'cursor'>;

const lineLength = 16;
/** A code and one space precede the digits. */
const valueColumn = 7;

export function createDisplay(top: string, bottom: string, cursorColumn?: number): Display {
  return {
    lines: [top, bottom].map((line) => line.padEnd(lineLength).slice(0, lineLength)),
    cursor: cursorColumn === undefined ? null : { row: 1, column: cursorColumn },
  };
}

/** A unit that does not fit is left out, never cut to another unit. */
function appendUnit(text: string, unit: string): string {
  const candidates = [`${text} ${unit}`, `${text}${unit}`];
  return candidates.find((candidate) => candidate.length <= lineLength) ?? text;
}

export function renderSignal(signal: Schemas['SignalDefinition'], value: number): Display {
  const text = signal.bitLabels
    ? value.toString(2).padStart(signal.bitLabels.length, '0')
    : appendUnit(value.toFixed(signal.decimals), signal.unit);
  return createDisplay(signal.name, text);
}

export function renderParameter({ code, name, value, decimals, unit }: Parameter): Display {
  return createDisplay(name, appendUnit(`${code} ${value.toFixed(decimals)}`, unit));
}

export function countDigits({ max, decimals, options }: Parameter): number {
  return options ? 1 : max.toFixed(decimals).replace('.', '').length;
}

/** `digitIndex` counts from the last digit. */
export function renderEditor(parameter: Parameter, value: number, digitIndex: number): Display {
  const { code, name, min, max, decimals, unit, options } = parameter;
  const digits = Math.abs(value).toFixed(decimals).padStart(max.toFixed(decimals).length, '0');
  const sign = value < 0 ? '-' : '+';
  const text = min < 0 ? sign + digits : digits;
  const pointWidth = decimals > 0 && digitIndex >= decimals ? 1 : 0;
  const cursorColumn = valueColumn + text.length - 1 - digitIndex - pointWidth;
  const title = options?.find((option) => option.value === value)?.label ?? name;
  return createDisplay(title, appendUnit(`${code} ${text}`, unit), cursorColumn);
}
