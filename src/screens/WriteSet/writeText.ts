import type { SetWriteReport } from '../../services/module/setWrite';
import { hasErrorCode, type ErrorCode } from '../../utils/appError';
import { describeError, errorTexts } from '../../utils/errorText';

export const stopHoistText = 'Stop the hoist to write a set.';

type ReportOutcome = 'unfinished' | 'notAllVerified' | 'sideEffects' | 'written';

export function getReportOutcome({
  isFinished,
  results,
  sideEffects,
}: SetWriteReport): ReportOutcome {
  if (!isFinished) return 'unfinished';
  if (results.some(({ outcome }) => outcome !== 'verified')) return 'notAllVerified';
  return sideEffects?.length === 0 ? 'written' : 'sideEffects';
}

/** Why a write ended before its first parameter. */
export function describeRejection(error: unknown): string {
  if (hasErrorCode(error, 'DRIVE_RUNNING')) return stopHoistText;
  if (hasErrorCode(error, 'VALUE_CHANGED')) {
    return 'The drive’s values changed in the meantime. Check the new list of changes.';
  }
  if (hasErrorCode(error, 'REVISION_CONFLICT')) {
    return 'Another phone started or finished a write in the meantime.';
  }
  if (hasErrorCode(error, 'PHONE_STORAGE_FAILED', 'STORAGE_FULL')) {
    return `The backup could not be saved. ${describeError(error)}`;
  }
  return describeError(error);
}

export function describeStopCause(cause: ErrorCode | null): string {
  if (cause === null) return 'The module did not confirm the end of the write.';
  if (cause === 'DRIVE_RUNNING') return 'The hoist started to run, so the write was stopped.';
  if (cause === 'CANCELLED') return 'The write was cancelled.';
  if (cause === 'REVISION_CONFLICT') return 'Another phone took over, so the write was stopped.';
  if (cause === 'INVALID_TOKEN') return 'The crane asked the phone to sign in again.';
  return errorTexts[cause];
}
