import Papa from 'papaparse';

export interface CsvRow {
  /** From 1: the line of the file on which the row starts. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
  /** A quoted cell is not closed correctly, so it may contain the rows that follow. */
  hasInvalidQuotes: boolean;
}

// Papa Parse keeps the quotes of a cell that has spaces before its opening quote.
const spacedQuotesPattern = /^\s+"([^"]*)"\s*$/;

/** The rows that are not empty. `text` has LF line endings. */
export function readCsvRows(text: string, delimiter: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const invalidRowIndexes = new Set(errors.map(({ row }) => row));
  let nextLineNumber = 1;
  return data
    .map((rawCells, rowIndex) => {
      const lineNumber = nextLineNumber;
      nextLineNumber += rawCells.join('').split('\n').length;
      const cells = rawCells.map((cell) => cell.replace(spacedQuotesPattern, '$1').trim());
      return { lineNumber, cells, hasInvalidQuotes: invalidRowIndexes.has(rowIndex) };
    })
    .filter(({ cells }) => cells.some(Boolean));
}
