import * as v from 'valibot';

import { finiteNumberSchema } from '../schemas';
import { indexByCode, parameterSchema, type Parameter } from './parameter';
import { listChanges, type ParameterChange } from './parameterChange';

/** A value that differs between two reads, and that no write of this phone has reported. */
const visitChangeSchema = v.object({
  code: v.string(),
  previousValue: finiteNumberSchema,
  previousReadAtMs: finiteNumberSchema,
  detectedAtMs: finiteNumberSchema,
});

export const parameterReadingSchema = v.object({
  parameters: v.array(parameterSchema),
  readAtMs: finiteNumberSchema,
  visitChanges: v.array(visitChangeSchema),
});

export type ParameterReading = v.InferOutput<typeof parameterReadingSchema>;

interface NewRead {
  parameters: Parameter[];
  readAtMs: number;
  /** For the read that follows a write of this phone: the drive before that write. */
  beforeWrite?: readonly Parameter[];
}

/** A visit change stays listed until its parameter changes again, so that none goes unseen. */
export function createNextReading(
  previous: ParameterReading | undefined,
  { parameters, readAtMs, beforeWrite = [] }: NewRead,
): ParameterReading {
  if (!previous) return { parameters, readAtMs, visitChanges: [] };
  const differences = listChanges(previous.parameters, parameters).map(({ parameter }) => ({
    code: parameter.code,
    previousValue: parameter.value,
    previousReadAtMs: previous.readAtMs,
    detectedAtMs: readAtMs,
  }));
  const differencesByCode = indexByCode(differences);
  const keptChanges = previous.visitChanges.filter(({ code }) => !differencesByCode.has(code));
  const ownCodes = new Set(
    listChanges(beforeWrite, parameters).map(({ parameter }) => parameter.code),
  );
  const visitChanges = [...keptChanges, ...differences].filter(({ code }) => !ownCodes.has(code));
  return { parameters, readAtMs, visitChanges };
}

export interface VisitSummary {
  changes: ParameterChange[];
  /** The read that the oldest change is compared with. */
  sinceMs: number;
}

/** Identifies the visit changes by the reads that detected them. */
export function listDetectionTimesMs({ visitChanges }: ParameterReading): number[] {
  return [...new Set(visitChanges.map((change) => change.detectedAtMs))];
}

/** The visit changes that the user has not reviewed, or null without any. */
export function summarizeVisitChanges(
  { parameters, visitChanges }: ParameterReading,
  reviewedDetectionTimesMs: readonly number[],
): VisitSummary | null {
  const unreviewed = visitChanges.filter(
    ({ detectedAtMs }) => !reviewedDetectionTimesMs.includes(detectedAtMs),
  );
  const unreviewedByCode = indexByCode(unreviewed);
  const changes = parameters.flatMap((parameter) => {
    const value = unreviewedByCode.get(parameter.code)?.previousValue;
    return value === undefined
      ? []
      : [{ parameter: { ...parameter, value }, newValue: parameter.value }];
  });
  if (changes.length === 0) return null;
  return { changes, sinceMs: Math.min(...unreviewed.map((change) => change.previousReadAtMs)) };
}
