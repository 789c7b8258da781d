import type { CsvRow } from '../csvRows';
import type { SetValue } from './parameterSet';
import { createFileError, labels, quoteCell } from './setFileFormat';
import { readField, type Table } from './setFileTable';

const decimalSeparatorsByDelimiter: Record<string, string> = { ',': '.', ';': ',' };

const codePattern = /^([A-Z]{1,3}\d{1,3})[-.](\d{1,4})$/;
const embeddedCodePattern = /[A-Z]\d{1,3}[-.]\d/i;
const numberPattern = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)$/;
const groupedNumberPattern = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

type ValueRow = { lineNumber: number; code: string; valueText: string };

/** Without spaces or a spreadsheet's text marker, and with every kind of dash as a hyphen. */
const normalizeToken = (cell: string) =>
  cell
    .replace(/^'/, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s?([-+])\s?/g, '$1');

/** Empty for a note between the rows, or a repeated header. */
function readValueRow(table: Table, { cells, lineNumber }: CsvRow): ValueRow[] {
  const { delimiter, columns, codeIndex, valueIndex } = table;
  const codeText = cells[codeIndex] ?? '';
  const valueText = normalizeToken(cells[valueIndex] ?? '');
  const nextCell = cells[valueIndex + 1] ?? '';
  const isNote = !/\d/.test(valueText) && !cells.some((cell) => embeddedCodePattern.test(cell));
  if (isNote) return [];

  if (delimiter === ',' && /^[+-]?\d+$/.test(valueText) && /^\d+$/.test(nextCell)) {
    const cause = `${quoteCell(`${valueText},${nextCell}`)} has a decimal comma in a comma-separated file. Use a decimal point.`;
    throw createFileError(cause, lineNumber);
  }
  if (cells.length > columns.length && numberPattern.test(nextCell)) {
    throw createFileError('The row has more cells than the table has columns.', lineNumber);
  }
  const codeMatch = codePattern.exec(normalizeToken(codeText).toUpperCase());
  if (!codeMatch) {
    const cause = codeText
      ? `${quoteCell(codeText)} is not a parameter code.`
      : 'The code is empty.';
    throw createFileError(cause, lineNumber);
  }
  const code = `${codeMatch[1]}-${codeMatch[2]}`;
  if (valueText === '') throw createFileError(`The value of ${code} is empty.`, lineNumber);
  if (!numberPattern.test(valueText)) {
    // A spreadsheet's scientific format drops digits: 1024 is saved as 1.02E+03.
    const advice = /\de[+-]?\d/i.test(valueText) ? ' Write it without an exponent.' : '';
    const cause = `The value ${quoteCell(valueText)} of ${code} is not a number.${advice}`;
    throw createFileError(cause, lineNumber);
  }
  return [{ lineNumber, code, valueText }];
}

/** Undefined when neither the delimiter nor the unambiguous values determine it. */
function getDecimalSeparator(delimiter: string, rows: ValueRow[]): string | undefined {
  const separators = new Set(
    rows
      .filter(({ valueText }) => !groupedNumberPattern.test(valueText))
      .flatMap(({ valueText }) => valueText.match(/[.,]/g) ?? []),
  );
  const usedSeparator = separators.size === 1 ? [...separators][0] : undefined;
  return decimalSeparatorsByDelimiter[delimiter] ?? usedSeparator;
}

export function readValues(table: Table): SetValue[] {
  const rows = table.body.flatMap((row) => readValueRow(table, row));
  const decimalSeparator = getDecimalSeparator(table.delimiter, rows);
  const entriesByCode = new Map<string, { value: number; lineNumber: number }>();
  for (const { lineNumber, code, valueText } of rows) {
    if (groupedNumberPattern.test(valueText) && valueText.at(-4) !== decimalSeparator) {
      const cause = `The value ${quoteCell(valueText)} of ${code} could be grouped thousands. Remove the separator, or add a zero to the decimals.`;
      throw createFileError(cause, lineNumber);
    }
    // Adding 0 turns -0 into 0.
    const value = Number(valueText.replace(',', '.')) + 0;
    const earlier = entriesByCode.get(code) ?? { value, lineNumber };
    if (earlier.value !== value) {
      const cause = `${code} has two values: ${value} here and ${earlier.value} on line ${earlier.lineNumber}.`;
      throw createFileError(cause, lineNumber);
    }
    entriesByCode.set(code, earlier);
  }
  return [...entriesByCode].map(([code, { value }]) => ({ code, value }));
}

export function checkValueCount(table: Table, valueCount: number): void {
  const field = readField(table.preamble, labels.valueCount);
  if (
    field &&
    Number(field.text.replace(/[\s.,'](?=\d{3}$)/, '').replace(',', '.')) !== valueCount
  ) {
    const cause = `The parameter count is ${quoteCell(field.text)}, but the file has ${valueCount}. It may be incomplete. If you added or removed rows, correct the count.`;
    throw createFileError(cause, field.lineNumber);
  }
  if (valueCount === 0) throw createFileError('The table has no values.', table.header.lineNumber);
}

/** A file that is cut inside its last value still has the right count, and a wrong number. */
export function checkLastValue(text: string, { body, valueIndex }: Table): void {
  const [previousRow, lastRow] = [body.at(-2), body.at(-1)];
  const endsInValue = lastRow?.cells.length === valueIndex + 1 && /[\d.,]$/.test(text);
  if (endsInValue && (previousRow?.cells.length ?? 0) > lastRow.cells.length) {
    throw createFileError('The file ends in the middle of a row.', lastRow.lineNumber);
  }
}
