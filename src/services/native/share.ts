import type * as Print from 'expo-print';
import type Share from 'react-native-share';

import type { ShareAdapter } from '../deviceAdapters';
import type { FileSystemLibrary } from './files';
import { convertFileUriToPath, convertPathToFileUri, ignoreFailure } from './nativeCalls';

export interface ShareLibraries {
  share: Pick<typeof Share, 'open'>;
  print: Pick<typeof Print, 'printToFileAsync'>;
  fileSystem: FileSystemLibrary;
  createUuid(): string;
}

const paperSizesPt = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
// Only iOS reads this option; Android takes the margins from the document's @page rule.
const marginsPt = { top: 40, right: 40, bottom: 40, left: 40 };
// Android would otherwise scale the text by the phone's font size setting.
const textZoomPct = 100;
// Android's file library reads the text before a colon as a URI scheme.
const reservedCharacterPattern = /[/\\:]/g;

export function createShareAdapter(libraries: ShareLibraries): ShareAdapter {
  const { share, print, fileSystem, createUuid } = libraries;

  async function shareFile(
    fileName: string,
    mimeType: string,
    createFile: (path: string) => Promise<void>,
  ): Promise<void> {
    // Android shares from the cache only. The receiving app reads the file after the sheet has
    // closed, so each file has its own directory, which the system evicts.
    const directoryPath = `${fileSystem.CachesDirectoryPath}/shared/${createUuid()}`;
    const path = `${directoryPath}/${fileName.replace(reservedCharacterPattern, '_')}`;
    try {
      await fileSystem.mkdir(directoryPath);
      await createFile(path);
      await share.open({ url: convertPathToFileUri(path), type: mimeType, failOnCancel: false });
    } catch (error) {
      await ignoreFailure(fileSystem.unlink(directoryPath));
      throw error;
    }
  }

  return {
    shareTextFile: ({ fileName, mimeType, text }) =>
      shareFile(fileName, mimeType, (path) => fileSystem.writeFile(path, text, 'utf8')),
    sharePdf: ({ fileName, html, paperSize }) =>
      shareFile(fileName, 'application/pdf', async (path) => {
        const { uri } = await print.printToFileAsync({
          html,
          ...paperSizesPt[paperSize],
          margins: marginsPt,
          textZoom: textZoomPct,
        });
        await fileSystem.moveFile(convertFileUriToPath(uri), path);
      }),
  };
}
