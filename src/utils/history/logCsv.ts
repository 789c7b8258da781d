import { writeCsv, type CsvCell } from '../csv';
import { findFaultDefinition, type FaultDefinition, type FaultLogEntry } from '../drive/faults';
import type { SignalDefinition } from '../drive/signals';
import type { TrendLogEntry } from '../trends/trendEntry';
import { getRunDurationS } from '../trends/trendTime';
import type { RunLogEntry } from './eventLog';
import { getFaultDurationS } from './faultRanking';

type Column<Entry> = [heading: string, getCell: (entry: Entry) => CsvCell];

function writeLogCsv<Entry>(entries: readonly Entry[], columns: Column<Entry>[]): string {
  return writeCsv([
    columns.map(([heading]) => heading),
    ...entries.map((entry) => columns.map(([, getCell]) => getCell(entry))),
  ]);
}

function createSignalColumn(
  signalId: string,
  signals: readonly SignalDefinition[],
): Column<FaultLogEntry> {
  const { name = signalId, unit } = signals.find(({ id }) => id === signalId) ?? {};
  return [unit ? `${name} (${unit})` : name, (entry) => entry.signals[signalId] ?? null];
}

export function writeFaultLogCsv(
  entries: readonly FaultLogEntry[],
  catalog: readonly FaultDefinition[],
  signals: readonly SignalDefinition[],
): string {
  const signalIds = [...new Set(entries.flatMap((entry) => Object.keys(entry.signals)))];
  return writeLogCsv(entries, [
    ['Index', (entry) => entry.index],
    ['Kind', (entry) => entry.kind],
    ['Code', (entry) => entry.code],
    ['Name', (entry) => findFaultDefinition(catalog, entry)?.name ?? null],
    ['Occurred at', (entry) => entry.occurredAt],
    ['Cleared at', (entry) => entry.clearedAt],
    ['Duration (s)', getFaultDurationS],
    ['Run', (entry) => entry.runIndex],
    ...signalIds.map((signalId) => createSignalColumn(signalId, signals)),
  ]);
}

export function writeRunLogCsv(runs: readonly RunLogEntry[]): string {
  return writeLogCsv(runs, [
    ['Run', (run) => run.index],
    ['Started at', (run) => run.startAt],
    ['Duration (s)', (run) => run.durationS],
    ['Direction', (run) => run.direction],
    ['Peak load (%)', (run) => run.maxLoadPct],
    ['Peak current (A)', (run) => run.maxCurrentA],
  ]);
}

export function writeTrendLogCsv(trends: readonly TrendLogEntry[]): string {
  return writeLogCsv(trends, [
    ['Trend', (trend) => trend.id],
    ['Run', (trend) => trend.runIndex],
    ['Started at', (trend) => trend.startAt],
    ['Duration (s)', (trend) => ({ value: getRunDurationS(trend), decimals: 2 })],
    ['Trip code', (trend) => trend.tripCode],
    ['Sample rate (Hz)', (trend) => trend.sampleHz],
    ['Samples per channel', (trend) => trend.sampleCount],
    ['Size (bytes)', (trend) => trend.sizeBytes],
  ]);
}
