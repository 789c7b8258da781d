import { dutyRecordSchema } from '../../utils/duty';
import type { components } from '../generated/moduleApi';
import { useCopiedQuery, type CopiedResource } from './copiedResource';

export const dutyResource: CopiedResource<components['schemas']['DutyRecord']> = {
  name: 'duty',
  version: 1,
  schema: dutyRecordSchema,
  fetch: (connection) => connection.read('/duty', dutyRecordSchema),
};

export const useDuty = (moduleSerial: string) => useCopiedQuery(moduleSerial, dutyResource);
