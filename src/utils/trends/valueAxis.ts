export interface ValueAxis {
  min: number;
  max: number;
  /** What the labels at `min`, at `max` and halfway between them need. */
  decimals: number;
}

const maxStepCount = 10;

/** The smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function calculateRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** An axis that covers the values, with round numbers at both ends and in the middle. */
export function calculateValueAxis(lowestValue: number, highestValue: number): ValueAxis {
  // A constant signal has no span of its own.
  const span = highestValue - lowestValue || Math.abs(highestValue) || 1;
  const step = calculateRoundStep(span / maxStepCount);
  const firstStep = Math.floor(lowestValue / step);
  const stepCount = Math.max(1, Math.ceil(highestValue / step) - firstStep);
  const evenStepCount = stepCount + (stepCount % 2);
  return {
    min: firstStep * step,
    max: (firstStep + evenStepCount) * step,
    decimals: Math.max(0, -Math.floor(Math.log10(step))),
  };
}
