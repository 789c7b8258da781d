import * as v from 'valibot';

export type Schema<Value> = v.GenericSchema<unknown, Value>;

export const finiteNumberSchema = v.pipe(v.number(), v.finite());

export const nonNegativeSchema = v.pipe(finiteNumberSchema, v.minValue(0));
export const positiveSchema = v.pipe(finiteNumberSchema, v.gtValue(0));
export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** `YYYY-MM-DD`. */
export const calendarDateSchema = v.pipe(v.string(), v.isoDate());

/** An ISO 8601 date and time with its offset. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A serial becomes part of file paths and storage keys. */
export const serialSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w.-]{0,63}$/));
