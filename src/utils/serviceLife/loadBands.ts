import type { LoadBin } from './serviceLife';

export interface LoadBand {
  /** The band's upper limit in percent of the rated load, or ">100". */
  label: string;
  /** Both limits, such as "11–20%". */
  rangeText: string;
  runHours: number;
  isOverload: boolean;
}

const bandWidthPct = 10;
const overloadBandIndex = 100 / bandWidthPct;

function getBandIndex(loadPct: number): number {
  return Math.min(overloadBandIndex, Math.max(0, Math.ceil(loadPct / bandWidthPct) - 1));
}

/** Ten bands up to the rated load, and one for overloads if there were any. */
export function groupLoadBins(loadBins: readonly LoadBin[]): LoadBand[] {
  const bands = Array.from({ length: overloadBandIndex + 1 }, (_, index) => {
    const runSeconds = loadBins
      .filter((bin) => getBandIndex(bin.loadPct) === index)
      .reduce((sum, bin) => sum + bin.runSeconds, 0);
    const isOverload = index === overloadBandIndex;
    const minPct = index === 0 ? 0 : index * bandWidthPct + 1;
    const label = isOverload ? '>100' : String((index + 1) * bandWidthPct);
    const rangeText = isOverload ? `${label}%` : `${minPct}–${label}%`;
    return { label, rangeText, runHours: runSeconds / 3600, isOverload };
  });
  return bands.filter((band) => !band.isOverload || band.runHours > 0);
}
