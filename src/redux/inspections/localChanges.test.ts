import { cranePresets } from '../../../dev/simulator';
import storedRecords from '../../../test/fixtures/storedFormats/inspections.v1.json';
import { startInspectionSite } from '../../../test/support/inspectionSite';
import { saveDraft } from './drafts';
import { forgetInspections } from './forgetInspections';
import { saveInspection } from './localChanges';
import { selectDrafts, selectInspections, selectStoreId } from './selectors';

describe('saving', () => {
  it('rejects on a full disk, and keeps the draft', async () => {
    const { client, phone, serial } = await startInspectionSite({ role: undefined });
    const draft = client.createCompleteDraft('first');
    await client.dispatch(saveDraft(draft));
    phone.device.isDiskFull = true;

    await expect(client.dispatch(saveInspection(draft))).rejects.toMatchObject({
      code: 'PHONE_STORAGE_FAILED',
    });

    expect(client.list()).toEqual([]);
    expect(selectDrafts(phone.app.store.getState(), serial)).toEqual([draft]);
  });

  it('refuses a draft with an unchecked item', async () => {
    const { client } = await startInspectionSite({ role: undefined });
    const draft = client.createCompleteDraft('first');
    draft.values.items[0].result = null;

    await expect(client.dispatch(saveInspection(draft))).rejects.toThrow('items');
  });

  it('creates one record when the same draft is saved twice', async () => {
    const { client } = await startInspectionSite({ role: undefined });
    const draft = client.createCompleteDraft('first');

    await client.dispatch(saveInspection(draft));
    await client.dispatch(saveInspection(draft));

    expect(client.listStates()).toEqual(['first: pending']);
  });

  it('does not offer a draft that outlived its save', async () => {
    const { client, phone, serial } = await startInspectionSite({ role: undefined });
    const draft = client.createCompleteDraft('first');
    await client.dispatch(saveInspection(draft));
    await client.dispatch(saveDraft(draft));

    expect(selectDrafts(phone.app.store.getState(), serial)).toEqual([]);
  });
});

describe('forgetting a module', () => {
  it("removes its records, drafts and cursor, and keeps another module's", async () => {
    const { client, phone, serial, listModuleNotes } = await startInspectionSite();
    await client.add('sent');
    await client.sync();
    await client.add('unsent');
    await client.dispatch(saveDraft(client.createCompleteDraft('draft')));
    const otherDraft = { ...client.createCompleteDraft(''), moduleSerial: `${serial}2` };
    await client.dispatch(saveInspection(otherDraft));

    await client.dispatch(forgetInspections(serial));

    expect(client.list()).toEqual([]);
    expect([...phone.device.records.keys()].filter((key) => key.startsWith('inspection'))).toEqual([
      `inspections/${serial}2/${otherDraft.inspectionId}`,
    ]);
    expect(listModuleNotes()).toEqual(['sent']);
  });

  it('copies the records again on a later connection', async () => {
    const { pastInspections } = cranePresets.faulted;
    const { client, serial } = await startInspectionSite({ crane: { pastInspections } });
    await client.sync();
    await client.dispatch(forgetInspections(serial));

    await client.sync();

    expect(client.list()).toHaveLength(pastInspections.length);
  });
});

describe('the stored formats', () => {
  it('loads version 1 of a record, a draft and a cursor', async () => {
    const { phone } = await startInspectionSite({ role: undefined });
    for (const [key, record] of Object.entries(storedRecords)) {
      phone.device.records.set(key, JSON.stringify(record));
    }

    await phone.restartApp();

    const state = phone.app.store.getState();
    expect(state.storageHealth.unreadableRecordCount).toBe(0);
    expect(selectInspections(state, 'HL-0001')).toMatchObject([
      { id: 'edited', notes: 'Latch bent.', syncState: 'pending' },
    ]);
    expect(selectDrafts(state, 'HL-0001')).toMatchObject([{ values: { inspector: 'A' } }]);
    expect(selectStoreId(state, 'HL-0001')).toBe('store-1');
  });
});
