import { startInspectionSite } from '../../../test/support/inspectionSite';
import { saveDraft } from './drafts';
import { saveInspection } from './localChanges';
import { selectDrafts } from './selectors';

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
