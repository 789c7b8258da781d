import { queryOptions, replaceEqualDeep, useQuery } from '@tanstack/react-query';

import { AppError } from '../../utils/appError';
import type { RecordKind } from '../../utils/recordKind';
import type { CoreServices } from '../coreServices';
import type { ModuleConnection } from '../module/connection';
import { useServices } from '../ServicesContext';
import { getModuleDirectory, type Copy } from '../storage/copyStore';

/** Data of a module that stays readable offline. `name` is its query key and its file name. */
export interface CopiedResource<Value> extends RecordKind<Value> {
  /** Default 0: each screen that opens reads it again. A new connection always does. */
  staleTimeMs?: number;
  /** `previous` lets a log fetch only what is new. */
  fetch(connection: ModuleConnection, previous: Value | undefined): Promise<Value>;
}

export interface CachedCopy<Value> extends Copy<Value> {
  /** The connection over which the query read `value`. Absent for any other source. */
  connection?: ModuleConnection;
}

export function isDeepEqual(left: unknown, right: unknown): boolean {
  return replaceEqualDeep(left, right) === left;
}

const getMinuteIndex = ({ copiedAtMs }: Copy<unknown>) => Math.floor(copiedAtMs / 60_000);

/** The time of a copy is shown to the minute, so an equal copy of the same minute adds nothing. */
function isAlreadyWritten<Value>(copy: Copy<Value>, previous: CachedCopy<Value> | undefined) {
  return (
    previous?.connection !== undefined &&
    getMinuteIndex(previous) === getMinuteIndex(copy) &&
    isDeepEqual(previous.value, copy.value)
  );
}

export function getResourceKey(moduleSerial: string, resource: { name: string }) {
  return [moduleSerial, resource.name];
}

/**
 * The query shows the phone's copy at once, then, while connected, updates it from the module.
 * Without a connection and without a copy it fails with `NO_OFFLINE_COPY`.
 */
export function createCopiedQueryOptions<Value>(
  { session, copies, adapters }: CoreServices,
  moduleSerial: string,
  resource: CopiedResource<Value>,
) {
  const directory = getModuleDirectory(moduleSerial);
  return queryOptions({
    queryKey: getResourceKey(moduleSerial, resource),
    staleTime: resource.staleTimeMs,
    // Comparing thousands of log entries costs more than the render that it would save.
    structuralSharing: false,
    async queryFn({ client, queryKey, signal }): Promise<CachedCopy<Value>> {
      const cachedCopy = client.getQueryData<CachedCopy<Value>>(queryKey);
      const previous = cachedCopy ?? (await copies.read(directory, resource));
      const connection = session.findConnection(moduleSerial);
      if (!connection) {
        if (previous) return previous;
        throw new AppError('NO_OFFLINE_COPY', `No copy of ${resource.name} in ${directory}`);
      }
      if (previous && !cachedCopy) client.setQueryData(queryKey, previous, { updatedAt: 0 });

      const value = await resource.fetch(connection, previous?.value);
      const copy = { value, copiedAtMs: adapters.clock.now() };
      if (!signal.aborted && !isAlreadyWritten(copy, cachedCopy)) {
        // A full disk must not hide what was just read. The older file keeps its own time.
        copies.write(directory, resource, copy).catch(() => undefined);
      }
      return { ...copy, connection };
    },
  });
}

export function useCopiedQuery<Value>(moduleSerial: string, resource: CopiedResource<Value>) {
  return useQuery(createCopiedQueryOptions(useServices(), moduleSerial, resource));
}
