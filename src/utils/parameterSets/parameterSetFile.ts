import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import BigNumber from 'bignumber.js';
import * as v from 'valibot';

import { AppError } from '../appError';
import { unescapeCsvText, writeCsv } from '../csv';
import { readCsvRows, type CsvRow } from '../csvRows';
import type { ParameterSet, SetValue } from './parameterSet';
import { timestampSchema } from '../schemas';

export const maxSetFileSizeBytes = 2_000_000;
const maxRowCount = 20_000;
/** Allows an empty line after every row, and the lines above the table. */
const maxLineCount = 2 * maxRowCount + 100;
const maxDecimalCount = 20;

const formatName = 'Hoistline parameter set';
const formatNumber = 1;

const labels = {
  format: 'Format',
  name: 'Name',
  driveModel: 'Drive model',
  firmware: 'Firmware',
  sourceSerial: 'Module serial',
  createdAt: 'Created',
  valueCount: 'Parameter count',
};

/** The first bytes of a ZIP archive (xlsx, ods, numbers) and of a compound file (xls). */
const workbookSignatures = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const decimalSeparatorsByDelimiter: Record<string, string> = { ',': '.', ';': ',' };

const formatPattern = /^hoistlineparameterset(\d{1,9})$/;
const codePattern = /^([A-Z]{1,3}\d{1,3})[-.](\d{1,4})$/;
const embeddedCodePattern = /[A-Z]\d{1,3}[-.]\d/i;
const numberPattern = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)$/;
const groupedNumberPattern = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

export type ParameterSetFile = Pick<
  ParameterSet,
  'driveModel' | 'firmware' | 'sourceSerial' | 'values'
> & { name: string | null; createdAt: string | null };

type Table = NonNullable<ReturnType<typeof findTable>>;
type ValueRow = { lineNumber: number; code: string; valueText: string };

function createFileError(cause: string, lineNumber?: number): AppError {
  const fileProblem = lineNumber ? `Line ${lineNumber}: ${cause}` : cause;
  return new AppError('INVALID_FILE', fileProblem, { fileProblem });
}

export const createFileSizeError = () =>
  createFileError('The file is larger than 2 MB, which no parameter set is.');

const createRowCountError = () =>
  createFileError(`The file has more than ${maxRowCount} rows, which no parameter set has.`);

const quoteCell = (cell: string) => `“${cell.length > 24 ? `${cell.slice(0, 24)}…` : cell}”`;
const normalizeLabel = (cell: string) => cell.toLowerCase().replace(/[\s:_]/g, '');

