import * as v from 'valibot';

import { AppError } from '../../utils/appError';
import { trendLogEntrySchema, type TrendLogEntry } from '../../utils/trends/trendEntry';
import type { CoreServices } from '../coreServices';
import { getModuleDirectory } from './copyStore';

const descriptorSchema = v.object({ entry: trendLogEntrySchema, sha256: v.string() });

const descriptorFilePattern = /^(\d+)\.json(\.tmp)?$/;

export type StoredTrend =
  | { status: 'valid'; entry: TrendLogEntry; bytes: Uint8Array; copiedAtMs: number }
  | { status: 'corrupt'; entry: TrendLogEntry }
  | { status: 'absent' };

interface StoredTrendList {
  /** Oldest first. */
  entries: TrendLogEntry[];
  /** The trends whose descriptor cannot be read, and which therefore have no entry. */
  corruptIds: number[];
}

/**
 * One module's downloaded trends. `<id>.bin` is the module's file, unchanged. `<id>.json` holds
 * its log entry and checksum, and is written last, so an interrupted save lists no trend.
 */
export function createTrendStore({ adapters, copies }: CoreServices, moduleSerial: string) {
  const { files, clock } = adapters;
  const directory = `${getModuleDirectory(moduleSerial)}/trends`;
  const getSamplesPath = (trendId: number) => `${directory}/${trendId}.bin`;
  const getDescriptorKind = (trendId: number) => ({
    name: String(trendId),
    version: 1,
    schema: descriptorSchema,
  });
  const readDescriptor = (trendId: number) => copies.read(directory, getDescriptorKind(trendId));

  async function readVerifiedBytes(path: string, expectedSha256: string) {
    return (await files.calculateSha256(path)) === expectedSha256 ? files.readBytes(path) : null;
  }

  async function removeTrend(trendId: number): Promise<void> {
    for (const extension of ['json.tmp', 'json', 'bin']) {
      await files.remove(`${directory}/${trendId}.${extension}`);
    }
  }

  return {
    removeTrend,

    async listTrends(): Promise<StoredTrendList> {
      const fileNames = await files.listFiles(directory);
      const idTexts = fileNames.flatMap((name) => descriptorFilePattern.exec(name)?.[1] ?? []);
      const trendIds = [...new Set(idTexts)].map(Number).sort((left, right) => left - right);
      const descriptors = await Promise.all(trendIds.map(readDescriptor));
      return {
        entries: descriptors.flatMap((descriptor) => descriptor?.value.entry ?? []),
        corruptIds: trendIds.filter((_trendId, index) => !descriptors[index]),
      };
    },

    async readTrend(trendId: number): Promise<StoredTrend> {
      const descriptor = await readDescriptor(trendId);
      if (!descriptor) return { status: 'absent' };
      const { entry, sha256 } = descriptor.value;
      const bytes = await readVerifiedBytes(getSamplesPath(trendId), sha256).catch(() => null);
      if (!bytes) return { status: 'corrupt', entry };
      return { status: 'valid', entry, bytes, copiedAtMs: descriptor.copiedAtMs };
    },

    /** Returns the time of the copy. */
    async writeTrend(entry: TrendLogEntry, bytes: Uint8Array): Promise<number> {
      const path = getSamplesPath(entry.id);
      try {
        await files.writeBytes(path, bytes);
        const value = { entry, sha256: await files.calculateSha256(path) };
        const descriptor = { value, copiedAtMs: clock.now() };
        await copies.write(directory, getDescriptorKind(entry.id), descriptor);
        return descriptor.copiedAtMs;
      } catch (cause) {
        await removeTrend(entry.id).catch(() => undefined);
        throw new AppError('PHONE_STORAGE_FAILED', `Could not write ${path}`, { cause });
      }
    },
  };
}
