import { setUpSimulatorTests } from '../testClient';
import { inspectionContent } from '../testRequests';

const { connectToCrane } = setUpSimulatorTests();

async function connectStore(options) {
  const { crane, sendRequest } = await connectToCrane(options);
  const listChanges = async (afterRevision = 0) =>
    (await sendRequest('GET', `/inspections?afterRevision=${afterRevision}`)).body;
  const { storeId } = await listChanges();
  return {
    crane,
    storeId,
    listChanges,
    writeInspection: async (revision, editId) =>
      (
        await sendRequest('PUT', '/inspections/a', {
          storeId,
          revision,
          inspection: { ...inspectionContent, editId },
        })
      ).body,
    deleteInspection: async (revision) =>
      (await sendRequest('DELETE', `/inspections/a?storeId=${storeId}&revision=${revision}`)).body,
  };
}

test('a repeated PUT succeeds and keeps the revision', async () => {
  const { writeInspection } = await connectStore();
  await writeInspection(0, 'first');
  expect(await writeInspection(0, 'first')).toMatchObject({ id: 'a', revision: 1 });
});

test('a stale revision neither replaces nor deletes', async () => {
  const { crane, writeInspection, deleteInspection } = await connectStore();
  await writeInspection(0, 'first');
  await writeInspection(1, 'second');
  expect((await writeInspection(1, 'third')).code).toBe('REVISION_CONFLICT');
  expect((await deleteInspection(1)).code).toBe('REVISION_CONFLICT');
  expect(crane.getInspections()).toMatchObject([{ editId: 'second' }]);
});

test('a repeated DELETE leaves one tombstone', async () => {
  const { listChanges, writeInspection, deleteInspection } = await connectStore();
  await writeInspection(0, 'first');
  await deleteInspection(1);
  expect(await deleteInspection(1)).toEqual({ id: 'a', revision: 2 });
  expect(await listChanges()).toMatchObject({
    inspections: [],
    tombstones: [{ id: 'a', revision: 2 }],
  });
});

test('a late PUT cannot undo the deletion of a record that never arrived', async () => {
  const { writeInspection, deleteInspection } = await connectStore();
  await deleteInspection(0);
  expect((await writeInspection(0, 'first')).code).toBe('REVISION_CONFLICT');
});

test('a reset changes storeId and refuses writes for the old one', async () => {
  const { crane, storeId, listChanges, writeInspection } = await connectStore();
  crane.resetInspections();
  expect((await listChanges()).storeId).not.toBe(storeId);
  expect((await writeInspection(0, 'first')).code).toBe('REVISION_CONFLICT');
});

test('paging covers every record once', async () => {
  const ids = Array.from({ length: 70 }, (_, index) => `id-${index}`);
  const { listChanges } = await connectStore({
    inspections: ids.map((id) => ({ ...inspectionContent, id })),
  });
  const firstPage = await listChanges();
  const secondPage = await listChanges(firstPage.lastRevision);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.inspections, ...secondPage.inspections].map(({ id }) => id)).toEqual(ids);
});

test('full storage refuses a save', async () => {
  const { crane, writeInspection } = await connectStore();
  crane.setStorageFull(true);
  expect((await writeInspection(0, 'first')).code).toBe('STORAGE_FULL');
});
