import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DriveStatus } from '../../utils/driveStatus';
import { useServices } from '../ServicesContext';
import { activeFaultsResource } from './activeFaults';
import { createCopiedQueryOptions, getResourceKey, type CopiedResource } from './copiedResource';
import { dutyResource } from './duty';
import { faultCatalogResource } from './faultCatalog';
import { faultLogResources, runLogResource } from './logs';
import { refreshQueries } from './queryClient';
import { signalsResource } from './signals';
import { trendLogResource } from './trendLog';
import { usageResource } from './usage';
import { useInterval } from './useInterval';

/** Catches what no status bit shows: a second alarm, or a change made on another phone. */
const pollIntervalMs = 5000;

type AnyResource = CopiedResource<unknown>;

const faultResources: AnyResource[] = [activeFaultsResource, ...Object.values(faultLogResources)];
const runResources: AnyResource[] = [usageResource, runLogResource, trendLogResource];
const staticResources: AnyResource[] = [signalsResource, faultCatalogResource, dutyResource];
const allResources = [...faultResources, ...staticResources, ...runResources];

function listChangedResources(previous: DriveStatus, current: DriveStatus): AnyResource[] {
  const hasFaultChanged =
    previous.hasFault !== current.hasFault || previous.hasAlarm !== current.hasAlarm;
  const hasRunEnded = previous.isRunning && !current.isRunning;
  return [...(hasFaultChanged ? faultResources : []), ...(hasRunEnded ? runResources : [])];
}

/**
 * Keeps the open crane's copies current whether or not their screens were opened, because a
 * technician locks out the power before reading them.
 */
export function useCraneSync(moduleSerial: string): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { session, liveSignals } = services;

  useQueries({
    queries: allResources.map((resource) => ({
      ...createCopiedQueryOptions(services, moduleSerial, resource),
      notifyOnChangeProps: [],
    })),
  });

  useEffect(() => {
    let previousStatus = liveSignals.getDriveStatus();
    return liveSignals.subscribe(() => {
      const status = liveSignals.getDriveStatus();
      if (!status) return;
      for (const resource of listChangedResources(previousStatus ?? status, status)) {
        void refreshQueries(queryClient, getResourceKey(moduleSerial, resource));
      }
      previousStatus = status;
    });
  }, [liveSignals, moduleSerial, queryClient]);

  useInterval(() => {
    const connection = session.findConnection(moduleSerial);
    const status = liveSignals.getDriveStatus();
    if (!connection || !status) return;
    // A failed probe ends the connection, which the session reports.
    connection.refreshStatus().catch(() => undefined);
    const polledResources = status.hasFault || status.hasAlarm ? faultResources : [];
    for (const resource of allResources) {
      const queryKey = getResourceKey(moduleSerial, resource);
      const hasFailed = queryClient.getQueryState(queryKey)?.status === 'error';
      if (hasFailed || resource === activeFaultsResource || polledResources.includes(resource)) {
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    }
  }, pollIntervalMs);
}
