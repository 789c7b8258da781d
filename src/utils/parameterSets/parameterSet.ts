import * as v from 'valibot';

import { AppError } from '../appError';
import { parseJson } from '../parseJson';
import { countSchema, finiteNumberSchema, timestampSchema } from '../schemas';

const headerEntries = {
  // An id becomes part of request paths and storage keys.
  id: v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/)),
  name: v.string(),
  kind: v.picklist(['user', 'backup', 'commissioning']),
  driveModel: v.string(),
  firmware: v.nullable(v.string()),
  createdAt: timestampSchema,
  source: v.picklist(['drive', 'file']),
  sourceSerial: v.nullable(v.string()),
};

export const parameterSetSchema = v.object({
  ...headerEntries,
  values: v.array(v.object({ code: v.string(), value: finiteNumberSchema })),
});

export const setSummarySchema = v.object({ ...headerEntries, valueCount: countSchema });

/** The values are one JSON string, so that start-up neither parses nor validates them. */
export const packedSetSchema = v.object({ ...setSummarySchema.entries, packedValues: v.string() });

const valuesByCodeSchema = v.record(v.string(), finiteNumberSchema);

/** The values of a set never change, and its copies on phones and modules share its `id`. */
export type ParameterSet = v.InferOutput<typeof parameterSetSchema>;
export type SetValue = ParameterSet['values'][number];
export type SetKind = ParameterSet['kind'];
export type SetSummary = v.InferOutput<typeof setSummarySchema>;
export type PackedSet = v.InferOutput<typeof packedSetSchema>;

export type SetLocation = 'phone' | 'module';

/** Identifies one copy of a set. `module` is the module of the open crane. */
export interface SetReference {
  location: SetLocation;
  id: string;
}

export function packValues(values: readonly SetValue[]): string {
  return JSON.stringify(Object.fromEntries(values.map(({ code, value }) => [code, value])));
}

export function packSet({ values, ...header }: ParameterSet): PackedSet {
  return { ...header, valueCount: values.length, packedValues: packValues(values) };
}

export function unpackSet({ valueCount, packedValues, ...header }: PackedSet): ParameterSet {
  const result = v.safeParse(valuesByCodeSchema, parseJson(packedValues));
  const entries = result.success ? Object.entries(result.output) : [];
  if (entries.length !== valueCount) {
    throw new AppError('INVALID_FILE', `Set ${header.id} lacks its ${valueCount} values`, {
      fileProblem: 'This set is damaged. Copy it from the module or import it again.',
    });
  }
  return { ...header, values: entries.map(([code, value]) => ({ code, value })) };
}

export function sortNewestFirst<Summary extends SetSummary>(sets: readonly Summary[]): Summary[] {
  return sets
    .map((set) => ({ set, createdAtMs: Date.parse(set.createdAt) }))
    .sort((left, right) => right.createdAtMs - left.createdAtMs)
    .map(({ set }) => set);
}

/** A model that was typed into a file can differ in letter case. */
export function isSameDriveModel(left: string, right: string): boolean {
  return left.toUpperCase() === right.toUpperCase();
}
