import type { DownloadFileOptionsT, DownloadResultT } from '@dr.pogodin/react-native-fs';
import { createHash } from 'node:crypto';
import { posix } from 'node:path';

import type { PlatformOSType } from 'react-native';

import type { FileSystemLibrary } from '../../src/services/native/files';
import { createNativeError } from './nativeError';

/** A running download, whose server and connection the test plays. */
export interface FakeDownloadJob {
  isStopped: boolean;
  respond(statusCode: number, body: string): void;
  interrupt(): void;
}

/** @dr.pogodin/react-native-fs on one platform, in memory. */
export function createFakeFileSystem(platform: PlatformOSType) {
  const files = new Map<string, Buffer>();
  const directories = new Set(['/app data/documents', '/app data/caches']);
  const backupExcludedDirectories = new Set<string>();
  const downloadJobs: FakeDownloadJob[] = [];

  const exists = (path: string) => files.has(path) || directories.has(path);
  const listPaths = () => [...directories, ...files.keys()];

  function readFile(path: string): Buffer {
    const content = files.get(path);
    if (!content) throw createNativeError('ENOENT');
    return content;
  }

  function writeFile(path: string, content: Buffer): void {
    const isReadAsUri = platform === 'android' && path.includes(':');
    if (isReadAsUri || !directories.has(posix.dirname(path))) throw createNativeError('ENOENT');
    files.set(path, content);
  }

  function createDirectory(path: string): void {
    if (path === '/') return;
    directories.add(path);
    createDirectory(posix.dirname(path));
  }

  function describeEntry(path: string) {
    return {
      path,
      name: posix.basename(path),
      size: files.get(path)?.length ?? 0,
      ctime: new Date(0),
      mtime: new Date(0),
      mode: 0,
      originalFilepath: path,
      isFile: () => files.has(path),
      isDirectory: () => directories.has(path),
    };
  }

  function downloadFile(options: DownloadFileOptionsT) {
    const jobId = downloadJobs.length;
    const promise = new Promise<DownloadResultT>((resolve, reject) => {
      downloadJobs.push({
        isStopped: false,
        respond(statusCode, body) {
          const bytesWritten = statusCode === 200 ? Buffer.byteLength(body) : 0;
          if (statusCode === 200) {
            options.progress?.({ jobId, bytesWritten, contentLength: bytesWritten });
            writeFile(options.toFile, Buffer.from(body));
          }
          resolve({ jobId, statusCode, bytesWritten });
        },
        interrupt() {
          // iOS holds the job for a resume and leaves its promise pending.
          if (platform === 'ios') options.resumable?.({ jobId });
          else reject(createNativeError('EUNSPECIFIED'));
        },
      });
    });
    return { jobId, promise };
  }

  const library: FileSystemLibrary = {
    DocumentDirectoryPath: '/app data/documents',
    CachesDirectoryPath: '/app data/caches',
    downloadFile,
    // Android notices the stop only with the next bytes, so a stalled job stays pending.
    stopDownload(jobId) {
      const job = downloadJobs[jobId];
      if (job) job.isStopped = true;
    },
    exists: async (path) => exists(path),
    hash: async (path, algorithm) => createHash(algorithm).update(readFile(path)).digest('hex'),
    async mkdir(path, options) {
      createDirectory(path);
      if (options?.NSURLIsExcludedFromBackupKey) backupExcludedDirectories.add(path);
    },
    async moveFile(sourcePath, destinationPath) {
      if (platform === 'ios' && exists(destinationPath)) throw createNativeError('EEXIST');
      writeFile(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    async readDir(path) {
      if (!directories.has(path)) throw createNativeError('ENOENT');
      return listPaths()
        .filter((entryPath) => posix.dirname(entryPath) === path)
        .map(describeEntry);
    },
    readFile: async (path, encoding) =>
      readFile(path).toString(encoding === 'base64' ? 'base64' : 'utf8'),
    async stat(path) {
      if (!exists(path)) throw createNativeError('ENOENT');
      return describeEntry(path);
    },
    async unlink(path) {
      if (!exists(path)) throw createNativeError('ENOENT');
      for (const entryPath of listPaths()) {
        if (!`${entryPath}/`.startsWith(`${path}/`)) continue;
        files.delete(entryPath);
        directories.delete(entryPath);
      }
    },
    writeFile: async (path, content, encoding) =>
      writeFile(path, Buffer.from(content, encoding === 'base64' ? 'base64' : 'utf8')),
  };

  return { library, files, backupExcludedDirectories, downloadJobs };
}
