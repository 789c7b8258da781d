import type { Schemas } from '../contract';
import { formatDateTime } from '../time';

/** Entries are never mutated, so a page stays as it was returned. */
export function createCappedLog<Entry extends { index: number }>(name: string, capacity: number) {
  let entries: Entry[] = [];
  let lastIndex = 0;
  let generation = 1;

  function getRange(): Schemas['LogRange'] {
    return {
      logId: `${name}-${generation}`,
      firstIndex: lastIndex - entries.length + 1,
      lastIndex,
      capacity,
    };
  }

  return {
    getRange,
    getEntries: (): readonly Entry[] => entries,
    getPage: (afterIndex = 0) => ({
      ...getRange(),
      entries: entries.filter((entry) => entry.index > afterIndex),
    }),
    /** Returns the entry that was overwritten. */
    appendEntry(createEntry: (index: number) => Entry): Entry | undefined {
      entries.push(createEntry(++lastIndex));
      return entries.length > capacity ? entries.shift() : undefined;
    },
    removeOldestEntry: () => entries.shift(),
    /** Starts an empty log as if `count` entries had been overwritten. */
    skipIndexes(count: number): void {
      lastIndex += count;
    },
    updateEntries(update: (entry: Entry) => Entry): void {
      entries = entries.map(update);
    },
    /** Keeps `keptEntries`, numbered from 1, under a new `logId`. */
    resetLog(keptEntries: readonly Entry[] = []): void {
      entries = keptEntries.map((entry, offset) => ({ ...entry, index: offset + 1 }));
      lastIndex = entries.length;
      generation += 1;
    },
  };
}

export type LogEvent = Omit<Schemas['FaultLogEntry'], 'index' | 'kind'>;

export function createEventLog(name: string, capacity: number, kind: Schemas['FaultKind']) {
  const log = createCappedLog<Schemas['FaultLogEntry']>(name, capacity);
  return {
    ...log,
    appendEvent: (event: LogEvent) => log.appendEntry((index) => ({ index, kind, ...event })),
    getOpenEntries: () => log.getEntries().filter((entry) => entry.clearedAt === null),
    /** Without `code`, closes every open entry. */
    closeEntries(timeMs: number, code?: string): void {
      log.updateEntries((entry) =>
        entry.clearedAt === null && entry.code === (code ?? entry.code)
          ? { ...entry, clearedAt: formatDateTime(timeMs) }
          : entry,
      );
    },
  };
}
