import { AppError } from '../appError';

export const formatName = 'Hoistline parameter set';
export const formatVersion = 1;

/** Of the rows above the table. */
export const labels = {
  format: 'Format',
  name: 'Name',
  driveModel: 'Drive model',
  firmware: 'Firmware',
  sourceSerial: 'Module serial',
  createdAt: 'Created',
  valueCount: 'Parameter count',
};

export function createFileError(cause: string, lineNumber?: number): AppError {
  const fileProblem = lineNumber ? `Line ${lineNumber}: ${cause}` : cause;
  return new AppError('INVALID_FILE', fileProblem, { fileProblem });
}

export const quoteCell = (cell: string) => `“${cell.length > 24 ? `${cell.slice(0, 24)}…` : cell}”`;
