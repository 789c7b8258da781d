import { RefusalError, type Schemas } from '../contract';

type Inspection = Schemas['Inspection'];
type Tombstone = Schemas['InspectionTombstone'];

export type InspectionInput = Omit<Inspection, 'revision'>;

const pageSize = 50;

const isInspection = (record: Inspection | Tombstone): record is Inspection => 'editId' in record;

export function createInspectionStore(serial: string, checkFreeSpace: () => void) {
  const records = new Map<string, Inspection | Tombstone>();
  let lastRevision = 0;
  let generation = 1;

  const getStoreId = () => `${serial}-inspections-${generation}`;
  const listRecords = () =>
    [...records.values()].sort((left, right) => left.revision - right.revision);

  function storeRecord<Content extends { id: string }>(content: Content): Content & Tombstone {
    const record = { ...content, revision: ++lastRevision };
    records.set(record.id, record);
    return record;
  }

  function checkStoreId(storeId: string): void {
    if (storeId === getStoreId()) return;
    throw new RefusalError('REVISION_CONFLICT', `storeId is "${getStoreId()}", not "${storeId}"`);
  }

  function checkRevision(stored: Inspection | undefined, revision: number): void {
    if (!stored || stored.revision === revision) return;
    throw new RefusalError(
      'REVISION_CONFLICT',
      `Inspection ${stored.id} has revision ${stored.revision}, not ${revision}`,
    );
  }

  return {
    getInspections: () => listRecords().filter(isInspection),
    getPage(afterRevision = 0): Schemas['InspectionPage'] {
      const changes = listRecords().filter((record) => record.revision > afterRevision);
      const page = changes.slice(0, pageSize);
      return {
        storeId: getStoreId(),
        lastRevision: page.at(-1)?.revision ?? lastRevision,
        hasMore: changes.length > page.length,
        inspections: page.filter(isInspection),
        tombstones: page.filter((record) => !isInspection(record)),
      };
    },
    writeInspection(
      id: string,
      { storeId, revision, inspection }: Schemas['InspectionWrite'],
    ): Inspection {
      checkStoreId(storeId);
      const stored = records.get(id);
      if (stored && !isInspection(stored)) {
        throw new RefusalError('REVISION_CONFLICT', `Inspection ${id} was deleted`);
      }
      if (stored?.editId === inspection.editId) return stored;
      checkRevision(stored, revision);
      checkFreeSpace();
      return storeRecord({ ...inspection, id });
    },
    deleteInspection(id: string, storeId: string, revision: number): Tombstone {
      checkStoreId(storeId);
      const stored = records.get(id);
      if (stored && !isInspection(stored)) return stored;
      checkRevision(stored, revision);
      return storeRecord({ id });
    },
    storeInspection: (inspection: InspectionInput): Inspection => storeRecord(inspection),
    storeTombstone: (id: string): Tombstone => storeRecord({ id }),
    resetStore(): void {
      records.clear();
      lastRevision = 0;
      generation += 1;
    },
  };
}
