import storedRecords from '../../../test/fixtures/storedFormats/inspections.v1.json';
import { startInspectionSite } from '../../../test/support/inspectionSite';
import { selectDrafts, selectInspections, selectStoreId } from './selectors';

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
