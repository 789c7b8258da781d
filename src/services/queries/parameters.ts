import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import {
  createNextReading,
  parameterReadingSchema,
  type ParameterReading,
} from '../../utils/parameterReading';
import type { Services } from '../createServices';
import { useServices } from '../ServicesContext';
import { createCopiedQueryOptions, getResourceKey } from './copiedResource';
import { refreshQueries } from './queryClient';

export const parameterReadingKind = {
  name: 'parameters',
  version: 1,
  schema: parameterReadingSchema,
};

export function createParametersQueryOptions(services: Services, moduleSerial: string) {
  return createCopiedQueryOptions<ParameterReading>(services, moduleSerial, {
    ...parameterReadingKind,
    async fetch(connection, previous) {
      const parameters = await services.parameters.readAll(connection);
      return createNextReading(previous, {
        parameters,
        readAtMs: services.adapters.clock.now(),
        isSameVisit: previous !== undefined && services.parameters.isCurrent(previous.parameters),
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

/** Call after anything that may have changed a value. Resolves once mounted readers have it. */
export function refreshParameters(queryClient: QueryClient, moduleSerial: string): Promise<void> {
  return refreshQueries(queryClient, getResourceKey(moduleSerial, parameterReadingKind));
}
