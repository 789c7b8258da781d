import * as v from 'valibot';

import { AppError, isUnconfirmed } from '../../utils/appError';
import {
  parameterSetSchema,
  setSummarySchema,
  type ParameterSet,
  type SetSummary,
} from '../../utils/parameterSets/parameterSet';
import { createUniqueName } from '../../utils/parameterSets/parameterSetName';
import { countSchema, type Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection, WriteRequest } from './connection';

type Schemas = components['schemas'];

export type ModuleSetList = Schemas['ParameterSetList'];

export const setListSchema: Schema<ModuleSetList> = v.object({
  sets: v.array(setSummarySchema),
  capacity: countSchema,
});

const setSchema: Schema<Schemas['ParameterSet']> = parameterSetSchema;

const getSetPath = (id: string) => `/sets/${encodeURIComponent(id)}`;

export function listModuleSets(connection: ModuleConnection): Promise<ModuleSetList> {
  return connection.read('/sets', setListSchema);
}

export async function readModuleSet(connection: ModuleConnection, id: string) {
  const set = await connection.read(getSetPath(id), setSchema);
  if (set.id !== id) throw new AppError('MALFORMED_RESPONSE', `Set ${set.id} is not set ${id}`);
  return set;
}

/** Sends the request once. Without a response, the list decides whether it was applied. */
async function writeAndConfirm(
  connection: ModuleConnection,
  request: WriteRequest,
  responseSchema: Schema<unknown>,
  isApplied: (sets: SetSummary[]) => boolean,
): Promise<void> {
  try {
    await connection.write(request, responseSchema);
  } catch (error) {
    const list = isUnconfirmed(error) && (await listModuleSets(connection).catch(() => null));
    if (!list || !isApplied(list.sets)) throw error;
  }
}

function writeSet(
  connection: ModuleConnection,
  method: 'PUT' | 'PATCH',
  id: string,
  body: Schemas['ParameterSetWrite'] | Schemas['ParameterSetRename'],
): Promise<void> {
  return writeAndConfirm(
    connection,
    { method, path: getSetPath(id), body },
    setSummarySchema,
    (sets) => sets.some((stored) => stored.id === id && stored.name === body.name),
  );
}

/** Resolves to the set's name on the module. A set that is there already is left as it is. */
export async function addModuleSet(connection: ModuleConnection, set: ParameterSet) {
  const { id, ...content } = set;
  const { sets } = await listModuleSets(connection);
  const existing = sets.find((stored) => stored.id === id);
  if (existing) return existing.name;
  const name = createUniqueName(set.name, sets);
  await writeSet(connection, 'PUT', id, { ...content, name });
  return name;
}

export function renameModuleSet(connection: ModuleConnection, id: string, name: string) {
  return writeSet(connection, 'PATCH', id, { name });
}

export function deleteModuleSet(connection: ModuleConnection, id: string): Promise<void> {
  return writeAndConfirm(
    connection,
    { method: 'DELETE', path: getSetPath(id) },
    v.undefined(),
    (sets) => sets.every((stored) => stored.id !== id),
  );
}
