import { fromBase64 } from '@exodus/bytes/base64.js';
import type { DocumentPickerResponse, keepLocalCopy } from '@react-native-documents/picker';

import type { PickedFile, PickerAdapter } from '../deviceAdapters';
import type { FileSystemLibrary } from './files';
import { convertFileUriToPath, getErrorCode, getParentPath, ignoreFailure } from './nativeCalls';

type PickedDocument = Pick<DocumentPickerResponse, 'uri' | 'name' | 'size'>;

export interface PickerLibrary {
  /** Without options it allows every file type. */
  pick(): Promise<[PickedDocument, ...PickedDocument[]]>;
  keepLocalCopy: typeof keepLocalCopy;
}

export function createPickerAdapter(
  library: PickerLibrary,
  fileSystem: FileSystemLibrary,
): PickerAdapter {
  /** Returns the path of a copy in a new directory of the cache. */
  async function copyDocument(uri: string): Promise<string> {
    const [copy] = await library.keepLocalCopy({
      files: [{ uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    return convertFileUriToPath(copy.localUri);
  }

  async function readDocument(picked: PickedDocument, maxSizeBytes: number): Promise<PickedFile> {
    const fileName = picked.name ?? 'Unnamed file';
    // Android reports the copy of an empty file as an error.
    if (picked.size === 0) return { status: 'picked', fileName, bytes: new Uint8Array() };
    if ((picked.size ?? 0) > maxSizeBytes) return { status: 'tooLarge', fileName };

    const path = await copyDocument(picked.uri);
    try {
      // A cloud provider may report no size before the copy.
      if ((await fileSystem.stat(path)).size > maxSizeBytes) {
        return { status: 'tooLarge', fileName };
      }
      const bytes = fromBase64(await fileSystem.readFile(path, 'base64'));
      return { status: 'picked', fileName, bytes };
    } finally {
      await ignoreFailure(fileSystem.unlink(getParentPath(path)));
    }
  }

  return {
    async pickFile(maxSizeBytes) {
      try {
        const [picked] = await library.pick();
        return await readDocument(picked, maxSizeBytes);
      } catch (error) {
        if (getErrorCode(error) === 'OPERATION_CANCELED') return { status: 'cancelled' };
        throw error;
      }
    },
  };
}
