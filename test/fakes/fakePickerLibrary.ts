import { pathToFileURL } from 'node:url';

import type { PlatformOSType } from 'react-native';

import type { FileSystemLibrary } from '../../src/services/native/files';
import type { PickerLibrary } from '../../src/services/native/picker';
import { createNativeError } from './nativeError';

export interface FakeDocument {
  name: string | null;
  content: Buffer;
  isSizeUnknown?: boolean;
  isUnreadable?: boolean;
}

/** @react-native-documents/picker, in which the user picks `document` or, with null, cancels. */
export function createFakePickerLibrary(
  platform: PlatformOSType,
  fileSystem: FileSystemLibrary,
  document: FakeDocument | null,
): PickerLibrary {
  const sourceUri = 'content://documents/1';
  return {
    async pick() {
      if (!document) throw createNativeError('OPERATION_CANCELED');
      const size = document.isSizeUnknown ? null : document.content.length;
      return [{ uri: sourceUri, name: document.name, size }];
    },
    async keepLocalCopy({ files: [{ fileName }] }) {
      const isEmptyOnAndroid = platform === 'android' && document?.content.length === 0;
      if (!document || document.isUnreadable || isEmptyOnAndroid) {
        return [{ status: 'error', sourceUri, copyError: 'No data was copied' }];
      }
      const directoryPath = `${fileSystem.CachesDirectoryPath}/copy`;
      const path = `${directoryPath}/${fileName}`;
      await fileSystem.mkdir(directoryPath);
      await fileSystem.writeFile(path, document.content.toString('base64'), 'base64');
      return [{ status: 'success', sourceUri, localUri: pathToFileURL(path).href }];
    },
  };
}
