import { writeCsv, type CsvCell } from '../csv';
import type { SignalDefinition } from '../drive/signals';
import type { Trend } from './trendFile';
import { getSignalDefinition } from './trendLanes';
import { findTripSampleIndex, getSampleTimeS } from './trendTime';

/** 21.6 instead of 21.600000381. Nine digits identify every float32; seven identify most. */
function shortenFloat32(value: number): number {
  const shortValue = Number(value.toPrecision(7));
  return Math.fround(shortValue) === value ? shortValue : Number(value.toPrecision(9));
}

/** One row for each sample, with the module's values in the module's units. */
export function writeTrendCsv({ entry, channels }: Trend, signals: readonly SignalDefinition[]) {
  const channelTitles = channels.map(({ signalId }) => {
    const { name, unit } = getSignalDefinition(signals, signalId);
    return unit ? `${name} (${unit})` : name;
  });
  const startAtMs = Date.parse(entry.startAt);
  const tripSampleIndex = findTripSampleIndex(entry);

  const rows = Array.from({ length: entry.sampleCount }, (_, sampleIndex): CsvCell[] => {
    const timeS = getSampleTimeS(entry, sampleIndex);
    return [
      new Date(startAtMs + Math.round(timeS * 1000)).toISOString(),
      { value: timeS, decimals: 3 },
      ...channels.map(({ values }) => shortenFloat32(values[sampleIndex] as number)),
      sampleIndex === tripSampleIndex ? entry.tripCode : null,
    ];
  });
  return writeCsv([['Time', 'Time from run start (s)', ...channelTitles, 'Trip'], ...rows]);
}
