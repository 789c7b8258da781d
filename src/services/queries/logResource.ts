import * as v from 'valibot';

import { AppError } from '../../utils/appError';
import {
  isLogComplete,
  mergeLogPage,
  type EventLog,
  type LogEntry,
} from '../../utils/history/eventLog';
import type { Schema } from '../../utils/schemas';
import type { CopiedResource } from './copiedResource';

interface LogResourceOptions<Log extends EventLog<LogEntry>> {
  name: string;
  path: string;
  schema: Schema<Log>;
  /** An open entry can still change on the module, so it is fetched again. */
  isEntryOpen?(entry: Log['entries'][number]): boolean;
}

/** A copy that mirrors one of the module's logs, and fetches only what is new or still open. */
export function createLogResource<Log extends EventLog<LogEntry>>(
  options: LogResourceOptions<Log>,
): CopiedResource<Log> {
  const { name, path, schema, isEntryOpen } = options;
  return {
    name,
    version: 1,
    // A stored copy with missing indexes is corrupt. A page is incomplete by design.
    schema: v.pipe(schema, v.check<Log>(isLogComplete)),
    async fetch(connection, previous) {
      const fetchPage = (afterIndex: number) =>
        connection.read(path, schema, { query: { afterIndex } });

      if (previous) {
        const firstOpenEntry = isEntryOpen && previous.entries.find(isEntryOpen);
        const afterIndex = firstOpenEntry ? firstOpenEntry.index - 1 : previous.lastIndex;
        const page = await fetchPage(afterIndex);
        const mergedLog = mergeLogPage(previous, page, afterIndex);
        if (page.logId === previous.logId && isLogComplete(mergedLog)) return mergedLog;
      }
      const log = await fetchPage(0);
      if (isLogComplete(log)) return log;
      throw new AppError('MALFORMED_RESPONSE', `GET ${path} returned a log with missing indexes`);
    },
  };
}
