import moment from 'moment';

/** Stands for a value that is unknown or stale. */
export const missingValue = '–';

const thousandsBoundary = /\B(?=(\d{3})+$)/g;
const fileSizeUnits = ['B', 'kB', 'MB', 'GB'];

/** Fixed decimals without grouping, for input fields and files. Never "-0". */
export function formatPlainNumber(value: number, decimals = 0): string {
  const text = value.toFixed(decimals);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

export function formatNumber(value: number, decimals = 0): string {
  if (!Number.isFinite(value)) return missingValue;
  const [integer = '', fraction] = formatPlainNumber(value, decimals).split('.');
  const groupedInteger = integer.replace(thousandsBoundary, ',');
  return fraction ? `${groupedInteger}.${fraction}` : groupedInteger;
}

/** `percent` is on the scale of 0 to 100. */
export function formatPercent(percent: number, decimals = 0): string {
  return Number.isFinite(percent) ? `${formatNumber(percent, decimals)}%` : missingValue;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatOrdinal(position: number): string {
  return moment.localeData('en').ordinal(position);
}

/** Decimal units, as both phones' file managers use. */
export function formatFileSize(sizeBytes: number): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= 1000 && unitIndex < fileSizeUnits.length - 1) {
    size /= 1000;
    unitIndex += 1;
  }
  const decimals = unitIndex > 0 && size < 9.95 ? 1 : 0;
  return `${formatNumber(size, decimals)} ${fileSizeUnits[unitIndex]}`;
}

/** `minorCount` minor units as "2 h 5 min", or as "2 h" without a remainder. */
function formatUnitPair(minorCount: number, ratio: number, majorUnit: string, minorUnit: string) {
  const major = `${formatNumber(Math.floor(minorCount / ratio))} ${majorUnit}`;
  const remainder = minorCount % ratio;
  return remainder === 0 ? major : `${major} ${remainder} ${minorUnit}`;
}

/** Precision falls with length: "0.4 s", "24 s", "4 min 12 s", "41 min", "2 h 5 min", "3 d 4 h". */
export function formatDuration(durationS: number): string {
  if (!Number.isFinite(durationS) || durationS < 0) return missingValue;
  if (durationS < 10) return `${Number(durationS.toFixed(1))} s`;

  const seconds = Math.round(durationS);
  if (seconds < 60) return `${seconds} s`;
  if (seconds < 600) return formatUnitPair(seconds, 60, 'min', 's');

  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 48 * 60) return formatUnitPair(minutes, 60, 'h', 'min');
  return formatUnitPair(Math.round(durationS / 3600), 24, 'd', 'h');
}

/** "0:27". Rounds up, so that "0:00" appears only when the time is over. */
export function formatCountdown(remainingS: number): string {
  const seconds = Math.max(0, Math.ceil(remainingS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
