import { cranePresets } from '../../../dev/simulator';
import { startInspectionSite } from '../../../test/support/inspectionSite';
import { saveDraft } from './drafts';
import { forgetInspections } from './forgetInspections';
import { saveInspection } from './localChanges';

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
