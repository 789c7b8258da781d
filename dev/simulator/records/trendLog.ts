import { RefusalError, type Schemas } from '../contract';
import type { SignalId } from '../data/signalDefinitions';
import type { RunProfile } from '../drive/runProfile';
import { sampleRun } from '../drive/runSignals';
import { roundTo } from '../numbers';
import { createCappedLog } from './cappedLog';

const channels: SignalId[] = [
  'outputFrequency',
  'outputCurrent',
  'dcBusVoltage',
  'motorSpeed',
  'load',
  'torque',
];
const trendSampleHz = 50;
const trendPreRunS = 2;
const trendPostRunS = 2;
const bytesPerValue = 4;

export function calculateRunDuration(trendSampleCount: number): number {
  return trendSampleCount / trendSampleHz - trendPreRunS - trendPostRunS;
}

/** Rounded down to 0.01 s, so that the sample at this offset is never after the trip. */
function calculateTripOffsetS({ durationS }: RunProfile): number {
  // The inner rounding removes the floating-point error of an exact multiple of 0.01 s.
  return Math.floor(roundTo((trendPreRunS + durationS) * 100, 6)) / 100;
}

/** Keeps the profile of each run and calculates its samples on request. */
export function createTrendLog(name: string, capacity: number, capacityBytes: number) {
  const log = createCappedLog<Schemas['TrendLogEntry']>(name, capacity);
  const trends = new Map<number, { profile: RunProfile; sampleCount: number }>();
  let usedBytes = 0;
  let lastId = 0;

  function releaseEntry(entry: Schemas['TrendLogEntry'] | undefined): void {
    if (!entry) return;
    usedBytes -= entry.sizeBytes;
    trends.delete(entry.id);
  }

  /** One array for each channel. */
  function getSamples(id: number): Float32Array[] {
    const trend = trends.get(id);
    if (!trend) throw new RefusalError('NOT_FOUND', `No trend has id ${id}`);
    const samples = Array.from({ length: trend.sampleCount }, (_, index) =>
      sampleRun(trend.profile, (index - trendPreRunS * trendSampleHz) / trendSampleHz),
    );
    return channels.map((channel) =>
      Float32Array.from(samples, (sample) => roundTo(sample[channel], 2)),
    );
  }

  return {
    getPage: (afterIndex = 0): Schemas['TrendLogPage'] => ({
      ...log.getPage(afterIndex),
      usedBytes,
      capacityBytes,
    }),
    getSamples,
    encodeFile(id: number): Buffer {
      const values = getSamples(id).flatMap((channel) => Array.from(channel));
      const file = Buffer.alloc(values.length * bytesPerValue);
      values.forEach((value, index) => file.writeFloatLE(value, index * bytesPerValue));
      return file;
    },
    appendTrend(profile: RunProfile, runIndex: number, startAt: string): void {
      const sampleCount = Math.round(
        (trendPreRunS + profile.durationS + trendPostRunS) * trendSampleHz,
      );
      const sizeBytes = sampleCount * channels.length * bytesPerValue;
      const id = ++lastId;
      trends.set(id, { profile, sampleCount });
      usedBytes += sizeBytes;
      const overwrittenEntry = log.appendEntry((index) => ({
        index,
        id,
        runIndex,
        startAt,
        channels,
        sampleHz: trendSampleHz,
        sampleCount,
        sizeBytes,
        preRunS: trendPreRunS,
        postRunS: trendPostRunS,
        tripOffsetS: profile.tripCode ? calculateTripOffsetS(profile) : null,
        tripCode: profile.tripCode,
      }));
      releaseEntry(overwrittenEntry);
      while (usedBytes > capacityBytes) releaseEntry(log.removeOldestEntry());
    },
    skipIndexes(count: number): void {
      log.skipIndexes(count);
      lastId += count;
    },
    resetLog(): void {
      log.getEntries().forEach(releaseEntry);
      log.resetLog();
    },
  };
}
