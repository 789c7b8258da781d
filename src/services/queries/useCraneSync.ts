import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { DriveStatus } from '../../utils/drive/driveStatus';
import type { ModuleConnection } from '../module/connection';
import { useServices } from '../ServicesContext';
import { activeFaultsResource } from './activeFaults';
import {
  createCopiedQueryOptions,
  getResourceKey,
  isDeepEqual,
  type CachedCopy,
  type CopiedResource,
} from './copiedResource';
import { dutyResource } from './duty';
import { faultCatalogResource } from './faultCatalog';
import { faultLogResources, runLogResource } from './logs';
import { moduleSetsResource } from './parameterSets';
import { refreshQueries } from './queryClient';
import { signalsResource } from './signals';
import { trendLogResource } from './trendLog';
import { usageResource } from './usage';
import { useInterval } from './useInterval';

/** Catches what no status bit shows: a second alarm, or a change made on another phone. */
const pollIntervalMs = 5000;
/** Catches a run or a fault that fell between two samples, and a log that was reset. */
export const logCheckIntervalMs = 30_000;

type AnyResource = CopiedResource<unknown>;

const faultLogs: AnyResource[] = Object.values(faultLogResources);
const allLogs: AnyResource[] = [...faultLogs, runLogResource, trendLogResource];
const faultResources: AnyResource[] = [activeFaultsResource, ...faultLogs];
const runResources: AnyResource[] = [usageResource, runLogResource, trendLogResource];
const otherResources: AnyResource[] = [
  signalsResource,
  faultCatalogResource,
  dutyResource,
  moduleSetsResource,
];
const allResources = [...faultResources, ...otherResources, ...runResources];

function listChangedResources(previous: DriveStatus, current: DriveStatus): AnyResource[] {
  const hasFaultChanged =
    previous.hasFault !== current.hasFault || previous.hasAlarm !== current.hasAlarm;
  const hasRunEnded = previous.isRunning && !current.isRunning;
  return [...(hasFaultChanged ? faultResources : []), ...(hasRunEnded ? runResources : [])];
}

/** Reads a crane's log copies into the cache, so that opening it does not wait for their validation. */
export function useLogPreload(moduleSerial: string | undefined): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (moduleSerial === undefined) return;
    for (const log of allLogs) {
      void queryClient.prefetchQuery(createCopiedQueryOptions(services, moduleSerial, log));
    }
  }, [moduleSerial, queryClient, services]);
}

/**
 * Keeps the open crane's copies current whether or not their screens were opened, because a
 * technician locks out the power before reading them.
 */
export function useCraneSync(moduleSerial: string): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { session, liveSignals } = services;
  const getKey = (resource: AnyResource) => getResourceKey(moduleSerial, resource);

  useQueries({
    queries: allResources.map((resource) => ({
      ...createCopiedQueryOptions(services, moduleSerial, resource),
      notifyOnChangeProps: [],
    })),
  });

  function refreshResources(resources: AnyResource[]) {
    for (const resource of resources) void refreshQueries(queryClient, getKey(resource));
  }

  /** Reads beside the query, so that an unchanged log causes no render and no file write. */
  async function refreshLogIfChanged(connection: ModuleConnection, log: AnyResource) {
    const query = queryClient.getQueryState<CachedCopy<unknown>>(getKey(log));
    if (!query?.data || query.fetchStatus !== 'idle') return;
    const { value } = query.data;
    // After a failed read the next check tries again.
    if (isDeepEqual(value, await log.fetch(connection, value).catch(() => value))) return;
    refreshResources(log === runLogResource ? [log, usageResource] : [log]);
  }

  /** Reads beside the query, whose own refetch would replace the error with the loading state. */
  async function retryFirstRead(connection: ModuleConnection, resource: AnyResource) {
    const isReadable = await queryClient.fetchQuery({
      queryKey: [moduleSerial, 'retry', resource.name],
      queryFn: () =>
        resource.fetch(connection, undefined).then(
          () => true,
          () => false,
        ),
    });
    if (isReadable) refreshResources([resource]);
  }

  function pollResource(connection: ModuleConnection, resource: AnyResource) {
    const queryKey = getKey(resource);
    const query = queryClient.getQueryState(queryKey);
    const hasFailed = query?.status === 'error';
    if (hasFailed && !query.data) {
      // A new connection cancels the retry, and reads everything by itself.
      retryFirstRead(connection, resource).catch(() => undefined);
    } else if (hasFailed || resource === activeFaultsResource) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  function checkLogs(logs: AnyResource[]) {
    const connection = session.findConnection(moduleSerial);
    if (!connection || !liveSignals.getDriveStatus()) return;
    for (const log of logs) void refreshLogIfChanged(connection, log);
  }

  const handleStatus = useEffectEvent((previous: DriveStatus | null, current: DriveStatus) => {
    if (previous) return refreshResources(listChangedResources(previous, current));
    // The stream paused, as it does in the background, so anything may have happened.
    refreshResources([activeFaultsResource]);
    checkLogs(allLogs);
  });

  useEffect(() => {
    let previousStatus = liveSignals.getDriveStatus();
    let previousConnection = previousStatus && session.findConnection(moduleSerial);
    return liveSignals.subscribe(() => {
      const status = liveSignals.getDriveStatus();
      const connection = session.findConnection(moduleSerial);
      // A new connection reads everything by itself.
      if (status && connection && connection === previousConnection) {
        handleStatus(previousStatus, status);
      }
      previousStatus = status;
      if (status) previousConnection = connection;
    });
  }, [liveSignals, moduleSerial, session]);

  useInterval(() => checkLogs(allLogs), logCheckIntervalMs);

  useInterval(() => {
    const connection = session.findConnection(moduleSerial);
    const status = liveSignals.getDriveStatus();
    if (!connection || !status) return;
    // A failed probe ends the connection, which the session reports.
    connection.refreshStatus().catch(() => undefined);
    for (const resource of allResources) pollResource(connection, resource);
    // The trend of a trip is logged only after its post-run period.
    if (status.hasFault || status.hasAlarm) checkLogs([...faultLogs, trendLogResource]);
  }, pollIntervalMs);
}
