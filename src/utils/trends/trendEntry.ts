import * as v from 'valibot';

import { countSchema, finiteNumberSchema, positiveSchema, timestampSchema } from '../schemas';

export const trendLogEntrySchema = v.object({
  index: countSchema,
  id: countSchema,
  runIndex: countSchema,
  startAt: timestampSchema,
  channels: v.array(v.string()),
  sampleHz: positiveSchema,
  sampleCount: countSchema,
  sizeBytes: countSchema,
  preRunS: finiteNumberSchema,
  postRunS: finiteNumberSchema,
  /** Seconds from the first sample to the fault that ended the run. */
  tripOffsetS: v.nullable(finiteNumberSchema),
  tripCode: v.nullable(v.string()),
});

export type TrendLogEntry = v.InferOutput<typeof trendLogEntrySchema>;
