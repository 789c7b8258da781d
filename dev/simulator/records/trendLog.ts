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
const SAMPLE_HZ = 50;
const PRE_RUN_S = 2;
const POST_RUN_S = 2;
const BYTES_PER_VALUE = 4;

export function calculateRunDuration(trendSampleCount: number): number {
  return trendSampleCount / SAMPLE_HZ - PRE_RUN_S - POST_RUN_S;
}

/** Rounded down to 0.01 s, so that the sample at this offset is never after the trip. */
function calculateTripOffsetS({ durationS }: RunProfile): number {
  // The inner rounding removes the floating-point error of an exact multiple of 0.01 s.
  return Math.floor(roundTo((PRE_RUN_S + durationS) * 100, 6)) / 100;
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
      sampleRun(trend.profile, (index - PRE_RUN_S * SAMPLE_HZ) / SAMPLE_HZ),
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
      const file = Buffer.alloc(values.length * BYTES_PER_VALUE);
      values.forEach((value, index) => file.writeFloatLE(value, index * BYTES_PER_VALUE));
      return file;
    },
    appendTrend(profile: RunProfile, runIndex: number, startAt: string): void {
      const sampleCount = Math.round((PRE_RUN_S + profile.durationS + POST_RUN_S) * SAMPLE_HZ);
      const sizeBytes = sampleCount * channels.length * BYTES_PER_VALUE;
      const id = ++lastId;
      trends.set(id, { profile, sampleCount });
      usedBytes += sizeBytes;
      const overwrittenEntry = log.appendEntry((index) => ({
        index,
        id,
        runIndex,
        startAt,
        channels,
        sampleHz: SAMPLE_HZ,
        sampleCount,
        sizeBytes,
        preRunS: PRE_RUN_S,
        postRunS: POST_RUN_S,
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
