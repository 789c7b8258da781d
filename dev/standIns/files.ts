import type { AxiosInstance } from 'axios';

import type { FilesAdapter } from '../../src/services/deviceAdapters';
import type { BackingStore } from './storage';

/** `getUri` returns the path itself, which the stand-in PDF view passes to `readBytes`. */
export function createFilesStandIn(
  store: BackingStore<Uint8Array>,
  http: AxiosInstance,
): FilesAdapter {
  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await store.get(path);
    if (!bytes) throw new Error(`No file at ${path}`);
    return new Uint8Array(bytes);
  }

  async function listPaths(path: string): Promise<string[]> {
    return (await store.keys()).filter((key) => key === path || key.startsWith(`${path}/`));
  }

  return {
    readBytes,
    getUri: (path) => path,
    exists: async (path) => (await listPaths(path)).length > 0,
    getSizeBytes: async (path) => (await readBytes(path)).length,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    writeBytes: (path, bytes) => store.set(path, bytes),
    writeText: (path, text) => store.set(path, new TextEncoder().encode(text)),

    async listFiles(directoryPath) {
      const names = (await listPaths(directoryPath)).map((key) =>
        key.slice(directoryPath.length + 1),
      );
      return names.filter((name) => !name.includes('/'));
    },

    async calculateSha256(path) {
      const digest = await crypto.subtle.digest('SHA-256', await readBytes(path));
      return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    },

    async move(sourcePath, destinationPath) {
      if (await store.get(destinationPath)) throw new Error(`${destinationPath} already exists`);
      await store.set(destinationPath, await readBytes(sourcePath));
      await store.delete(sourcePath);
    },

    async remove(path) {
      await Promise.all((await listPaths(path)).map((key) => store.delete(key)));
    },

    download(url, path, onProgress) {
      const controller = new AbortController();
      async function saveResponse() {
        // Like the native download, this leaves a partial file, and saves the body of an error.
        await store.set(path, new Uint8Array());
        const response = await http.get<ArrayBuffer>(url, {
          responseType: 'arraybuffer',
          validateStatus: null,
          signal: controller.signal,
          onDownloadProgress: ({ loaded }) => onProgress(loaded),
        });
        await store.set(path, new Uint8Array(response.data));
        return { statusCode: response.status };
      }
      return { result: saveResponse(), cancel: () => controller.abort() };
    },
  };
}
