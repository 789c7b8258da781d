import BigNumber from 'bignumber.js';

import { nominalSpectrumFactors, type LoadSpectrum } from './duty';

export interface LoadBin {
  loadPct: number;
  runSeconds: number;
}

export interface ServiceLifeInput {
  designLifeH: number;
  designSpectrum: LoadSpectrum;
  baselineFullLoadH: number;
  recordedAtBaselineH: number;
}

export interface ServiceLife {
  spectrumFactorKm: number;
  usedHours: number;
  remainingH: number;
  remainingPct: number;
}

const secondsPerHour = 3600;

// The module sends `recordedAtBaselineH` as a binary float, whose rounding error is not hoist use.
const fullLoadHourDecimals = 9;

function sumFullLoadSeconds(loadBins: readonly LoadBin[]): BigNumber {
  const weightedSum = loadBins.reduce(
    (sum, bin) => sum.plus(new BigNumber(bin.loadPct).pow(3).times(bin.runSeconds)),
    new BigNumber(0),
  );
  // Once for the sum, because a division per bin takes most of the calculation's time.
  return weightedSum.div(100 ** 3);
}

/** The run time weighted by the cube of the load. Overloads count in full. */
export function calculateFullLoadHours(loadBins: readonly LoadBin[]): number {
  return sumFullLoadSeconds(loadBins).div(secondsPerHour).toNumber();
}

/** Never negative, so a copy of `loadBins` that predates the baseline cannot lower the used life. */
export function calculateFullLoadHoursSince(
  recordedAtBaselineH: number,
  loadBins: readonly LoadBin[],
): number {
  const differenceH = new BigNumber(calculateFullLoadHours(loadBins)).minus(recordedAtBaselineH);
  return BigNumber.max(0, differenceH).decimalPlaces(fullLoadHourDecimals).toNumber();
}

/** FEM 9.511, from the module's lifetime load bins. Hours are hours at `duty.designSpectrum`. */
export function calculateServiceLife(
  duty: ServiceLifeInput,
  loadBins: readonly LoadBin[],
): ServiceLife {
  const runSeconds = loadBins.reduce((sum, bin) => sum.plus(bin.runSeconds), new BigNumber(0));
  const usedHours = new BigNumber(duty.baselineFullLoadH)
    .plus(calculateFullLoadHoursSince(duty.recordedAtBaselineH, loadBins))
    .div(nominalSpectrumFactors[duty.designSpectrum]);
  const remainingH = BigNumber.max(0, new BigNumber(duty.designLifeH).minus(usedHours));

  return {
    spectrumFactorKm: runSeconds.isZero()
      ? 0
      : sumFullLoadSeconds(loadBins).div(runSeconds).toNumber(),
    usedHours: usedHours.toNumber(),
    remainingH: remainingH.toNumber(),
    remainingPct: remainingH.times(100).div(duty.designLifeH).toNumber(),
  };
}
