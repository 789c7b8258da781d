export interface TimeRange {
  startS: number;
  endS: number;
}

/** Ten samples at 50 Hz. */
export const minRangeDurationS = 0.2;

export function getDurationS({ startS, endS }: TimeRange): number {
  return endS - startS;
}

/** 0 at the start of `range` and 1 at its end. */
export function getFractionAtTime(range: TimeRange, timeS: number): number {
  return (timeS - range.startS) / getDurationS(range);
}

export function getTimeAtFraction(range: TimeRange, fraction: number): number {
  return range.startS + fraction * getDurationS(range);
}

/** Moves `range` inside `bounds`, and shortens it only when it is longer than they are. */
export function clampRange(range: TimeRange, bounds: TimeRange): TimeRange {
  const durationS = getDurationS(range);
  if (durationS >= getDurationS(bounds)) return bounds;
  const startS = Math.max(bounds.startS, Math.min(bounds.endS - durationS, range.startS));
  return { startS, endS: startS + durationS };
}

export function shiftRange(range: TimeRange, offsetS: number, bounds: TimeRange): TimeRange {
  return clampRange({ startS: range.startS + offsetS, endS: range.endS + offsetS }, bounds);
}

/** A `scale` above 1 zooms in. The time at `anchorFraction` keeps its position. */
export function zoomRange(
  range: TimeRange,
  { scale, anchorFraction }: { scale: number; anchorFraction: number },
  bounds: TimeRange,
): TimeRange {
  const durationS = Math.max(minRangeDurationS, getDurationS(range) / scale);
  if (durationS >= getDurationS(bounds)) return bounds;
  const startS = getTimeAtFraction(range, anchorFraction) - anchorFraction * durationS;
  return clampRange({ startS, endS: startS + durationS }, bounds);
}

/** Centres `range` on `timeS`, unless it shows that time already. */
export function revealTime(range: TimeRange, timeS: number, bounds: TimeRange): TimeRange {
  if (timeS >= range.startS && timeS < range.endS) return range;
  return shiftRange(range, timeS - getTimeAtFraction(range, 0.5), bounds);
}
