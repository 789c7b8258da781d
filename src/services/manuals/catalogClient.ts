import * as v from 'valibot';

import { runWithTimeout } from '../../utils/abort';
import { AppError } from '../../utils/appError';
import { manualSchema } from '../../utils/manuals';
import type { Schema } from '../../utils/schemas';
import type { DeviceAdapters } from '../deviceAdapters';
import type { components } from '../generated/catalogApi';

export type ManualList = components['schemas']['ManualList'];
export type DriveModelList = components['schemas']['DriveModelList'];

export const manualListSchema: Schema<ManualList> = v.object({ manuals: v.array(manualSchema) });

export const driveModelListSchema: Schema<DriveModelList> = v.object({
  driveModels: v.array(v.string()),
});

const catalogTimeoutMs = 20_000;

export type CatalogClient = ReturnType<typeof createCatalogClient>;

/** Every failure is `CATALOG_UNREACHABLE`, including the login page of a guest network. */
export function createCatalogClient({ catalogHttp, clock, config }: DeviceAdapters) {
  async function fetchJson<Value>(path: string, schema: Schema<Value>, parentSignal: AbortSignal) {
    try {
      const response = await runWithTimeout(
        { clock, timeoutMs: catalogTimeoutMs, parentSignal },
        (signal) => catalogHttp.get<unknown>(config.catalogOrigin + path, { signal }),
      );
      return v.parse(schema, response.data);
    } catch (cause) {
      throw new AppError('CATALOG_UNREACHABLE', `GET ${path} failed`, { cause });
    }
  }

  return {
    fetchDriveModels: (signal: AbortSignal) =>
      fetchJson('/drive-models', driveModelListSchema, signal),
    fetchManuals: (driveModel: string, signal: AbortSignal) =>
      fetchJson(`/manuals?driveModel=${encodeURIComponent(driveModel)}`, manualListSchema, signal),
  };
}
