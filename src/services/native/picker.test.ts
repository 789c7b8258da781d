import { Platform } from 'react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakePickerLibrary } from '../../../test/fakes/fakePickerLibrary';
import { createPickerAdapter } from './picker';

const setFile = { name: 'Bay 2.json', content: Buffer.from([0xff, 0xfe, 0x7b, 0x00]) };

async function pickDocument(document, maxSizeBytes = 4) {
  const { library, files } = createFakeFileSystem(Platform.OS);
  const picker = createFakePickerLibrary(Platform.OS, library, document);
  return { result: await createPickerAdapter(picker, library).pickFile(maxSizeBytes), files };
}

it('returns the name and the exact bytes of a file at the size limit', async () => {
  const { result } = await pickDocument(setFile);
  expect(result).toMatchObject({ status: 'picked', fileName: 'Bay 2.json' });
  expect([...result.bytes]).toEqual([0xff, 0xfe, 0x7b, 0x00]);
});

it('removes its local copy', async () => {
  expect((await pickDocument(setFile)).files.size).toBe(0);
});

it('reports a cancelled picker', async () => {
  expect((await pickDocument(null)).result).toEqual({ status: 'cancelled' });
});

it('refuses a file over the limit without copying it', async () => {
  const { result } = await pickDocument({ ...setFile, isUnreadable: true }, 3);
  expect(result).toEqual({ status: 'tooLarge', fileName: 'Bay 2.json' });
});

it('refuses a file over the limit whose provider reports no size', async () => {
  const { result } = await pickDocument({ ...setFile, isSizeUnknown: true }, 3);
  expect(result.status).toBe('tooLarge');
});

it('returns no bytes for an empty file', async () => {
  const { result } = await pickDocument({ ...setFile, content: Buffer.alloc(0) });
  expect(result.bytes).toHaveLength(0);
});

it('rejects when the copy resolves with an error status', async () => {
  await expect(pickDocument({ ...setFile, isUnreadable: true })).rejects.toThrow('keepLocalCopy');
});