/** Without spaces or a spreadsheet's text marker, and with every kind of dash as a hyphen. */
const normalizeToken = (cell: string) =>
  cell
    .replace(/^'/, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s?([-+])\s?/g, '$1');

function findTable(rows: CsvRow[], delimiter: string) {
  for (const [rowIndex, header] of rows.entries()) {
    const columns = header.cells.map(normalizeLabel);
    const [codeIndex, valueIndex] = [columns.indexOf('code'), columns.indexOf('value')];
    if (codeIndex < 0 || valueIndex < 0) continue;
    const [preamble, body] = [rows.slice(0, rowIndex), rows.slice(rowIndex + 1)];
    return { delimiter, preamble, header, columns, codeIndex, valueIndex, body };
  }
  return null;
}

/** The cell beside `label` above the table. Reordering the columns moves these cells too. */
function readField(preamble: CsvRow[], label: string) {
  const knownLabels = Object.values(labels).map(normalizeLabel);
  const fields = preamble.flatMap(({ cells, lineNumber }) => {
    const filledCells = cells.filter(Boolean);
    const index = filledCells.findIndex((cell) => knownLabels.includes(normalizeLabel(cell)));
    const text = filledCells[index + 1] ?? filledCells[index - 1];
    const isMatch = normalizeLabel(filledCells[index] ?? '') === normalizeLabel(label);
    return isMatch && text ? [{ text: unescapeCsvText(text), lineNumber }] : [];
  });
  const conflict = fields.find(({ text }) => text !== fields[0]?.text);
  if (conflict) throw createFileError(`“${label}” has two different values.`, conflict.lineNumber);
  return fields[0];
}

function decodeText(bytes: Uint8Array): string {
  if (bytes.length > maxSetFileSizeBytes) throw createFileSizeError();
  if (workbookSignatures.some((prefix) => prefix.every((byte, index) => bytes[index] === byte))) {
    throw createFileError('This is a workbook. Save it as CSV and import that file.');
  }
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  if (text.split('\n', maxLineCount + 1).length > maxLineCount) throw createRowCountError();
  if (text.trim() === '') throw createFileError('The file is empty.');
  return text;
}

function readTable(text: string): Table {
  const delimiters = new Set([/^"?sep=(.)/i.exec(text)?.[1] ?? ',', ',', ';', '\t']);
  for (const delimiter of delimiters) {
    const rows = readCsvRows(text, delimiter);
    const table = findTable(rows, delimiter);
    // A newer format may have other columns.
    checkFormat(table?.preamble ?? rows);
    if (table) return table;
  }
  throw createFileError('This is not a parameter set file: it has no Code and Value columns.');
}

function checkFormat(preamble: CsvRow[]): void {
  const format = readField(preamble, labels.format);
  if (!format) return;
  const match = formatPattern.exec(normalizeLabel(format.text));
  if (!match) throw createFileError(`This is not a ${formatName} file.`, format.lineNumber);
  if (Number(match[1]) > formatNumber) {
    const cause = `The file has the newer format ${match[1]}. Update Hoistline to read it.`;
    throw createFileError(cause, format.lineNumber);
  }
}

function checkStructure({ preamble, header, columns, body }: Table): void {
  if (body.length > maxRowCount) throw createRowCountError();
  if (columns.filter((column) => column === 'code' || column === 'value').length > 2) {
    throw createFileError('There is more than one Code or Value column.', header.lineNumber);
  }
  const invalidRow = [...preamble, header, ...body].find((row) => row.hasInvalidQuotes);
  if (invalidRow) throw createFileError('A quotation mark is not closed.', invalidRow.lineNumber);
}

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

function readValues(table: Table): SetValue[] {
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

function checkValueCount(table: Table, valueCount: number): void {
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
function checkLastValue(text: string, { body, valueIndex }: Table): void {
  const [previousRow, lastRow] = [body.at(-2), body.at(-1)];
  const endsInValue = lastRow?.cells.length === valueIndex + 1 && /[\d.,]$/.test(text);
  if (endsInValue && (previousRow?.cells.length ?? 0) > lastRow.cells.length) {
    throw createFileError('The file ends in the middle of a row.', lastRow.lineNumber);
  }
}

/** Throws `INVALID_FILE`, whose `fileProblem` names the line and the cause. */
export function parseParameterSetFile(bytes: Uint8Array): ParameterSetFile {
  const text = decodeText(bytes);
  const table = readTable(text);
  checkStructure(table);
  const readText = (label: string) => readField(table.preamble, label)?.text ?? null;
  const driveModel = readText(labels.driveModel);
  if (!driveModel) {
    const cause = `The drive model is missing. Add a “${labels.driveModel}” row above this line.`;
    throw createFileError(cause, table.header.lineNumber);
  }
  const values = readValues(table);
  checkValueCount(table, values.length);
  checkLastValue(text, table);
  const createdAt = readText(labels.createdAt);
  return {
    name: readText(labels.name),
    driveModel,
    // A spreadsheet treats a version such as 4.12 as a number, and may save it as 4,12.
    firmware: readText(labels.firmware)?.replace(/^(\d+),(\d+)$/, '$1.$2') ?? null,
    sourceSerial: readText(labels.sourceSerial),
    createdAt: v.is(timestampSchema, createdAt) ? createdAt : null,
    values,
  };
}

/** `definitions` fill the Name and Unit columns, which are for people. */
export function writeParameterSetFile(
  set: ParameterSet,
  definitions: readonly { code: string; name: string; unit: string; decimals: number }[],
): string {
  const definitionsByCode = new Map(definitions.map((definition) => [definition.code, definition]));
  const valueRows = set.values.map(({ code, value }) => {
    const { name = '', unit = '', decimals = 0 } = definitionsByCode.get(code) ?? {};
    const ownDecimals = Math.min(new BigNumber(value).decimalPlaces() ?? 0, maxDecimalCount);
    return [code, name, { value, decimals: Math.max(decimals, ownDecimals) }, unit];
  });
  return writeCsv([
    [labels.format, `${formatName} ${formatNumber}`],
    [labels.name, set.name],
    [labels.driveModel, set.driveModel],
    [labels.firmware, set.firmware],
    [labels.sourceSerial, set.sourceSerial],
    [labels.createdAt, set.createdAt.replace(/\.\d+/, '')],
    [labels.valueCount, set.values.length],
    [],
    ['Code', 'Name', 'Value', 'Unit'],
    ...valueRows,
  ]);
}
