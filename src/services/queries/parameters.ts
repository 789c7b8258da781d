import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Parameter } from '../../utils/parameters/parameter';
import {
  createNextReading,
  parameterReadingSchema,
  type ParameterReading,
} from '../../utils/parameters/parameterReading';
import type { Services } from '../createServices';
import { useServices } from '../ServicesContext';
import { createCopiedQueryOptions, getResourceKey } from './copiedResource';
import { refreshQueries } from './queryClient';

const parameterReadingKind = {
  name: 'parameters',
  version: 1,
  schema: parameterReadingSchema,
};

export function createParametersQueryOptions(
  services: Services,
  moduleSerial: string,
  beforeWrite?: readonly Parameter[],
) {
  return createCopiedQueryOptions<ParameterReading>(services, moduleSerial, {
    ...parameterReadingKind,
    async fetch(connection, previous) {
      const parameters = await services.parameters.readAll(connection);
      return createNextReading(previous, {
        parameters,
        readAtMs: services.adapters.clock.now(),
        // After a connection loss, anyone may have made the changes.
        beforeWrite:
          beforeWrite && services.parameters.isCurrent(beforeWrite) ? beforeWrite : undefined,
      });
    },
  });
}

/**
 * The drive's parameters, or offline the ones that this phone last read. `reading` is undefined
 * until there are any. Only while `isCurrent` may its values be edited or written against.
 */
export function useParameters(moduleSerial: string) {
  const services = useServices();
  const query = useQuery(createParametersQueryOptions(services, moduleSerial));
  const reading = query.data?.value;
  const isFromOpenConnection = useSyncExternalStore(
    services.session.subscribe,
    () => reading !== undefined && services.parameters.isCurrent(reading.parameters),
  );
  return { query, reading, isCurrent: isFromOpenConnection && !query.isError };
}

/** Reads the whole drive after a write of this phone, for every screen. Null when that fails. */
export async function readAfterWrite(
  services: Services,
  queryClient: QueryClient,
  moduleSerial: string,
  beforeWrite: readonly Parameter[],
): Promise<Parameter[] | null> {
  const options = createParametersQueryOptions(services, moduleSerial, beforeWrite);
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  const cachedCopy = queryClient.getQueryData(options.queryKey);
  // The query reports a failure to its screens. Offline it returns the cached copy.
  const copy = await queryClient.fetchQuery(options).catch(() => cachedCopy);
  if (!copy || copy === cachedCopy) return null;
  return services.parameters.isCurrent(copy.value.parameters) ? copy.value.parameters : null;
}

/** Call when someone else may have changed a value. Resolves once mounted readers have it. */
export function refreshParameters(queryClient: QueryClient, moduleSerial: string): Promise<void> {
  return refreshQueries(queryClient, getResourceKey(moduleSerial, parameterReadingKind));
}
