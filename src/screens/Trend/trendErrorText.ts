import { hasErrorCode } from '../../utils/appError';
import { describeError } from '../../utils/errorText';

/** `describeError`, with the causes that are particular to a trend on the phone. */
export function describeTrendError(error: unknown): string {
  if (hasErrorCode(error, 'NOT_CONNECTED', 'NO_OFFLINE_COPY')) {
    return 'This trend is not on the phone. Connect to the crane to download it.';
  }
  if (!hasErrorCode(error, 'INVALID_FILE')) return describeError(error);
  return hasErrorCode(error.details.cause, 'TREND_OVERWRITTEN')
    ? 'The copy on this phone is damaged, and the module has overwritten this trend.'
    : 'The copy on this phone is damaged. Connect to the crane to download it again.';
}

/** False when only a connection can help, or nothing can. A new connection retries by itself. */
export function canRetryDownload(error: unknown): boolean {
  return !hasErrorCode(
    error,
    'NOT_CONNECTED',
    'NO_OFFLINE_COPY',
    'INVALID_FILE',
    'TREND_OVERWRITTEN',
  );
}
