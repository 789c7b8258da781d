import type { KeyValueStorage, SecureStorage } from '../../src/services/deviceAdapters';

/** Where a stand-in keeps its data: IndexedDB in the preview, memory in tests. */
export interface BackingStore<Value> {
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

export function createStorageStandIn(store: BackingStore<string>): KeyValueStorage & SecureStorage {
  const getItem = async (key: string) => (await store.get(key)) ?? null;
  return {
    getItem,
    getAllKeys: () => store.keys(),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
    setItem: (key, value) => store.set(key, value),
    removeItem: (key) => store.delete(key),
  };
}
