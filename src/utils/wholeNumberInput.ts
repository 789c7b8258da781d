import { formatNumber } from './format/numberFormat';

/**
 * The user's text for an input that is not an integer from `min` to `max`, or undefined.
 * Separators are refused, because "1,200" means 1200 in some locales and 1.2 in others.
 */
export function validateWholeNumber(text: string, min: number, max: number): string | undefined {
  if (!/^\d+$/.test(text.trim())) return 'Enter a whole number, without commas, points or spaces';
  const value = Number(text);
  if (value >= min && value <= max) return undefined;
  return `Enter ${formatNumber(min)} to ${formatNumber(max)}`;
}
