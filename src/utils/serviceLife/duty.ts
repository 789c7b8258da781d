import * as v from 'valibot';

import { calendarDateSchema, countSchema, nonNegativeSchema, positiveSchema } from '../schemas';

export const hoistClasses = ['M3', 'M4', 'M5', 'M6', 'M7', 'M8'] as const;
export const loadSpectra = ['L1', 'L2', 'L3', 'L4'] as const;
export const baselineKinds = ['new', 'logbook', 'estimate', 'overhaul'] as const;

export type HoistClass = (typeof hoistClasses)[number];
export type LoadSpectrum = (typeof loadSpectra)[number];
export type BaselineKind = (typeof baselineKinds)[number];

const baselineSchema = v.object({
  id: v.string(),
  kind: v.picklist(baselineKinds),
  date: calendarDateSchema,
  baselineFullLoadH: nonNegativeSchema,
  recordedAtBaselineH: nonNegativeSchema,
  previousDesignLifeH: v.nullable(positiveSchema),
});

export type Baseline = v.InferOutput<typeof baselineSchema>;

/** The module adds the other fields when it stores the baseline. */
export type BaselineInput = Pick<Baseline, 'id' | 'kind' | 'date' | 'baselineFullLoadH'>;

const dutySchema = v.object({
  hoistClass: v.picklist(hoistClasses),
  designSpectrum: v.picklist(loadSpectra),
  ratedLoadKg: positiveSchema,
  designLifeH: positiveSchema,
  /** Oldest first. The last one counts. */
  baselines: v.pipe(v.array(baselineSchema), v.nonEmpty()),
});

export type Duty = v.InferOutput<typeof dutySchema>;
export type DutyRating = Omit<Duty, 'baselines'>;

/** `duty` is null before commissioning. */
export const dutyRecordSchema = v.object({ revision: countSchema, duty: v.nullable(dutySchema) });

export type DutyRecord = v.InferOutput<typeof dutyRecordSchema>;

/** The nominal factor (`kmClass`) belongs to the load spectrum, whatever the hoist class. */
export const nominalSpectrumFactors: Record<LoadSpectrum, number> = {
  L1: 0.125,
  L2: 0.25,
  L3: 0.5,
  L4: 1,
};

const designLifeTableH: Record<HoistClass, Record<LoadSpectrum, number>> = {
  M3: { L1: 3200, L2: 1600, L3: 800, L4: 400 },
  M4: { L1: 6300, L2: 3200, L3: 1600, L4: 800 },
  M5: { L1: 12_500, L2: 6300, L3: 3200, L4: 1600 },
  M6: { L1: 25_000, L2: 12_500, L3: 6300, L4: 3200 },
  M7: { L1: 50_000, L2: 25_000, L3: 12_500, L4: 6300 },
  M8: { L1: 100_000, L2: 50_000, L3: 25_000, L4: 12_500 },
};

/** The default design life, which is also the maximum. */
export function getTableDesignLifeH(hoistClass: HoistClass, spectrum: LoadSpectrum): number {
  return designLifeTableH[hoistClass][spectrum];
}

export function getNewestBaseline({ baselines }: Duty): Baseline {
  const baseline = baselines.at(-1);
  if (!baseline) throw new Error('duty.baselines must have at least one entry');
  return baseline;
}
