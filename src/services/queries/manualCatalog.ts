import { toHex } from '@exodus/bytes/hex.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { ConnectionState } from '../../utils/crane/sessionState';
import type { RecordKind } from '../../utils/recordKind';
import {
  driveModelListSchema,
  manualListSchema,
  type CatalogClient,
} from '../manuals/catalogClient';
import { useServices } from '../ServicesContext';
import { useInterval } from './useInterval';

const copyDirectory = 'manuals/catalog';

/** After this long without an answer the catalogue counts as unreachable, until the answer comes. */
export const slowResponseMs = 2000;
export const retryIntervalMs = 5000;

const joinedStates: ConnectionState[] = ['joining', 'authenticating', 'connected', 'reconnecting'];

/** `joinedToModule`: a module's network has no internet, so no request is sent. */
export type CatalogAvailability = 'available' | 'unreachable' | 'joinedToModule';

interface CatalogResource<Value> extends RecordKind<Value> {
  fetch(catalog: CatalogClient, signal: AbortSignal): Promise<Value>;
}

function useIsSlow(isFetching: boolean): boolean {
  const { clock } = useServices().adapters;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isFetching) return;
    const cancelTimer = clock.setTimeout(() => setIsSlow(true), slowResponseMs);
    return () => {
      cancelTimer();
      setIsSlow(false);
    };
  }, [clock, isFetching]);

  return isSlow;
}

/** Gives the phone's last copy at once, and the server's answer when it arrives. */
function useCatalogResource<Value>(resource: CatalogResource<Value>, isVisible: boolean) {
  const { adapters, copies, manuals, session } = useServices();
  const isJoined = useSyncExternalStore(session.subscribe, () =>
    joinedStates.includes(session.getSnapshot().state),
  );
  const copyQuery = useQuery({
    queryKey: [copyDirectory, resource.name, 'copy'],
    queryFn: () => copies.read(copyDirectory, resource),
  });
  const serverQuery = useQuery({
    queryKey: [copyDirectory, resource.name, 'server'],
    enabled: isVisible && !isJoined,
    async queryFn({ signal }) {
      const value = await resource.fetch(manuals.catalog, signal);
      const copy = { value, copiedAtMs: adapters.clock.now() };
      // A full disk must not hide what was just read.
      await copies.write(copyDirectory, resource, copy).catch(() => undefined);
      return copy;
    },
  });

  // A query without data leaves the error status during each retry.
  const hasFailed = serverQuery.data ? serverQuery.isError : serverQuery.errorUpdateCount > 0;
  const isSlow = useIsSlow(serverQuery.isFetching);
  const shouldRetry = hasFailed && serverQuery.isEnabled && !serverQuery.isFetching;
  useInterval(() => void serverQuery.refetch(), shouldRetry ? retryIntervalMs : null);

  let availability: CatalogAvailability = 'available';
  if (isJoined) availability = 'joinedToModule';
  else if (hasFailed || isSlow) availability = 'unreachable';

  const copy = serverQuery.data ?? copyQuery.data ?? null;
  return {
    copy,
    availability,
    isLoading: !copy && (copyQuery.isPending || availability === 'available'),
    isFetching: serverQuery.isFetching,
    refetch: () => void serverQuery.refetch(),
  };
}

export type CatalogQuery<Value = unknown> = ReturnType<typeof useCatalogResource<Value>>;

/** The server is asked only while `isVisible`. */
export function useDriveModelList(isVisible: boolean) {
  return useCatalogResource(
    {
      name: 'driveModels',
      version: 1,
      schema: driveModelListSchema,
      fetch: (catalog, signal) => catalog.fetchDriveModels(signal),
    },
    isVisible,
  );
}

/** The server is asked only while `isVisible`. */
export function useManualList(driveModel: string, isVisible: boolean) {
  return useCatalogResource(
    {
      // The name is a file name, and a drive model can hold any character.
      name: `manuals-${toHex(new TextEncoder().encode(driveModel))}`,
      version: 1,
      schema: manualListSchema,
      fetch: (catalog, signal) => catalog.fetchManuals(driveModel, signal),
    },
    isVisible,
  );
}
