import * as v from 'valibot';

import { calendarDateSchema, finiteNumberSchema, serialSchema, timestampSchema } from '../schemas';

export const maxPinnedSignalCount = 8;

const defaultPinnedSignals = [
  'outputFrequency',
  'outputCurrent',
  'load',
  'dcBusVoltage',
  'motorSpeed',
  'inputs',
];

const identityEntries = {
  serial: serialSchema,
  craneName: v.string(),
  ssid: v.string(),
  driveModel: v.string(),
  firmware: v.string(),
  ratedCurrentA: finiteNumberSchema,
  commissioned: v.boolean(),
  installDate: v.nullable(calendarDateSchema),
  incompleteWrite: v.nullable(
    v.object({ setName: v.string(), backupSetId: v.string(), startedAt: timestampSchema }),
  ),
};

export const moduleStatusSchema = v.object({
  ...identityEntries,
  // The age of each sample is derived from it, and ISO 8601 has forms that `Date` rejects.
  clock: v.pipe(
    timestampSchema,
    v.check((clock) => !Number.isNaN(Date.parse(clock))),
  ),
});

export type ModuleStatus = v.InferOutput<typeof moduleStatusSchema>;

/** What the phone remembers of a module: its last status, and the user's choices for it. */
export const savedModuleSchema = v.object({
  ...identityEntries,
  lastConnectedAt: timestampSchema,
  pinnedSignals: v.pipe(v.array(v.string()), v.maxLength(maxPinnedSignalCount)),
});

export type SavedModule = v.InferOutput<typeof savedModuleSchema>;

export function createSavedModule(
  status: ModuleStatus,
  lastConnectedAt: string,
  pinnedSignals = defaultPinnedSignals,
): SavedModule {
  const { clock: _clock, ...identity } = status;
  return { ...identity, lastConnectedAt, pinnedSignals };
}
