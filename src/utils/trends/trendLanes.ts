import type { SignalDefinition } from '../drive/signals';
import type { Formatter } from '../format/formatter';
import { missingValue } from '../format/numberFormat';
import type { TrendLogEntry } from './trendEntry';
import { findChannel, type Trend, type TrendChannel } from './trendFile';
import { getSampleIndex } from './trendTime';
import { calculateValueAxis, type ValueAxis } from './valueAxis';

/** One channel of one run. */
export interface Trace extends TrendChannel {
  entry: TrendLogEntry;
}

/** One signal of the chart. `unit` and `axis` are in the user's unit system. */
export interface TrendLane {
  signal: SignalDefinition;
  /** The position in the file, which keeps a lane's colour when others are hidden. */
  channelIndex: number;
  unit: string;
  axis: ValueAxis;
  trace: Trace;
  comparedTrace: Trace | null;
  convertValue(value: number): number;
  /** Takes a value in the signal's own unit. */
  formatValue(value: number | undefined): string;
}

/** A channel that the module does not define is shown under its id, without a unit. */
export function getSignalDefinition(
  signals: readonly SignalDefinition[],
  signalId: string,
): SignalDefinition {
  const fallback = { id: signalId, name: signalId, unit: '', decimals: 2, bitLabels: null };
  return signals.find(({ id }) => id === signalId) ?? fallback;
}

function findTrace(trend: Trend | undefined, signalId: string): Trace | null {
  const channel = trend && findChannel(trend, signalId);
  return channel ? { ...channel, entry: trend.entry } : null;
}

interface LaneSources {
  trend: Trend;
  comparedTrend?: Trend;
  signals: readonly SignalDefinition[];
  formatter: Formatter;
}

export function createTrendLanes(sources: LaneSources): TrendLane[] {
  const { trend, comparedTrend, signals, formatter } = sources;
  return trend.channels.map((channel, channelIndex) => {
    const signal = getSignalDefinition(signals, channel.signalId);
    const convertValue = (value: number) => formatter.convertValue(value, signal.unit);
    const comparedTrace = findTrace(comparedTrend, signal.id);
    const peakValues = [channel, comparedTrace ?? channel]
      .flatMap(({ lowest, highest }) => [lowest.value, highest.value])
      .map(convertValue);
    return {
      signal,
      channelIndex,
      unit: formatter.convertUnit(signal.unit),
      axis: calculateValueAxis(Math.min(...peakValues), Math.max(...peakValues)),
      trace: { ...channel, entry: trend.entry },
      comparedTrace,
      convertValue,
      formatValue: (value) =>
        value === undefined
          ? missingValue
          : formatter.formatMeasurement(value, signal.unit, signal.decimals).text,
    };
  });
}

/** The nearest sample, or undefined at a time that the trace does not cover. */
export function findValueAtTime({ entry, values }: Trace, timeS: number): number | undefined {
  return values[Math.round(getSampleIndex(entry, timeS))];
}
