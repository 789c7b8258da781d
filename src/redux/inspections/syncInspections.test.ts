import { cranePresets } from '../../../dev/simulator';
import { createDailyInspections, createModuleInspection } from '../../../test/fixtures/inspections';
import { startInspectionSite } from '../../../test/support/inspectionSite';
import { errorTexts } from '../../utils/errorText';
import { saveInspection } from './localChanges';
import { selectUnsentDeletionCount } from './selectors';
import { syncInspections } from './syncInspections';
import { selectSyncStatus } from './syncStatus';

describe('sending', () => {
  it('stores a save on the phone first, and on the module at the next synchronisation', async () => {
    const { client, listModuleNotes } = await startInspectionSite();
    await client.add('first');
    expect(client.listStates()).toEqual(['first: pending']);

    await client.sync();

    expect(client.listStates()).toEqual(['first: stored']);
    expect(listModuleNotes()).toEqual(['first']);
  });

  it('sends a record once when two synchronisations start together', async () => {
    const { client, phone, serial, listWrites, runToCompletion } = await startInspectionSite();
    await client.add('first');
    const startSync = () => phone.app.store.dispatch(syncInspections(serial));

    await runToCompletion(() => Promise.all([startSync(), startSync()]));

    expect(listWrites()).toHaveLength(1);
  });

  it('sends an edit that was saved while the previous version was in transit', async () => {
    const { client, phone, serial, waitUntilIdle, advanceTime, listModuleNotes } =
      await startInspectionSite();
    await client.add('first');
    phone.link.setLatencyMs(100);
    void phone.app.store.dispatch(syncInspections(serial));
    await advanceTime(250);
    expect(listModuleNotes()).toEqual(['first']);

    await phone.app.store.dispatch(
      saveInspection(client.createCompleteDraft('second', client.getNewest())),
    );
    await waitUntilIdle();
    await client.sync();

    expect(client.listStates()).toEqual(['second: stored']);
    expect(listModuleNotes()).toEqual(['second']);
  });

  it('reads but never writes on an operator connection', async () => {
    const inspections = [createModuleInspection()];
    const { client, listWrites } = await startInspectionSite({
      role: 'operator',
      crane: { inspections },
    });
    await client.sync();
    await client.deleteNewest();
    await client.add('first');

    await client.sync();

    expect(listWrites()).toEqual([]);
    expect(client.listStates()).toEqual(['first: pending']);
  });

  it('sends a deletion that was stored before a restart', async () => {
    const crane = { inspections: [createModuleInspection()] };
    const { client, phone, serial, listModuleNotes } = await startInspectionSite({ crane });
    await client.sync();
    await client.deleteNewest();
    await phone.restartApp();
    expect(selectUnsentDeletionCount(phone.app.store.getState(), serial)).toBe(1);

    await phone.connect('technician');
    await client.sync();

    expect(listModuleNotes()).toEqual([]);
    expect(selectUnsentDeletionCount(phone.app.store.getState(), serial)).toBe(0);
  });
});

describe('a lost response', () => {
  async function loseSaveResponse() {
    const site = await startInspectionSite();
    await site.client.add('first');
    site.phone.link.loseNextResponse({ method: 'PUT' });
    await site.client.sync();
    return site;
  }

  it('does not repeat the save, also after a restart', async () => {
    const { client, phone, listWrites } = await loseSaveResponse();
    expect(client.listStates()).toEqual(['first: pending']);

    await phone.restartApp();
    await phone.connect('technician');
    await client.sync();

    expect(client.listStates()).toEqual(['first: stored']);
    expect(listWrites()).toHaveLength(1);
  });

  it("does not mistake the phone's earlier save for a conflict", async () => {
    const { client, listModuleNotes } = await loseSaveResponse();
    await client.editNewest('second');
    await client.editNewest('third');

    await client.sync();

    expect(client.listStates()).toEqual(['third: stored']);
    expect(listModuleNotes()).toEqual(['third']);
  });

  it('does not restore a record that was deleted before its confirmation', async () => {
    const { client, listModuleNotes } = await loseSaveResponse();
    await client.deleteNewest();

    await client.sync();

    expect(client.list()).toEqual([]);
    expect(listModuleNotes()).toEqual([]);
  });

  it('does not repeat a deletion', async () => {
    const crane = { inspections: [createModuleInspection()] };
    const { client, phone, listWrites } = await startInspectionSite({ crane });
    await client.sync();
    await client.deleteNewest();
    phone.link.loseNextResponse({ method: 'DELETE' });

    await client.sync();
    await client.sync();

    expect(listWrites()).toHaveLength(1);
  });
});

