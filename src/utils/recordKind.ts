import type { Schema } from './schemas';

/** A kind of record that the phone stores, each under the key `<name>/<id>`. */
export interface RecordKind<Value, Name extends string = string> {
  name: Name;
  /** The stored format. Raising it needs a migration from every earlier version. */
  version: number;
  schema: Schema<Value>;
}
