import * as v from 'valibot';

import { calendarDateSchema, countSchema, finiteNumberSchema } from './schemas';

const positiveSchema = v.pipe(finiteNumberSchema, v.gtValue(0));
const hoursSchema = v.pipe(finiteNumberSchema, v.minValue(0));

const baselineSchema = v.object({
  id: v.string(),
  kind: v.picklist(['new', 'logbook', 'estimate', 'overhaul']),
  date: calendarDateSchema,
  baselineFullLoadH: hoursSchema,
  recordedAtBaselineH: hoursSchema,
  previousDesignLifeH: v.nullable(positiveSchema),
});

export type Baseline = v.InferOutput<typeof baselineSchema>;

const dutySchema = v.object({
  hoistClass: v.picklist(['M3', 'M4', 'M5', 'M6', 'M7', 'M8']),
  designSpectrum: v.picklist(['L1', 'L2', 'L3', 'L4']),
  ratedLoadKg: positiveSchema,
  designLifeH: positiveSchema,
  /** Oldest first. The last one counts. */
  baselines: v.pipe(v.array(baselineSchema), v.nonEmpty()),
});

export type Duty = v.InferOutput<typeof dutySchema>;

/** `duty` is null before commissioning. */
export const dutyRecordSchema = v.object({ revision: countSchema, duty: v.nullable(dutySchema) });
