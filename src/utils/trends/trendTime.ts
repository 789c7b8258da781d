import { formatNumber } from '../format/numberFormat';
import type { TimeRange } from './timeRange';
import type { TrendLogEntry } from './trendEntry';

// A trend's times are seconds from the start of its run, which aligns two overlaid runs.

/** Absorbs the rounding error of a time that lies exactly on a sample. */
const indexTolerance = 1e-6;

export function getSampleTimeS(entry: TrendLogEntry, sampleIndex: number): number {
  return sampleIndex / entry.sampleHz - entry.preRunS;
}

/** Fractional between two samples, and out of bounds for a time that the trend does not cover. */
export function getSampleIndex(entry: TrendLogEntry, timeS: number): number {
  return (timeS + entry.preRunS) * entry.sampleHz;
}

export function getTrendRange(entry: TrendLogEntry): TimeRange {
  return { startS: -entry.preRunS, endS: getSampleTimeS(entry, entry.sampleCount) };
}

export function getRunDurationS(entry: TrendLogEntry): number {
  return getTrendRange(entry).endS - entry.postRunS;
}

/** The last sample at or before the trip. The next one shows a drive that has switched off. */
export function findTripSampleIndex({ tripOffsetS, sampleHz }: TrendLogEntry): number | null {
  return tripOffsetS === null ? null : Math.floor(tripOffsetS * sampleHz + indexTolerance);
}

export function findTripTimeS(entry: TrendLogEntry): number | null {
  const sampleIndex = findTripSampleIndex(entry);
  return sampleIndex === null ? null : getSampleTimeS(entry, sampleIndex);
}

/** The time of the sample that is nearest to `timeS` among those inside `range`. */
export function snapToSample(entry: TrendLogEntry, timeS: number, range: TimeRange): number {
  const firstIndex = Math.ceil(getSampleIndex(entry, range.startS) - indexTolerance);
  const lastIndex = Math.ceil(getSampleIndex(entry, range.endS) - indexTolerance) - 1;
  const nearestIndex = Math.round(getSampleIndex(entry, timeS));
  return getSampleTimeS(entry, Math.max(firstIndex, Math.min(lastIndex, nearestIndex)));
}

export function formatTrendTime(timeS: number): string {
  return `${formatNumber(timeS, 2)} s`;
}
