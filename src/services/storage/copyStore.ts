import * as v from 'valibot';

import { createMutex } from '../../utils/mutex';
import type { RecordKind } from '../../utils/recordKind';
import type { FilesAdapter } from '../deviceAdapters';
import { decodeVersionedJson, encodeVersionedJson } from './versionedJson';

export interface Copy<Value> {
  value: Value;
  /** When `value` was read from its source, on the phone clock. */
  copiedAtMs: number;
}

/** Holds everything that the phone has copied from one module. */
export function getModuleDirectory(moduleSerial: string): string {
  return `modules/${moduleSerial}`;
}

function createCopyKind<Value>(kind: RecordKind<Value>): RecordKind<Copy<Value>> {
  return { ...kind, schema: v.object({ value: kind.schema, copiedAtMs: v.number() }) };
}

/** Files that mirror data which is owned elsewhere. An unreadable copy counts as absent. */
export function createCopyStore(files: FilesAdapter) {
  const runExclusive = createMutex();

  async function readFile<Value>(path: string, kind: RecordKind<Value>) {
    const text = await files.readText(path).catch(() => '');
    const decoded = decodeVersionedJson(createCopyKind(kind), text);
    return decoded.status === 'valid' ? decoded.value : null;
  }

  return {
    read<Value>(directory: string, kind: RecordKind<Value>): Promise<Copy<Value> | null> {
      const path = `${directory}/${kind.name}.json`;
      // An app that was killed between the removal and the move left only the temporary file.
      return runExclusive(
        async () => (await readFile(path, kind)) ?? readFile(`${path}.tmp`, kind),
      );
    },

    /** A failed write leaves the previous copy as it was. */
    write<Value>(directory: string, kind: RecordKind<Value>, copy: Copy<Value>): Promise<void> {
      const path = `${directory}/${kind.name}.json`;
      return runExclusive(async () => {
        await files.writeText(`${path}.tmp`, encodeVersionedJson(createCopyKind(kind), copy));
        await files.remove(path);
        await files.move(`${path}.tmp`, path);
      });
    },

    removeDirectory: (directory: string) => runExclusive(() => files.remove(directory)),
  };
}