describe('full storage', () => {
  it('marks a refused record failed, and repeats it for the user but not for a poll', async () => {
    const { client, crane } = await startInspectionSite();
    crane.setStorageFull(true);
    await client.add('first');
    await client.sync();
    crane.setStorageFull(false);

    await client.sync('poll');
    expect(client.list()).toMatchObject([{ syncState: 'failed', refusalCode: 'STORAGE_FULL' }]);

    await client.sync('user');
    expect(client.listStates()).toEqual(['first: stored']);
  });

  it('does not send a record twice when the phone could not store the confirmation', async () => {
    const { client, phone, listWrites } = await startInspectionSite();
    await client.sync();
    await client.add('first');
    phone.device.isDiskFull = true;
    await client.sync();
    await client.sync();
    phone.device.isDiskFull = false;

    await client.sync();

    expect(client.listStates()).toEqual(['first: stored']);
    expect(listWrites()).toHaveLength(1);
  });

  it('reports a page that the phone could not store, and lists it again', async () => {
    const crane = { inspections: createDailyInspections(3) };
    const { client, phone, serial } = await startInspectionSite({ crane });
    phone.device.isDiskFull = true;
    await client.sync();
    expect(selectSyncStatus(phone.app.store.getState()).errorTexts[serial]).toBe(
      errorTexts.PHONE_STORAGE_FAILED,
    );

    phone.device.isDiskFull = false;
    await client.sync();

    expect(client.list()).toHaveLength(3);
  });
});

describe('another crane', () => {
  const cranes = [{}, { ...cranePresets.faulted, pastInspections: [] }];

  it('receives nothing, and supplies nothing, behind the same SSID', async () => {
    const site = await startInspectionSite({ cranes });
    const otherCrane = site.cranes[1];
    otherCrane.saveInspection(createModuleInspection({ notes: 'other crane' }));
    await site.client.add('first');

    site.phone.link.roamTo(otherCrane);
    await site.client.sync();

    expect(site.client.listStates()).toEqual(['first: pending']);
    expect(otherCrane.getInspections()).toMatchObject([{ notes: 'other crane' }]);
  });

  it("does not receive the first crane's pending records on its own connection", async () => {
    const site = await startInspectionSite({ cranes });
    const otherCrane = site.cranes[1];
    await site.client.add('first');

    await site.phone.connect('technician', otherCrane);
    await site.client.dispatch(syncInspections(otherCrane.serial));
    await site.client.sync();

    expect(otherCrane.getInspections()).toEqual([]);
    expect(site.client.listStates()).toEqual(['first: pending']);
  });
});

describe('listing', () => {
  it('changes the list once per page when it copies 1000 inspections', async () => {
    const crane = { inspections: createDailyInspections(1000) };
    const { client, phone } = await startInspectionSite({ crane });
    const lists = new Set();
    phone.app.store.subscribe(() => lists.add(client.list()));

    await client.sync();

    expect(client.list()).toHaveLength(1000);
    // 20 pages, and the first cursor.
    expect(lists.size).toBeLessThanOrEqual(21);
  });

  it('asks only for later changes after a restart', async () => {
    const site = await startInspectionSite({ crane: { inspections: createDailyInspections(60) } });
    await site.client.sync();
    await site.phone.restartApp();
    await site.phone.connect('technician');
    site.crane.clearRequests();

    await site.client.sync('connection');

    expect(site.crane.getRequests()).toMatchObject([{ query: { afterRevision: '60' } }]);
  });

  it("replaces a corrupt record with the module's copy on the next connection", async () => {
    const crane = { inspections: [createModuleInspection({ notes: 'intact' })] };
    const { client, phone, serial } = await startInspectionSite({ crane });
    await client.sync();
    phone.device.records.set(`inspections/${serial}/inspection-1`, '{"version":1,"da');
    await phone.restartApp();
    await phone.connect('technician');

    await client.sync('connection');

    expect(client.listStates()).toEqual(['intact: stored']);
  });

  it('stops at a page that announces more without advancing', async () => {
    const { client, phone, serial } = await startInspectionSite();
    const page = { storeId: 'a', lastRevision: 0, hasMore: true, inspections: [], tombstones: [] };
    phone.link.corruptNextResponse({ pathPrefix: '/inspections' }, JSON.stringify(page));

    await client.sync();

    expect(selectSyncStatus(phone.app.store.getState()).errorTexts[serial]).toBe(
      errorTexts.MALFORMED_RESPONSE,
    );
  });
});
