import * as v from 'valibot';

import { countSchema, nonNegativeSchema } from '../schemas';

/** The module's lifetime counters, which no log rollover lowers. */
export const usageCountersSchema = v.object({
  runSeconds: nonNegativeSchema,
  runCount: countSchema,
  powerOnSeconds: nonNegativeSchema,
  loadBins: v.array(v.object({ loadPct: nonNegativeSchema, runSeconds: nonNegativeSchema })),
});

export type UsageCounters = v.InferOutput<typeof usageCountersSchema>;
