import { formatQuantity } from '../format/measurementFormat';
import { formatNumber } from '../format/numberFormat';
import type { BaselineKind, DutyRating, HoistClass, LoadSpectrum } from './duty';

const femGroupNames: Record<HoistClass, string> = {
  M3: '1Bm',
  M4: '1Am',
  M5: '2m',
  M6: '3m',
  M7: '4m',
  M8: '5m',
};

const spectrumNames: Record<LoadSpectrum, string> = {
  L1: 'light',
  L2: 'medium',
  L3: 'heavy',
  L4: 'very heavy',
};

export const baselineKindLabels: Record<BaselineKind, string> = {
  new: 'New hoist',
  logbook: 'Logbook figure',
  estimate: 'Estimate',
  overhaul: 'General overhaul',
};

/** "M4 (1Am)" */
export function formatHoistClass(hoistClass: HoistClass): string {
  return `${hoistClass} (${femGroupNames[hoistClass]})`;
}

/** "L1 light" */
export function formatLoadSpectrum(spectrum: LoadSpectrum): string {
  return `${spectrum} ${spectrumNames[spectrum]}`;
}

/** "M4 (1Am) · light" */
export function formatClassAndSpectrum({ hoistClass, designSpectrum }: DutyRating): string {
  return `${formatHoistClass(hoistClass)} · ${spectrumNames[designSpectrum]}`;
}

/** "6,300 h" */
export function formatHours(hours: number, decimals = 0): string {
  return formatQuantity(hours, 'h', decimals).text;
}

/** "425.7 full-load hours" */
export function formatFullLoadHours(hours: number): string {
  return `${formatNumber(hours, Number.isInteger(hours) ? 0 : 1)} full-load hours`;
}
