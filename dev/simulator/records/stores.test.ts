import { setUpSimulatorTests } from '../testClient';
import { inspectionContent, parameterSetWrite } from '../testRequests';

const { connectToCrane } = setUpSimulatorTests();

describe('inspections', () => {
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
        (await sendRequest('DELETE', `/inspections/a?storeId=${storeId}&revision=${revision}`))
          .body,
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
});

describe('sets', () => {
  const sets = [{ ...parameterSetWrite, id: 'a' }];

  test('a duplicate name is refused, whatever its case', async () => {
    const { crane, sendRequest } = await connectToCrane({ sets });
    expect(
      (await sendRequest('PUT', '/sets/b', { ...parameterSetWrite, name: 'HOIST a ' })).body.code,
    ).toBe('DUPLICATE_NAME');
    expect(crane.getSets()).toEqual(sets);
  });

  test('the list shows a rename and holds no values', async () => {
    const { sendRequest } = await connectToCrane({ sets });
    await sendRequest('PUT', '/sets/a', { ...parameterSetWrite, name: 'Hoist B' });
    const [summary] = (await sendRequest('GET', '/sets')).body.sets;
    expect(summary).toMatchObject({ id: 'a', name: 'Hoist B', valueCount: 1 });
    expect(summary).not.toHaveProperty('values');
  });

  test('the backup of an incomplete write can be deleted only once the flag is cleared', async () => {
    const incompleteWrite = {
      setName: 'Hoist B',
      backupSetId: 'a',
      startedAt: '2027-01-13T14:00:00Z',
    };
    const { crane, sendRequest } = await connectToCrane({ sets, incompleteWrite });
    expect((await sendRequest('DELETE', '/sets/a')).body.code).toBe('READ_ONLY');
    await sendRequest('PATCH', '/settings', { incompleteWrite: null });
    await sendRequest('DELETE', '/sets/a');
    expect(crane.getSets()).toEqual([]);
  });
});

describe('duty data', () => {
  const overhaul = { id: 'overhaul', kind: 'overhaul', date: '2027-01-13', baselineFullLoadH: 0 };

  async function connectDuty() {
    const { crane, sendRequest } = await connectToCrane({
      loadBins: [{ loadPct: 50, runSeconds: 80 * 3600 }],
    });
    const { duty } = crane.getDuty();
    const writeDuty = async (revision, change) =>
      (await sendRequest('PUT', '/duty', { revision, duty: { ...duty, ...change } })).body;
    return { duty, writeDuty };
  }

  test('the module stamps a new baseline with its recorded hours and the earlier design life', async () => {
    const { duty, writeDuty } = await connectDuty();
    const record = await writeDuty(1, {
      designLifeH: 9000,
      baselines: [...duty.baselines, overhaul],
    });
    expect(record.duty.baselines[1]).toEqual({
      ...overhaul,
      recordedAtBaselineH: 10,
      previousDesignLifeH: 12_500,
    });
  });

  test('the newest baseline can be removed', async () => {
    const { duty, writeDuty } = await connectDuty();
    await writeDuty(1, { baselines: [...duty.baselines, overhaul] });
    expect(await writeDuty(2, {})).toEqual({ revision: 3, duty });
  });

  test('a stored baseline cannot be replaced', async () => {
    const { writeDuty } = await connectDuty();
    expect((await writeDuty(1, { baselines: [overhaul] })).code).toBe('INVALID_REQUEST');
  });

  test('a stale revision is refused', async () => {
    const { writeDuty } = await connectDuty();
    expect((await writeDuty(0, { ratedLoadKg: 1 })).code).toBe('REVISION_CONFLICT');
  });
});
