import { usageCountersSchema } from '../../utils/history/usageCounters';
import type { components } from '../generated/moduleApi';
import { useCopiedQuery, type CopiedResource } from './copiedResource';

export const usageResource: CopiedResource<components['schemas']['Usage']> = {
  name: 'usage',
  version: 1,
  schema: usageCountersSchema,
  fetch: (connection) => connection.read('/usage', usageCountersSchema),
};

export const useUsage = (moduleSerial: string) => useCopiedQuery(moduleSerial, usageResource);
