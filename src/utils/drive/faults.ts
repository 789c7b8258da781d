import * as v from 'valibot';

import { countSchema, finiteNumberSchema, timestampSchema } from '../schemas';

const faultKindSchema = v.picklist(['fault', 'alarm']);

export type FaultKind = v.InferOutput<typeof faultKindSchema>;

export const faultDefinitionSchema = v.object({
  code: v.string(),
  kind: faultKindSchema,
  name: v.string(),
  description: v.string(),
  steps: v.array(v.object({ text: v.string(), parameterCodes: v.array(v.string()) })),
});

export type FaultDefinition = v.InferOutput<typeof faultDefinitionSchema>;

const occurrenceEntries = {
  index: countSchema,
  occurredAt: timestampSchema,
  runIndex: v.nullable(countSchema),
  /** The signal values at the trip, by signal id. */
  signals: v.record(v.string(), finiteNumberSchema),
};

const activeFaultSchema = v.object({ ...faultDefinitionSchema.entries, ...occurrenceEntries });

export type ActiveFault = v.InferOutput<typeof activeFaultSchema>;

export const activeFaultsSchema = v.object({
  fault: v.nullable(activeFaultSchema),
  alarms: v.array(activeFaultSchema),
});

export type ActiveFaults = v.InferOutput<typeof activeFaultsSchema>;

export const faultLogEntrySchema = v.object({
  ...occurrenceEntries,
  code: v.string(),
  kind: faultKindSchema,
  clearedAt: v.nullable(timestampSchema),
});

export type FaultLogEntry = v.InferOutput<typeof faultLogEntrySchema>;

/** One code can be both a fault and an alarm, with different meanings. */
export function findFaultDefinition(
  catalog: readonly FaultDefinition[],
  { code, kind }: { code: string; kind: FaultKind },
): FaultDefinition | undefined {
  return catalog.find((definition) => definition.code === code && definition.kind === kind);
}

export function formatFaultTitle({ code, name }: Pick<FaultDefinition, 'code' | 'name'>): string {
  return `${code} · ${name}`;
}

const weekMs = 7 * 24 * 3600 * 1000;

/** How often the code was logged in the 7 days up to `moduleNowMs`, on the module clock. */
export function countRecentOccurrences(
  entries: readonly FaultLogEntry[],
  code: string,
  moduleNowMs: number,
): number {
  return entries.filter(
    (entry) => entry.code === code && Math.abs(moduleNowMs - Date.parse(entry.occurredAt)) < weekMs,
  ).length;
}

/** Ignores case. An exact code comes first, then other codes, then names and descriptions. */
export function searchFaults(
  catalog: readonly FaultDefinition[],
  query: string,
): FaultDefinition[] {
  const needle = query.trim().toLowerCase();
  function getRank({ code, name, description }: FaultDefinition): number {
    const matches = [code, name, description].map((text) => text.toLowerCase().includes(needle));
    return [code.toLowerCase() === needle, ...matches].indexOf(true);
  }
  return catalog
    .filter((definition) => getRank(definition) >= 0)
    .sort((left, right) => getRank(left) - getRank(right));
}
