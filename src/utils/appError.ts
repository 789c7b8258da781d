/** The codes with which the module refuses a request. */
export const refusalCodes = [
  'INVALID_ACCESS_CODE',
  'SERIAL_MISMATCH',
  'LOCKED_OUT',
  'INVALID_TOKEN',
  'FORBIDDEN',
  'NOT_FOUND',
  'INVALID_REQUEST',
  'OUT_OF_RANGE',
  'READ_ONLY',
  'DRIVE_RUNNING',
  'VALUE_CHANGED',
  'PARAMETER_CONFLICT',
  'NO_ACTIVE_FAULT',
  'FAULT_CHANGED',
  'DISPLAY_CHANGED',
  'RUN_COMMAND_ACTIVE',
  'REVISION_CONFLICT',
  'STORAGE_FULL',
  'DUPLICATE_NAME',
  'FACTORY_ACCESS_CODE',
] as const;

export type RefusalCode = (typeof refusalCodes)[number];

export type ErrorCode =
  | RefusalCode
  // The request was not sent.
  | 'NOT_CONNECTED'
  | 'READINGS_STALE'
  // The request may have reached the module.
  | 'TIMEOUT'
  | 'CONNECTION_FAILED'
  | 'MALFORMED_RESPONSE'
  | 'CANCELLED'
  // The phone.
  | 'PHONE_STORAGE_FAILED'
  | 'NEWER_RECORD'
  | 'NO_OFFLINE_COPY'
  | 'SHARE_FAILED'
  | 'INVALID_FILE'
  // Downloads.
  | 'CATALOG_UNREACHABLE'
  | 'DOWNLOAD_REFUSED'
  | 'DOWNLOAD_CORRUPT'
  | 'TREND_TRUNCATED'
  | 'TREND_OVERWRITTEN';

interface ErrorDetails {
  cause?: unknown;
  /** With `LOCKED_OUT`. */
  retryAfterS?: number;
  /** With `SERIAL_MISMATCH`: the crane that answered. */
  otherCrane?: { name: string; serial: string };
  /** With `INVALID_FILE`: the line and the cause, in the user's words. */
  fileProblem?: string;
}

/** The one error class of the services. `message` is for developers; users get `describeError`. */
export class AppError extends Error {
  override name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
  }
}

export function hasErrorCode(error: unknown, ...codes: readonly ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

/** The module answered, and changed nothing. */
export function isRefusal(error: unknown): error is AppError & { code: RefusalCode } {
  return hasErrorCode(error, ...refusalCodes);
}

/** The request may have been applied: only reading back can tell. */
export function isUnconfirmed(error: unknown): boolean {
  return hasErrorCode(error, 'TIMEOUT', 'CONNECTION_FAILED', 'MALFORMED_RESPONSE', 'CANCELLED');
}
