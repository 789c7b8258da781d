import type { TrendLogEntry } from '../../src/utils/trends/trendEntry';
import { parseTrendFile } from '../../src/utils/trends/trendFile';

type SamplesBySignal = Record<string, ArrayLike<number>>;

export function createTrendEntry(overrides: Partial<TrendLogEntry> = {}): TrendLogEntry {
  const { channels = ['load'], sampleCount = 500 } = overrides;
  return {
    index: 1,
    id: 1,
    runIndex: 1,
    startAt: '2027-01-13T14:30:00+01:00',
    sampleHz: 50,
    sizeBytes: channels.length * sampleCount * 4,
    preRunS: 2,
    postRunS: 2,
    tripOffsetS: null,
    tripCode: null,
    ...overrides,
    channels,
    sampleCount,
  };
}

/** The log entry and the file that a module holds for these samples. */
export function createTrendFile(samples: SamplesBySignal, overrides?: Partial<TrendLogEntry>) {
  const channels = Object.keys(samples);
  const values = Object.values(samples).flatMap((channel) => Array.from(channel));
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setFloat32(index * 4, value, true));
  const sampleCount = values.length / channels.length;
  return {
    entry: createTrendEntry({ channels, sampleCount, ...overrides }),
    bytes: new Uint8Array(view.buffer),
  };
}

export function createTrend(samples: SamplesBySignal, overrides?: Partial<TrendLogEntry>) {
  const { entry, bytes } = createTrendFile(samples, overrides);
  return parseTrendFile(entry, bytes);
}
