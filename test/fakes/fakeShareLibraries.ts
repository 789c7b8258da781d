import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystemLibrary } from '../../src/services/native/files';
import type { ShareLibraries } from '../../src/services/native/share';

/** react-native-share and expo-print. A printed file holds its page size and its HTML. */
export function createFakeShareLibraries(
  fileSystem: FileSystemLibrary,
  sheetResult: 'shared' | 'cancelled' | 'failed' = 'shared',
) {
  const sharedFiles: { path: string; mimeType?: string }[] = [];
  let uuidCount = 0;

  const libraries: ShareLibraries = {
    fileSystem,
    createUuid: () => `uuid-${++uuidCount}`,
    share: {
      async open({ url = '', type, failOnCancel = true }) {
        const path = fileURLToPath(url);
        // Android's file provider has no URI for any other directory.
        const isShareable = path.startsWith(fileSystem.CachesDirectoryPath);
        if (!isShareable || sheetResult === 'failed') throw new Error(`Cannot share ${path}`);
        if (sheetResult === 'cancelled' && failOnCancel) throw new Error('User did not share');
        if (sheetResult === 'shared') sharedFiles.push({ path, mimeType: type });
        return { success: sheetResult === 'shared', message: '' };
      },
    },
    print: {
      async printToFileAsync({ html, width, height } = {}) {
        const path = `${fileSystem.CachesDirectoryPath}/printed.pdf`;
        await fileSystem.writeFile(path, `${width}x${height} ${html}`);
        return { uri: pathToFileURL(path).href, numberOfPages: 1 };
      },
    },
  };

  return { libraries, sharedFiles };
}
