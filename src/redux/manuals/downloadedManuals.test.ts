import storedRecord from '../../../test/fixtures/storedFormats/downloadedManuals.v1.json';
import { createPublication, listManualFiles, startCatalog } from '../../../test/support/manuals';
import { startSite } from '../../../test/support/startSite';
import { inactivityTimeoutMs } from '../../services/manuals/transferManual';
import { downloadManual, removeManual, selectDownloadedManuals } from './downloadedManuals';

const key = 'quick-start:HV4-4031';
const firstContent = '%PDF-1.7 quick-start 1.0';

async function startLibrary() {
  const catalog = await startCatalog();
  const { phone, clock } = await startSite({ catalogOrigin: catalog.origin });
  const getQueue = () => phone.app.services.manuals.downloads;

  return {
    catalog,
    phone,
    clock,
    getQueue,
    getRecords: () => selectDownloadedManuals(phone.app.store.getState()),
    getFiles: () => listManualFiles(phone.device),

    downloadPublication(overrides = {}) {
      const publication = createPublication(overrides);
      const manual = catalog.publish(publication);
      return phone.app.store.dispatch(downloadManual(publication.driveModel, manual));
    },

    waitForProgress: () =>
      new Promise((resolve) =>
        getQueue().subscribe(() => getQueue().getStates()[key]?.receivedBytes > 0 && resolve()),
      ),

    /** Also waits for the reconciliation of files and records. */
    async restartApp() {
      await phone.restartApp();
      await getQueue().runExclusive(async () => undefined);
    },
  };
}

describe('an update', () => {
  it('replaces the previous file', async () => {
    const { downloadPublication, getFiles } = await startLibrary();
    await downloadPublication();

    await downloadPublication({ version: '1.1' });

    expect(getFiles()).toEqual(['%PDF-1.7 quick-start 1.1']);
  });

  it('leaves the copy of another drive model as it is', async () => {
    const { downloadPublication, getFiles } = await startLibrary();
    await downloadPublication();

    await downloadPublication({ version: '1.1', driveModel: 'HV4-4014' });

    expect(getFiles()).toEqual([firstContent, '%PDF-1.7 quick-start 1.1']);
  });

  it.each([
    ['interrupted', 'CATALOG_UNREACHABLE'],
    ['corrupt', 'DOWNLOAD_CORRUPT'],
    ['truncated', 'DOWNLOAD_CORRUPT'],
    ['oversized', 'DOWNLOAD_CORRUPT'],
    ['refused', 'DOWNLOAD_REFUSED'],
  ])('that is %s fails with %s and leaves only the previous version', async (mode, code) => {
    const { downloadPublication, catalog, getQueue, getFiles, getRecords } = await startLibrary();
    await downloadPublication();
    catalog.setFileMode(mode);

    await downloadPublication({ version: '1.1' });

    expect(getQueue().getStates()[key]).toMatchObject({ status: 'failed', error: { code } });
    expect(getFiles()).toEqual([firstContent]);
    expect(getRecords()).toMatchObject([{ manual: { version: '1.0' } }]);
  });

  it('reports a full disk and keeps the previous version', async () => {
    const { downloadPublication, phone, getQueue, getFiles } = await startLibrary();
    await downloadPublication();
    phone.device.isDiskFull = true;

    await downloadPublication({ version: '1.1' });

    expect(getQueue().getStates()[key].error.code).toBe('PHONE_STORAGE_FAILED');
    expect(getFiles()).toEqual([firstContent]);
  });

  it('is cancelled by the removal of the manual', async () => {
    const { downloadPublication, catalog, phone, waitForProgress, getFiles } = await startLibrary();
    await downloadPublication();
    catalog.setFileMode('stalled');
    const update = downloadPublication({ version: '1.1' });
    await waitForProgress();

    await phone.app.store.dispatch(removeManual(key));
    await update;

    expect(getFiles()).toEqual([]);
  });
});

describe('a download', () => {
  it('fails when no data arrives within the inactivity timeout', async () => {
    const { downloadPublication, catalog, clock, waitForProgress, getQueue } = await startLibrary();
    catalog.setFileMode('stalled');
    const download = downloadPublication();
    await waitForProgress();

    clock.advanceBy(inactivityTimeoutMs);
    await download;

    expect(getQueue().getStates()[key].error.code).toBe('CATALOG_UNREACHABLE');
  });

  it('restarts the inactivity timeout when data arrives', async () => {
    const { downloadPublication, catalog, clock, waitForProgress, getFiles } = await startLibrary();
    catalog.setFileMode('stalled');
    const download = downloadPublication();
    // Lets the queue start the transfer, which cannot receive data before the event loop turns.
    await Promise.resolve();
    clock.advanceBy(inactivityTimeoutMs - 1);
    await waitForProgress();

    clock.advanceBy(inactivityTimeoutMs - 1);
    catalog.setFileMode('normal');
    await download;

    expect(getFiles()).toEqual([firstContent]);
  });

  it('keeps the screen awake until it ends', async () => {
    const { downloadPublication, catalog, phone, waitForProgress, getQueue } = await startLibrary();
    catalog.setFileMode('stalled');
    const download = downloadPublication();
    await waitForProgress();
    expect(phone.device.keepAwakeCount).toBe(1);

    getQueue().cancel(key);
    await download;

    expect(phone.device.keepAwakeCount).toBe(0);
  });

  it('can start again immediately after a cancellation', async () => {
    const library = await startLibrary();
    library.catalog.setFileMode('stalled');
    void library.downloadPublication();
    await library.waitForProgress();

    library.getQueue().cancel(key);
    library.catalog.setFileMode('normal');
    await library.downloadPublication();

    expect(library.getFiles()).toEqual([firstContent]);
    expect(library.getQueue().getStates()[key]).toBeUndefined();
  });

  it('sends no request when it is cancelled in the queue', async () => {
    const { downloadPublication, catalog, getQueue } = await startLibrary();
    const downloads = [downloadPublication({ documentKey: 'reference' }), downloadPublication()];

    getQueue().cancel(key);
    await Promise.all(downloads);

    expect(catalog.requestedUrls).toHaveLength(1);
  });
});

describe('a launch', () => {
  const recordKey = `downloadedManuals/${key}`;
  const storedPath = `manuals/files/${storedRecord.data.fileId}.pdf`;

  it('removes the partial file of a killed download', async () => {
    const library = await startLibrary();
    await library.downloadPublication();
    library.catalog.setFileMode('stalled');
    void library.downloadPublication({ version: '1.1' });
    await library.waitForProgress();
    expect(library.getFiles()).toHaveLength(2);

    await library.restartApp();

    expect(library.getFiles()).toEqual([firstContent]);
  });

  it('removes a record whose file is missing', async () => {
    const { downloadPublication, phone, restartApp, getRecords } = await startLibrary();
    await downloadPublication();
    phone.device.files.clear();

    await restartApp();

    expect(getRecords()).toEqual([]);
  });

  it('loads a version 1 record', async () => {
    const { phone, restartApp, getRecords } = await startLibrary();
    phone.device.records.set(recordKey, JSON.stringify(storedRecord));
    phone.device.files.set(storedPath, createPublication().bytes);

    await restartApp();

    expect(getRecords()).toEqual([storedRecord.data]);
  });

  it('keeps the file of a record with a newer format', async () => {
    const { phone, restartApp, getFiles } = await startLibrary();
    phone.device.records.set(recordKey, JSON.stringify({ ...storedRecord, version: 2 }));
    phone.device.files.set(storedPath, createPublication().bytes);

    await restartApp();

    expect(getFiles()).toEqual([firstContent]);
  });
});
