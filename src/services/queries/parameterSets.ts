import type { QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';

import {
  parameterSetSchema,
  sortNewestFirst,
  type ParameterSet,
} from '../../utils/parameterSets/parameterSet';
import {
  listModuleSets,
  readModuleSet,
  setListSchema,
  type ModuleSetList,
} from '../module/moduleSets';
import { getResourceKey, useCopiedQuery, type CopiedResource } from './copiedResource';
import { refreshQueries } from './queryClient';

export const moduleSetsResource: CopiedResource<ModuleSetList> = {
  name: 'moduleSets',
  version: 1,
  schema: setListSchema,
  fetch: listModuleSets,
};

export const commissioningSetResource: CopiedResource<ParameterSet | null> = {
  name: 'commissioningSet',
  version: 1,
  schema: v.nullable(parameterSetSchema),
  async fetch(connection, previous) {
    const { sets } = await listModuleSets(connection);
    // A set that was copied from another crane keeps its kind.
    const newest = sortNewestFirst(sets).find(
      ({ kind, sourceSerial }) => kind === 'commissioning' && sourceSerial === connection.serial,
    );
    if (!newest) return null;
    if (previous?.id === newest.id) return { ...previous, name: newest.name };
    return readModuleSet(connection, newest.id);
  },
};

/** The crane's newest commissioning set with its values. `data.value` is null without one. */
export function useCommissioningSet(moduleSerial: string) {
  return useCopiedQuery(moduleSerial, commissioningSetResource);
}

/** To be called after any change of the sets on the module. */
export async function refreshModuleSets(queryClient: QueryClient, moduleSerial: string) {
  await Promise.all(
    [moduleSetsResource, commissioningSetResource].map((resource) =>
      refreshQueries(queryClient, getResourceKey(moduleSerial, resource)),
    ),
  );
}
