import * as v from 'valibot';

import { inspectionContentSchema, inspectionIdSchema } from '../../utils/inspections/inspection';
import type { InspectionRecord, ModuleChange } from '../../utils/inspections/inspectionRecord';
import { createMutex } from '../../utils/mutex';
import { countSchema, type Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection } from './connection';

type Schemas = components['schemas'];

const tombstoneSchema = v.object({ id: inspectionIdSchema, revision: countSchema });

const inspectionSchema: Schema<Schemas['Inspection']> = v.object({
  ...tombstoneSchema.entries,
  ...inspectionContentSchema.entries,
});

function createPageSchema(afterRevision: number): Schema<Schemas['InspectionPage']> {
  return v.pipe(
    v.object({
      storeId: v.string(),
      lastRevision: countSchema,
      hasMore: v.boolean(),
      inspections: v.array(inspectionSchema),
      tombstones: v.array(tombstoneSchema),
    }),
    v.check(
      ({ hasMore, lastRevision }) => !hasMore || lastRevision > afterRevision,
      `With hasMore, lastRevision must exceed afterRevision ${afterRevision}`,
    ),
  );
}

function toModuleChange(storeId: string, inspection: Schemas['Inspection']): ModuleChange {
  const { id, revision, ...content } = inspection;
  return { id, storeId, revision, content };
}

async function fetchChanges(connection: ModuleConnection, afterRevision: number) {
  const { inspections, tombstones, ...page } = await connection.read(
    '/inspections',
    createPageSchema(afterRevision),
    { query: { afterRevision } },
  );
  const changes: ModuleChange[] = [
    ...inspections.map((inspection) => toModuleChange(page.storeId, inspection)),
    ...tombstones.map((tombstone) => ({ ...tombstone, storeId: page.storeId, content: null })),
  ];
  return { ...page, changes };
}

/** Sends the record's content, or its deletion, and resolves to what the module then holds. */
async function sendRecord(
  connection: ModuleConnection,
  storeId: string,
  { id, content, moduleVersion }: InspectionRecord,
): Promise<ModuleChange> {
  const path = `/inspections/${id}`;
  // A revision of an earlier store could match another version in this one by chance.
  const revision = moduleVersion?.storeId === storeId ? moduleVersion.revision : 0;
  if (content === null) {
    const query = { storeId, revision };
    const tombstone = await connection.write({ method: 'DELETE', path, query }, tombstoneSchema);
    return { ...tombstone, storeId, content };
  }
  const body: Schemas['InspectionWrite'] = { storeId, revision, inspection: content };
  const inspection = await connection.write({ method: 'PUT', path, body }, inspectionSchema);
  return toModuleChange(storeId, inspection);
}

export function createInspectionService() {
  return {
    fetchChanges,
    sendRecord,
    /** Two synchronisations at once would both send the same pending record. */
    runExclusive: createMutex(),
  };
}
