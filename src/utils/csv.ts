import Papa from 'papaparse';

import { formatPlainNumber } from './format/numberFormat';

/** A string is always text. Pass a number as a number, or with its fixed decimals. */
export type CsvCell = string | number | { value: number; decimals: number } | null;

const lineEnding = '\r\n';

// Leading apostrophes match too, which makes the escaping reversible for text such as "'=1".
const formulaPattern = /^['\s]*[=+\-@]/;

// A spreadsheet in another locale splits an unquoted cell at these characters.
const otherDelimiterPattern = /[;\t]/;

function escapeCsvText(text: string): string {
  return formulaPattern.test(text) ? `'${text}` : text;
}

/** Restores the text of a cell that `writeCsv` escaped. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && formulaPattern.test(text) ? text.slice(1) : text;
}

function serializeCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return escapeCsvText(cell);
  if (typeof cell === 'number') return String(cell);
  return formatPlainNumber(cell.value, cell.decimals);
}

/** CSV with a byte order mark and CRLF, in which no text runs as a spreadsheet formula. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  const body = Papa.unparse(
    rows.map((row) => row.map(serializeCell)),
    { newline: lineEnding, quotes: (text: string) => otherDelimiterPattern.test(text) },
  );
  return `${Papa.BYTE_ORDER_MARK}${body}${lineEnding}`;
}
