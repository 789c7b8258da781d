import * as v from 'valibot';

import { signalDefinitionSchema } from '../../utils/drive/signals';
import type { Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import { useCopiedQuery, type CopiedResource } from './copiedResource';

type SignalList = components['schemas']['SignalList'];

const schema: Schema<SignalList> = v.object({ signals: v.array(signalDefinitionSchema) });

export const signalsResource: CopiedResource<SignalList> = {
  name: 'signals',
  version: 1,
  schema,
  staleTimeMs: Infinity,
  fetch: (connection) => connection.read('/signals', schema),
};

export const useSignals = (moduleSerial: string) => useCopiedQuery(moduleSerial, signalsResource);
