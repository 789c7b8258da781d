import { setImmediate as flushPromises } from 'node:timers/promises';

import { Platform } from 'react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFilesAdapter } from './files';

function createFixture() {
  const fake = createFakeFileSystem(Platform.OS);
  return { ...fake, adapter: createFilesAdapter(fake.library) };
}

async function startDownload() {
  const { adapter, downloadJobs } = createFixture();
  const onProgress = jest.fn();
  const download = adapter.download('https://catalog.test/1', 'manuals/1.part', onProgress);
  await flushPromises();
  return { adapter, download, onProgress, job: downloadJobs[0] };
}

it('writes text into a directory that does not exist yet', async () => {
  const { adapter } = createFixture();
  await adapter.writeText('logs/1042/faults.json', 'Überstrom 45 °C');
  expect(await adapter.readText('logs/1042/faults.json')).toBe('Überstrom 45 °C');
});

it('preserves every byte value', async () => {
  const { adapter } = createFixture();
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  await adapter.writeBytes('trends/1.bin', bytes);
  expect([...(await adapter.readBytes('trends/1.bin'))]).toEqual([...bytes]);
});

it('excludes the directory of a written or moved file from backups', async () => {
  const { adapter, backupExcludedDirectories } = createFixture();
  await adapter.writeText('downloads/1.part', 'PDF');
  await adapter.move('downloads/1.part', 'manuals/1.pdf');
  expect([...backupExcludedDirectories]).toEqual([
    '/app data/documents/data/downloads',
    '/app data/documents/data/manuals',
  ]);
});

it('reports the size of a file', async () => {
  const { adapter } = createFixture();
  await adapter.writeText('a.txt', 'abc');
  expect(await adapter.getSizeBytes('a.txt')).toBe(3);
});

it('calculates the SHA-256 of a file', async () => {
  const { adapter } = createFixture();
  await adapter.writeText('a.txt', 'abc');
  expect(await adapter.calculateSha256('a.txt')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('lists files without subdirectories', async () => {
  const { adapter } = createFixture();
  await adapter.writeText('logs/index.json', '');
  await adapter.writeText('logs/1042/faults.json', '');
  expect(await adapter.listFiles('logs')).toEqual(['index.json']);
});

it('lists a missing directory as empty', async () => {
  expect(await createFixture().adapter.listFiles('logs')).toEqual([]);
});

it('removes a directory tree', async () => {
  const { adapter, files } = createFixture();
  await adapter.writeText('logs/1042/faults.json', '');
  await adapter.remove('logs');
  expect(files.size).toBe(0);
});

it('accepts the removal of a missing path', async () => {
  await expect(createFixture().adapter.remove('logs')).resolves.toBeUndefined();
});

it('percent-encodes the URI of a file', () => {
  expect(createFixture().adapter.getUri('manuals/1.pdf')).toBe(
    'file:///app%20data/documents/data/manuals/1.pdf',
  );
});

it('downloads into a new directory', async () => {
  const { adapter, download, job } = await startDownload();
  job.respond(200, '%PDF-');
  expect(await download.result).toEqual({ statusCode: 200 });
  expect(await adapter.readText('manuals/1.part')).toBe('%PDF-');
});

it('reports the progress of a download', async () => {
  const { download, onProgress, job } = await startDownload();
  job.respond(200, '%PDF-');
  await download.result;
  expect(onProgress).toHaveBeenCalledWith(5);
});

it('resolves a refused download with its status', async () => {
  const { download, job } = await startDownload();
  job.respond(404, 'Not found');
  expect(await download.result).toEqual({ statusCode: 404 });
});

it('rejects an interrupted download', async () => {
  const { download, job } = await startDownload();
  job.interrupt();
  await expect(download.result).rejects.toThrow();
});

it('stops and rejects a stalled download on cancel', async () => {
  const { download, job } = await startDownload();
  download.cancel();
  await expect(download.result).rejects.toThrow('cancelled');
  expect(job.isStopped).toBe(true);
});

it('removes a file that the job creates after a cancellation', async () => {
  const { adapter, download, job } = await startDownload();
  download.cancel();
  await expect(download.result).rejects.toThrow('cancelled');
  job.respond(200, '%PDF-');
  await flushPromises();
  expect(await adapter.exists('manuals/1.part')).toBe(false);
});

it('starts no job for a download that is cancelled at once', async () => {
  const { adapter, downloadJobs } = createFixture();
  const download = adapter.download('https://catalog.test/1', 'manuals/1.part', () => {});
  download.cancel();
  await expect(download.result).rejects.toThrow('cancelled');
  await flushPromises();
  expect(downloadJobs).toEqual([]);
});
