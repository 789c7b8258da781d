import * as v from 'valibot';

import { parameterSchema } from '../parameters/parameter';
import { countSchema, finiteNumberSchema } from '../schemas';

export const keypadLineCount = 2;
export const keypadLineLength = 16;

const pendingWriteSchema = v.object({
  ...v.pick(parameterSchema, ['code', 'name', 'unit', 'decimals', 'options', 'isSafetyRelevant'])
    .entries,
  oldValue: finiteNumberSchema,
  newValue: finiteNumberSchema,
});

export const keypadDisplaySchema = v.object({
  lines: v.pipe(v.array(v.pipe(v.string(), v.length(keypadLineLength))), v.length(keypadLineCount)),
  cursor: v.nullable(v.object({ row: countSchema, column: countSchema })),
  displayId: v.string(),
  /** What ENTER would store. */
  pendingWrite: v.nullable(pendingWriteSchema),
});

export type KeypadDisplay = v.InferOutput<typeof keypadDisplaySchema>;
export type PendingWrite = v.InferOutput<typeof pendingWriteSchema>;
export type KeypadKey = 'up' | 'down' | 'left' | 'right' | 'enter' | 'escape';
