import * as v from 'valibot';

import { parameterSchema, type Parameter } from '../../utils/parameters/parameter';
import type { ParameterChange } from '../../utils/parameters/parameterChange';
import type { Schema } from '../../utils/schemas';
import type { CoreServices } from '../coreServices';
import type { components } from '../generated/moduleApi';
import type { ModuleConnection } from './connection';
import { writeChanges, type WriteOptions } from './parameterWrite';

const parameterListSchema: Schema<components['schemas']['ParameterList']> = v.object({
  parameters: v.pipe(
    v.array(parameterSchema),
    v.check(
      (parameters) => new Set(parameters.map(({ code }) => code)).size === parameters.length,
      'parameters holds a code twice',
    ),
  ),
});

export type ParameterService = ReturnType<typeof createParameterService>;

export function createParameterService({ liveSignals }: CoreServices) {
  const readConnections = new WeakMap<readonly Parameter[], ModuleConnection>();

  return {
    async readAll(connection: ModuleConnection): Promise<Parameter[]> {
      const { parameters } = await connection.read('/params', parameterListSchema);
      readConnections.set(parameters, connection);
      return parameters;
    },

    /** True for a result of `readAll` until the connection that it was read over ends. */
    isCurrent: (parameters: readonly Parameter[]) =>
      readConnections.get(parameters)?.isOpen() ?? false,

    writeChanges: (
      connection: ModuleConnection,
      changes: readonly ParameterChange[],
      options: WriteOptions = {},
    ) => writeChanges(connection, liveSignals, changes, options),
  };
}
