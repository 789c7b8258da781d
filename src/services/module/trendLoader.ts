import { throwIfAborted } from '../../utils/abort';
import { AppError, hasErrorCode } from '../../utils/appError';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';
import { parseTrendFile, type Trend } from '../../utils/trends/trendFile';
import type { CoreServices } from '../coreServices';
import { createTrendStore } from '../storage/trendStore';

export interface DownloadProgress {
  receivedBytes: number;
  sizeBytes: number;
}

export interface LoadedTrend {
  trend: Trend;
  /** When the phone stored the file. Null when it could not. */
  copiedAtMs: number | null;
}

interface TrendRequest {
  moduleSerial: string;
  trendId: number;
  signal: AbortSignal;
  /** Called only when the phone has no record of the trend. */
  findLogEntry(): Promise<TrendLogEntry | undefined>;
  onProgress(progress: DownloadProgress): void;
}

async function downloadTrend(services: CoreServices, request: TrendRequest, entry?: TrendLogEntry) {
  const { moduleSerial, trendId, signal, onProgress } = request;
  const connection = services.session.getConnection(moduleSerial);
  if (!entry) throw new AppError('TREND_OVERWRITTEN', `The trend log has no id ${trendId}`);

  const reportProgress = (receivedBytes: number) =>
    onProgress({ receivedBytes, sizeBytes: entry.sizeBytes });
  reportProgress(0);
  const bytes = await connection
    .readBytes(`/trend/${trendId}`, { signal, onProgress: reportProgress })
    .catch((cause: unknown) => {
      if (!hasErrorCode(cause, 'NOT_FOUND')) throw cause;
      throw new AppError('TREND_OVERWRITTEN', `The module has no trend ${trendId}`, { cause });
    });
  const trend = parseTrendFile(entry, bytes);
  throwIfAborted(signal);

  // A full disk must not hide what was just downloaded.
  const copiedAtMs = await createTrendStore(services, moduleSerial)
    .writeTrend(entry, bytes)
    .catch(() => null);
  return { trend, copiedAtMs };
}

/**
 * Reads the phone's copy, or downloads and stores the trend. A corrupt copy is downloaded again;
 * when the module cannot supply it, the error is `INVALID_FILE`, with that failure as its cause.
 */
export async function loadTrend(
  services: CoreServices,
  request: TrendRequest,
): Promise<LoadedTrend> {
  const stored = await createTrendStore(services, request.moduleSerial).readTrend(request.trendId);
  switch (stored.status) {
    case 'valid':
      return { trend: parseTrendFile(stored.entry, stored.bytes), copiedAtMs: stored.copiedAtMs };
    case 'absent':
      return downloadTrend(services, request, await request.findLogEntry());
    case 'corrupt':
      return downloadTrend(services, request, stored.entry).catch((cause: unknown) => {
        if (!hasErrorCode(cause, 'NOT_CONNECTED', 'TREND_OVERWRITTEN')) throw cause;
        throw new AppError('INVALID_FILE', `Trend ${request.trendId} fails its checksum`, {
          cause,
        });
      });
  }
}
