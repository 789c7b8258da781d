import { rejectOnAbort, subscribeToAbort } from '../../utils/abort';
import { AppError } from '../../utils/appError';
import type { Manual } from '../../utils/manuals';
import type { DeviceAdapters } from '../deviceAdapters';

export const inactivityTimeoutMs = 30_000;

// The download has no error code for a full disk. Android and iOS both name it in the message.
const fullDiskPattern = /ENOSPC|\bspace\b/i;

export interface TransferOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

function convertTransferError(url: string, cause: unknown): AppError {
  const isDiskFull = cause instanceof Error && fullDiskPattern.test(cause.message);
  const code = isDiskFull ? 'PHONE_STORAGE_FAILED' : 'CATALOG_UNREACHABLE';
  return new AppError(code, `GET ${url} failed`, { cause });
}

/** Saves the manual's file at `path`, unverified. A failure can leave a partial file there. */
export async function transferManual(
  { files, clock, config }: DeviceAdapters,
  manual: Manual,
  path: string,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const url = `${config.catalogOrigin}/manuals/${manual.id}/file`;
  const controller = new AbortController();
  let abortReason: AppError | undefined;
  let isSettled = false;

  function abortTransfer(code: AppError['code'], reason: string) {
    abortReason ??= new AppError(code, `GET ${url}: ${reason}`);
    controller.abort();
  }

  function startInactivityTimer() {
    const reason = `no data for ${inactivityTimeoutMs} ms`;
    const handleTimeout = () => abortTransfer('CATALOG_UNREACHABLE', reason);
    return clock.setTimeout(handleTimeout, inactivityTimeoutMs);
  }

  let cancelTimer = startInactivityTimer();
  const download = files.download(url, path, (receivedBytes) => {
    if (isSettled) return;
    if (receivedBytes > manual.sizeBytes) {
      return abortTransfer('DOWNLOAD_CORRUPT', `more than ${manual.sizeBytes} bytes`);
    }
    cancelTimer();
    cancelTimer = startInactivityTimer();
    onProgress(receivedBytes);
  });
  subscribeToAbort(controller.signal, () => download.cancel());
  const unsubscribe = subscribeToAbort(signal, () => abortTransfer('CANCELLED', 'cancelled'));

  const { statusCode } = await rejectOnAbort(download.result, controller.signal)
    .catch((cause: unknown) => {
      throw abortReason ?? convertTransferError(url, cause);
    })
    .finally(() => {
      isSettled = true;
      cancelTimer();
      unsubscribe();
    });
  if (statusCode !== 200) throw new AppError('DOWNLOAD_REFUSED', `GET ${url}: HTTP ${statusCode}`);
}
