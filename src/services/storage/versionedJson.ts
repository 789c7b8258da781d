import * as v from 'valibot';

import { parseJson } from '../../utils/parseJson';
import type { RecordKind } from '../../utils/recordKind';

const envelopeSchema = v.object({ version: v.number(), data: v.unknown() });

export type DecodedJson<Value> =
  { status: 'valid'; value: Value } | { status: 'corrupt' | 'newer' };

export function encodeVersionedJson<Value>(kind: RecordKind<Value>, value: Value): string {
  return JSON.stringify({ version: kind.version, data: value });
}

export function decodeVersionedJson<Value>(
  kind: RecordKind<Value>,
  text: string,
): DecodedJson<Value> {
  const envelope = v.safeParse(envelopeSchema, parseJson(text));
  if (!envelope.success) return { status: 'corrupt' };
  const { version, data } = envelope.output;
  if (version !== kind.version) return { status: version > kind.version ? 'newer' : 'corrupt' };
  const result = v.safeParse(kind.schema, data, { abortEarly: true });
  return result.success ? { status: 'valid', value: result.output } : { status: 'corrupt' };
}
