import * as v from 'valibot';

import {
  countSchema,
  finiteNumberSchema,
  nonNegativeSchema,
  timestampSchema,
  type Schema,
} from '../schemas';

export interface LogEntry {
  index: number;
}

/** A whole log, or the page of it that the module returned. Entries are oldest first. */
export interface EventLog<Entry extends LogEntry> {
  /** Changes when the log is reset. */
  logId: string;
  firstIndex: number;
  lastIndex: number;
  capacity: number;
  entries: Entry[];
}

export function createLogSchema<Entry extends LogEntry>(entrySchema: Schema<Entry>) {
  return v.object({
    logId: v.string(),
    firstIndex: countSchema,
    lastIndex: countSchema,
    capacity: countSchema,
    entries: v.array(entrySchema),
  });
}

export const runLogEntrySchema = v.object({
  index: countSchema,
  startAt: timestampSchema,
  durationS: nonNegativeSchema,
  direction: v.picklist(['up', 'down']),
  maxLoadPct: finiteNumberSchema,
  maxCurrentA: finiteNumberSchema,
});

export type RunLogEntry = v.InferOutput<typeof runLogEntrySchema>;

/** True when the log holds exactly the indexes from `firstIndex` to `lastIndex`. */
export function isLogComplete({ entries, firstIndex, lastIndex }: EventLog<LogEntry>): boolean {
  const hasExpectedCount = entries.length === lastIndex - firstIndex + 1;
  return hasExpectedCount && entries.every(({ index }, offset) => index === firstIndex + offset);
}

/** Continues `previous` with the page after `afterIndex`, dropping what the module overwrote. */
export function mergeLogPage<Page extends EventLog<LogEntry>>(
  previous: Page,
  page: Page,
  afterIndex: number,
): Page {
  const keptEntries = previous.entries.filter(
    ({ index }) => index >= page.firstIndex && index <= afterIndex,
  );
  // The same array lets the screens keep what they calculated from an unchanged log.
  const isUnchanged = page.entries.length === 0 && keptEntries.length === previous.entries.length;
  return { ...page, entries: isUnchanged ? previous.entries : [...keptEntries, ...page.entries] };
}

export function findLogEntry<Entry extends LogEntry>(
  log: EventLog<Entry>,
  index: number,
): Entry | undefined {
  return log.entries.find((entry) => entry.index === index);
}

/** The trend log reaches its byte limit before its entry limit, which only `firstIndex` shows. */
export function isLogFull({ entries, firstIndex, capacity }: EventLog<LogEntry>): boolean {
  return firstIndex > 1 || entries.length >= capacity;
}
