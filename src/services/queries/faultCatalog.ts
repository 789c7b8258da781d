import * as v from 'valibot';

import { faultDefinitionSchema } from '../../utils/drive/faults';
import type { Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import { useCopiedQuery, type CopiedResource } from './copiedResource';

type FaultCatalog = components['schemas']['FaultCatalog'];

const schema: Schema<FaultCatalog> = v.object({ entries: v.array(faultDefinitionSchema) });

export const faultCatalogResource: CopiedResource<FaultCatalog> = {
  name: 'faultCatalog',
  version: 1,
  schema,
  staleTimeMs: Infinity,
  fetch: (connection) => connection.read('/fault/catalog', schema),
};

export const useFaultCatalog = (moduleSerial: string) =>
  useCopiedQuery(moduleSerial, faultCatalogResource);
