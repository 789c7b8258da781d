import { AppError } from '../appError';
import type { TrendLogEntry } from './trendEntry';

export interface Peak {
  value: number;
  /** The first sample with this value. */
  sampleIndex: number;
}

export interface TrendChannel {
  signalId: string;
  /** In the signal's own unit. */
  values: Float32Array;
  lowest: Peak;
  highest: Peak;
}

export interface Trend {
  entry: TrendLogEntry;
  channels: TrendChannel[];
}

function createChannel(signalId: string, values: Float32Array): TrendChannel {
  const lowest = { value: Infinity, sampleIndex: 0 };
  const highest = { value: -Infinity, sampleIndex: 0 };
  for (let sampleIndex = 0; sampleIndex < values.length; sampleIndex += 1) {
    const value = values[sampleIndex] as number;
    if (value >= lowest.value && value <= highest.value) continue;
    // NaN and the infinities fail the test above, so every one of them gets here.
    if (!Number.isFinite(value)) {
      throw new AppError('DOWNLOAD_CORRUPT', `Sample ${sampleIndex} of ${signalId} is ${value}`);
    }
    if (value < lowest.value) Object.assign(lowest, { value, sampleIndex });
    if (value > highest.value) Object.assign(highest, { value, sampleIndex });
  }
  return { signalId, values, lowest, highest };
}

/** Reads little-endian float32 values, channel after channel, as `entry` describes them. */
export function parseTrendFile(entry: TrendLogEntry, bytes: Uint8Array): Trend {
  const { id, channels, sampleCount } = entry;
  const expectedSizeBytes = channels.length * sampleCount * Float32Array.BYTES_PER_ELEMENT;
  if (expectedSizeBytes === 0) {
    throw new AppError('MALFORMED_RESPONSE', `The log entry of trend ${id} lists no samples`);
  }
  if (bytes.length !== expectedSizeBytes) {
    throw new AppError(
      bytes.length < expectedSizeBytes ? 'TREND_TRUNCATED' : 'DOWNLOAD_CORRUPT',
      `Trend ${id} has ${bytes.length} bytes instead of ${expectedSizeBytes}`,
    );
  }

  // The copy aligns the values to 4 bytes. Android and iOS are little-endian on every processor.
  const values = new Float32Array(new Uint8Array(bytes).buffer);
  return {
    entry,
    channels: channels.map((signalId, index) =>
      createChannel(signalId, values.subarray(index * sampleCount, (index + 1) * sampleCount)),
    ),
  };
}

export function findChannel(trend: Trend, signalId: string): TrendChannel | undefined {
  return trend.channels.find((channel) => channel.signalId === signalId);
}
