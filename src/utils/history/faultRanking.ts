import type { FaultLogEntry } from '../drive/faults';
import { isClockSet } from './dateRange';

export interface FaultSummary {
  count: number;
  /** The sum of the known durations. */
  downtimeS: number;
  /** The mean of the known durations. Null when none is known. */
  meanTimeToRecoverS: number | null;
}

export interface RankedFault extends FaultSummary {
  code: string;
}

export type RankingOrder = 'count' | 'downtime';

/** Null while the entry is open, and when the module clock was changed before it cleared. */
export function getFaultDurationS({ occurredAt, clearedAt }: FaultLogEntry): number | null {
  if (clearedAt === null || isClockSet(occurredAt) !== isClockSet(clearedAt)) return null;
  const durationS = (Date.parse(clearedAt) - Date.parse(occurredAt)) / 1000;
  return durationS >= 0 ? durationS : null;
}

export function summarizeFaults(entries: readonly FaultLogEntry[]): FaultSummary {
  const durationsS = entries.map(getFaultDurationS).filter((durationS) => durationS !== null);
  const downtimeS = durationsS.reduce((sum, durationS) => sum + durationS, 0);
  return {
    count: entries.length,
    downtimeS,
    meanTimeToRecoverS: durationsS.length > 0 ? downtimeS / durationsS.length : null,
  };
}

/** One item per code, highest first. The other figure breaks a tie, then the code. */
export function rankFaults(entries: readonly FaultLogEntry[], order: RankingOrder): RankedFault[] {
  const codes = [...new Set(entries.map((entry) => entry.code))].sort();
  return codes
    .map((code) => ({ code, ...summarizeFaults(entries.filter((entry) => entry.code === code)) }))
    .sort((left, right) => {
      const countDifference = right.count - left.count;
      const downtimeDifferenceS = right.downtimeS - left.downtimeS;
      return order === 'count'
        ? countDifference || downtimeDifferenceS
        : downtimeDifferenceS || countDifference;
    });
}
