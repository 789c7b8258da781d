import { faultLogEntrySchema, type FaultKind } from '../../utils/drive/faults';
import { createLogSchema, runLogEntrySchema } from '../../utils/history/eventLog';
import type { Schema } from '../../utils/schemas';
import type { components } from '../generated/moduleApi';
import { useCopiedQuery } from './copiedResource';
import { createLogResource } from './logResource';

type Schemas = components['schemas'];

const faultLogSchema: Schema<Schemas['FaultLogPage']> = createLogSchema(faultLogEntrySchema);
const runLogSchema: Schema<Schemas['RunLogPage']> = createLogSchema(runLogEntrySchema);

function createFaultLogResource(name: string, path: string) {
  return createLogResource({
    name,
    path,
    schema: faultLogSchema,
    isEntryOpen: (entry) => entry.clearedAt === null,
  });
}

export const faultLogResources = {
  fault: createFaultLogResource('faultLog', '/log/faults'),
  alarm: createFaultLogResource('alarmLog', '/log/alarms'),
};

export const runLogResource = createLogResource({
  name: 'runLog',
  path: '/log/runs',
  schema: runLogSchema,
});

export const useFaultLog = (moduleSerial: string, kind: FaultKind) =>
  useCopiedQuery(moduleSerial, faultLogResources[kind]);

export const useRunLog = (moduleSerial: string) => useCopiedQuery(moduleSerial, runLogResource);
