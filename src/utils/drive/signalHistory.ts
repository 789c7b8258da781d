/** Oldest first, one value per tick interval. Null is a sample that never arrived. */
export type SignalHistory = readonly (number | null)[];

/** Null for a history without a sample. */
export function findRange(history: SignalHistory): { min: number; max: number } | null {
  let min = Infinity;
  let max = -Infinity;
  for (const value of history) {
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}
