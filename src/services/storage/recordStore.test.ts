import fc from 'fast-check';
import * as v from 'valibot';

import { createManualClock } from '../../../dev/standIns/manualClock';
import { createStorageStandIn } from '../../../dev/standIns/storage';
import { savedModuleSchema } from '../../utils/crane/savedModule';
import { createRecordStore } from './recordStore';

const noteKind = { name: 'notes', version: 1, schema: v.object({ text: v.string() }) };

function createStoreWith(storedTexts) {
  const entries = new Map(Object.entries(storedTexts));
  const keyValueStorage = createStorageStandIn({
    get: async (key) => entries.get(key),
    set: async (key, value) => void entries.set(key, value),
    delete: async (key) => void entries.delete(key),
    keys: async () => [...entries.keys()],
  });
  return { entries, store: createRecordStore({ keyValueStorage, clock: createManualClock(5) }) };
}

describe('the record store', () => {
  it('loads what it wrote', async () => {
    const { store } = createStoreWith({});
    await store.write(noteKind, 'a/1', { text: 'Ω' });
    expect(await store.loadAll(noteKind)).toEqual({
      records: { 'a/1': { text: 'Ω' } },
      unreadableCount: 0,
    });
  });

  it('loads the other records when one is corrupt and one is newer', async () => {
    const { store } = createStoreWith({
      'notes/corrupt': '{"version":1,"da',
      'notes/newer': '{"version":2,"data":{"text":"b"}}',
      'notes/valid': '{"version":1,"data":{"text":"c"}}',
    });
    expect(await store.loadAll(noteKind)).toEqual({
      records: { valid: { text: 'c' } },
      unreadableCount: 2,
    });
  });

  it('refuses to overwrite a record of a newer version', async () => {
    const { store } = createStoreWith({ 'notes/a': '{"version":2,"data":7}' });
    await store.loadAll(noteKind);
    await expect(store.write(noteKind, 'a', { text: 'b' })).rejects.toMatchObject({
      code: 'NEWER_RECORD',
    });
  });

  it('keeps the text of a corrupt record whose key is written again', async () => {
    const { store, entries } = createStoreWith({ 'notes/a': '{"vers' });
    await store.loadAll(noteKind);

    await store.write(noteKind, 'a', { text: 'b' });

    expect(entries.get('corrupt/notes/a/5')).toBe('{"vers');
  });

  it('loads or reports any stored text, and leaves it as it was', async () => {
    const kind = { name: 'savedModules', version: 1, schema: savedModuleSchema };
    const envelopes = fc.record({ version: fc.integer({ min: 0, max: 2 }), data: fc.jsonValue() });
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), envelopes.map(JSON.stringify));

    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        const { store, entries } = createStoreWith({ 'savedModules/a': text });
        const { records, unreadableCount } = await store.loadAll(kind);
        expect(Object.keys(records).length + unreadableCount).toBe(1);
        expect(entries.get('savedModules/a')).toBe(text);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
