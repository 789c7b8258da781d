import { basename } from 'node:path';

import { Platform } from 'react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakeShareLibraries } from '../../../test/fakes/fakeShareLibraries';
import { createShareAdapter } from './share';

const csvFile = { fileName: 'Bay #2 100%.csv', mimeType: 'text/csv', text: 'a,b' };

function createFixture(sheetResult = undefined) {
  const { library, files } = createFakeFileSystem(Platform.OS);
  const { libraries, sharedFiles } = createFakeShareLibraries(library, sheetResult);
  const readSharedFiles = () =>
    sharedFiles.map(({ path, mimeType }) => ({
      fileName: basename(path),
      mimeType,
      text: files.get(path)?.toString(),
    }));
  return { adapter: createShareAdapter(libraries), files, readSharedFiles };
}

it('shares a text file under its own name', async () => {
  const { adapter, readSharedFiles } = createFixture();
  await adapter.shareTextFile(csvFile);
  expect(readSharedFiles()).toEqual([csvFile]);
});

it('keeps an earlier file of the same name readable', async () => {
  const { adapter, readSharedFiles } = createFixture();
  await adapter.shareTextFile(csvFile);
  await adapter.shareTextFile({ ...csvFile, text: 'c,d' });
  expect(readSharedFiles().map(({ text }) => text)).toEqual(['a,b', 'c,d']);
});

it('replaces path separators and colons in the file name', async () => {
  const { adapter, readSharedFiles } = createFixture();
  await adapter.shareTextFile({ ...csvFile, fileName: '../Bay 1/2 10:30.csv' });
  expect(readSharedFiles()[0].fileName).toBe('.._Bay 1_2 10_30.csv');
});

it('resolves when the user cancels the sheet', async () => {
  await expect(createFixture('cancelled').adapter.shareTextFile(csvFile)).resolves.toBeUndefined();
});

it('leaves no file when sharing fails', async () => {
  const { adapter, files } = createFixture('failed');
  await expect(
    adapter.sharePdf({ fileName: 'a.pdf', html: '', paperSize: 'A4' }),
  ).rejects.toThrow();
  expect(files.size).toBe(0);
});

it.each([
  ['A4', '595x842'],
  ['Letter', '612x792'],
])('prints a PDF on %s paper', async (paperSize, sizePt) => {
  const { adapter, readSharedFiles } = createFixture();
  await adapter.sharePdf({ fileName: 'Report.pdf', html: '<p>', paperSize });
  expect(readSharedFiles()).toEqual([
    { fileName: 'Report.pdf', mimeType: 'application/pdf', text: `${sizePt} <p>` },
  ]);
});

it('prints at a text size that is independent of the font size setting', async () => {
  const { libraries } = createFakeShareLibraries(createFakeFileSystem(Platform.OS).library);
  const printToFile = jest.spyOn(libraries.print, 'printToFileAsync');
  await createShareAdapter(libraries).sharePdf({ fileName: 'a.pdf', html: '', paperSize: 'A4' });
  expect(printToFile).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});
