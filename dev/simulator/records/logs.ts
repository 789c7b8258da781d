import type { Schemas } from '../contract';
import type { RunProfile } from '../drive/runProfile';
import { calculatePeakCurrent } from '../drive/runSignals';
import { roundTo } from '../numbers';
import { formatDateTime } from '../time';
import { createCappedLog, createEventLog } from './cappedLog';
import { createTrendLog } from './trendLog';

export type LogName = 'faults' | 'alarms' | 'runs' | 'trends';

export interface LogCapacities {
  /** Of the fault log and of the alarm log. */
  eventLogCapacity: number;
  /** Of the run log and of the trend log. */
  runLogCapacity: number;
  trendCapacityBytes: number;
}

export type Logs = ReturnType<typeof createLogs>;

/** The four logs, and the lifetime counters that outlive their entries. */
export function createLogs(serial: string, capacities: LogCapacities) {
  const { eventLogCapacity, runLogCapacity, trendCapacityBytes } = capacities;
  const faults = createEventLog(`${serial}-faults`, eventLogCapacity, 'fault');
  const alarms = createEventLog(`${serial}-alarms`, eventLogCapacity, 'alarm');
  const runs = createCappedLog<Schemas['RunLogEntry']>(`${serial}-runs`, runLogCapacity);
  const trends = createTrendLog(`${serial}-trends`, runLogCapacity, trendCapacityBytes);
  const runSecondsByLoad = new Map<number, number>();
  let runCount = 0;

  function addRunSeconds({ loadPct, runSeconds }: Schemas['LoadBin']): void {
    runSecondsByLoad.set(loadPct, (runSecondsByLoad.get(loadPct) ?? 0) + runSeconds);
  }

  function getLoadBins(): Schemas['LoadBin'][] {
    return [...runSecondsByLoad]
      .map(([loadPct, runSeconds]) => ({ loadPct, runSeconds: roundTo(runSeconds, 2) }))
      .filter((bin) => bin.runSeconds > 0)
      .sort((left, right) => left.loadPct - right.loadPct);
  }

  return {
    faults,
    alarms,
    runs,
    trends,
    getLoadBins,
    setLoadBins(loadBins: Schemas['LoadBin'][]): void {
      runSecondsByLoad.clear();
      loadBins.forEach(addRunSeconds);
    },
    getRunTotals(): Omit<Schemas['Usage'], 'powerOnSeconds'> {
      const loadBins = getLoadBins();
      const runSeconds = loadBins.reduce((sum, bin) => sum + bin.runSeconds, 0);
      return { runSeconds: roundTo(runSeconds, 2), runCount, loadBins };
    },
    recordRun(profile: RunProfile, startAtMs: number): void {
      const { durationS, direction } = profile;
      const startAt = formatDateTime(startAtMs);
      const maxLoadPct = Math.round(profile.loadPct);
      const maxCurrentA = roundTo(calculatePeakCurrent(profile), 1);
      runs.appendEntry((index) => ({
        index,
        startAt,
        durationS,
        direction,
        maxLoadPct,
        maxCurrentA,
      }));
      trends.appendTrend(profile, runs.getRange().lastIndex, startAt);
      addRunSeconds({ loadPct: maxLoadPct, runSeconds: durationS });
      runCount += 1;
    },
    skipRuns(count: number): void {
      runs.skipIndexes(count);
      trends.skipIndexes(count);
      runCount += count;
    },
    /** An active fault or alarm keeps its entry. */
    resetLog(name: LogName): void {
      if (name === 'faults') faults.resetLog(faults.getOpenEntries());
      if (name === 'alarms') alarms.resetLog(alarms.getOpenEntries());
      if (name === 'runs' || name === 'trends') trends.resetLog();
      if (name !== 'runs') return;
      runs.resetLog();
      for (const log of [faults, alarms]) {
        log.resetLog(log.getEntries().map((entry) => ({ ...entry, runIndex: null })));
      }
    },
  };
}
