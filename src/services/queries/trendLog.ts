import * as v from 'valibot';

import { createLogSchema } from '../../utils/history/eventLog';
import { countSchema, type Schema } from '../../utils/schemas';
import { trendLogEntrySchema } from '../../utils/trends/trendEntry';
import type { components } from '../generated/moduleApi';
import { useCopiedQuery } from './copiedResource';
import { createLogResource } from './logResource';

const schema: Schema<components['schemas']['TrendLogPage']> = v.object({
  ...createLogSchema(trendLogEntrySchema).entries,
  usedBytes: countSchema,
  capacityBytes: countSchema,
});

export const trendLogResource = createLogResource({ name: 'trendLog', path: '/trend', schema });

export const useTrendLog = (moduleSerial: string) => useCopiedQuery(moduleSerial, trendLogResource);
