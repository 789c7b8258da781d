import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { FileDownload, FilesAdapter } from '../deviceAdapters';
import { convertPathToFileUri, getParentPath } from './nativeCalls';

export type FileSystemLibrary = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'downloadFile'
  | 'exists'
  | 'hash'
  | 'mkdir'
  | 'moveFile'
  | 'readDir'
  | 'readFile'
  | 'stat'
  | 'stopDownload'
  | 'unlink'
  | 'writeFile'
>;

const downloadTimeoutMs = 30_000;
// Without an interval, Android sends an event for every 8 kB.
const progressIntervalMs = 200;

export function createFilesAdapter(library: FileSystemLibrary): FilesAdapter {
  const resolvePath = (path: string) => `${library.DocumentDirectoryPath}/data/${path}`;
  const exists = (path: string) => library.exists(resolvePath(path));

  function createParentDirectory(path: string): Promise<void> {
    return library.mkdir(getParentPath(resolvePath(path)), { NSURLIsExcludedFromBackupKey: true });
  }

  async function writeFile(path: string, content: string, encoding: 'utf8' | 'base64') {
    await createParentDirectory(path);
    await library.writeFile(resolvePath(path), content, encoding);
  }

  async function removePath(path: string) {
    if (await exists(path)) await library.unlink(resolvePath(path));
  }

  function startDownload(
    url: string,
    path: string,
    onProgress: (receivedBytes: number) => void,
  ): FileDownload {
    const cancellation = new AbortController();

    const result = new Promise<{ statusCode: number }>((resolve, reject) => {
      cancellation.signal.addEventListener('abort', () =>
        reject(new Error(`Download of ${url} was cancelled`)),
      );

      async function runJob() {
        await createParentDirectory(path);
        if (cancellation.signal.aborted) return;
        const job = library.downloadFile({
          fromUrl: url,
          toFile: resolvePath(path),
          cacheable: false,
          connectionTimeout: downloadTimeoutMs,
          readTimeout: downloadTimeoutMs,
          progressInterval: progressIntervalMs,
          progress: ({ bytesWritten }) => onProgress(bytesWritten),
          // After a resumable interruption iOS calls this and never settles the promise.
          resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
        });
        cancellation.signal.addEventListener('abort', () => library.stopDownload(job.jobId));
        try {
          resolve({ statusCode: (await job.promise).statusCode });
        } finally {
          // Android stops only at its first read, and creates the file before that.
          if (cancellation.signal.aborted) await removePath(path);
        }
      }
      runJob().catch(reject);
    });

    return { result, cancel: () => cancellation.abort() };
  }

  return {
    exists,
    async listFiles(directoryPath) {
      if (!(await exists(directoryPath))) return [];
      const entries = await library.readDir(resolvePath(directoryPath));
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    getSizeBytes: async (path) => (await library.stat(resolvePath(path))).size,
    calculateSha256: (path) => library.hash(resolvePath(path), 'sha256'),
    readText: (path) => library.readFile(resolvePath(path), 'utf8'),
    readBytes: async (path) => fromBase64(await library.readFile(resolvePath(path), 'base64')),
    writeText: (path, text) => writeFile(path, text, 'utf8'),
    writeBytes: (path, bytes) => writeFile(path, toBase64(bytes), 'base64'),
    async move(sourcePath, destinationPath) {
      await createParentDirectory(destinationPath);
      await library.moveFile(resolvePath(sourcePath), resolvePath(destinationPath));
    },
    remove: removePath,
    download: startDownload,
    getUri: (path) => convertPathToFileUri(resolvePath(path)),
  };
}
