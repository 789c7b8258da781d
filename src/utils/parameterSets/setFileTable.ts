import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { unescapeCsvText } from '../csv';
import { readCsvRows, type CsvRow } from '../csvRows';
import { createFileError, formatName, formatVersion, labels } from './setFileFormat';

export const maxSetFileSizeBytes = 2_000_000;
const maxRowCount = 20_000;
/** Allows an empty line after every row, and the lines above the table. */
const maxLineCount = 2 * maxRowCount + 100;

/** The first bytes of a ZIP archive (xlsx, ods, numbers) and of a compound file (xls). */
const workbookSignatures = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const formatPattern = /^hoistlineparameterset(\d{1,9})$/;

export type Table = NonNullable<ReturnType<typeof findTable>>;

export const createFileSizeError = () =>
  createFileError('The file is larger than 2 MB, which no parameter set is.');

const createRowCountError = () =>
  createFileError(`The file has more than ${maxRowCount} rows, which no parameter set has.`);

const normalizeLabel = (cell: string) => cell.toLowerCase().replace(/[\s:_]/g, '');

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
export function readField(preamble: CsvRow[], label: string) {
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

export function decodeText(bytes: Uint8Array): string {
  if (bytes.length > maxSetFileSizeBytes) throw createFileSizeError();
  if (workbookSignatures.some((prefix) => prefix.every((byte, index) => bytes[index] === byte))) {
    throw createFileError('This is a workbook. Save it as CSV and import that file.');
  }
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  if (text.split('\n', maxLineCount + 1).length > maxLineCount) throw createRowCountError();
  if (text.trim() === '') throw createFileError('The file is empty.');
  return text;
}

export function readTable(text: string): Table {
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
  if (Number(match[1]) > formatVersion) {
    const cause = `The file has the newer format ${match[1]}. Update Hoistline to read it.`;
    throw createFileError(cause, format.lineNumber);
  }
}

export function checkStructure({ preamble, header, columns, body }: Table): void {
  if (body.length > maxRowCount) throw createRowCountError();
  if (columns.filter((column) => column === 'code' || column === 'value').length > 2) {
    throw createFileError('There is more than one Code or Value column.', header.lineNumber);
  }
  const invalidRow = [...preamble, header, ...body].find((row) => row.hasInvalidQuotes);
  if (invalidRow) throw createFileError('A quotation mark is not closed.', invalidRow.lineNumber);
}
