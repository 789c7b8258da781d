import { AppError } from '../../utils/appError';
import { createMutex } from '../../utils/mutex';
import type { RecordKind } from '../../utils/recordKind';
import type { DeviceAdapters } from '../deviceAdapters';
import { decodeVersionedJson, encodeVersionedJson } from './versionedJson';

/** Versioned records, one key each. A record that cannot be read is never destroyed. */
export function createRecordStore({ keyValueStorage, clock }: DeviceAdapters) {
  const unreadableRecords = new Map<string, { status: 'corrupt' | 'newer'; text: string }>();

  async function loadAll<Value>(kind: RecordKind<Value>) {
    const prefix = `${kind.name}/`;
    const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const records: Record<string, Value> = {};
    let unreadableCount = 0;
    for (const [key, text] of await keyValueStorage.multiGet(keys)) {
      const decoded = decodeVersionedJson(kind, text ?? '');
      if (decoded.status === 'valid') {
        records[key.slice(prefix.length)] = decoded.value;
      } else {
        unreadableRecords.set(key, { status: decoded.status, text: text ?? '' });
        unreadableCount += 1;
      }
    }
    return { records, unreadableCount };
  }

  /** Writes the record, or removes it when `value` is null. */
  async function write<Value>(kind: RecordKind<Value>, id: string, value: Value | null) {
    const key = `${kind.name}/${id}`;
    const unreadable = unreadableRecords.get(key);
    if (unreadable?.status === 'newer') {
      throw new AppError('NEWER_RECORD', `${key} has a format version above ${kind.version}`);
    }
    try {
      if (unreadable) {
        await keyValueStorage.setItem(`corrupt/${key}/${clock.now()}`, unreadable.text);
        unreadableRecords.delete(key);
      }
      if (value === null) await keyValueStorage.removeItem(key);
      else await keyValueStorage.setItem(key, encodeVersionedJson(kind, value));
    } catch (cause) {
      throw new AppError('PHONE_STORAGE_FAILED', `Writing ${key} failed`, { cause });
    }
  }

  return { loadAll, write, runExclusive: createMutex() };
}
