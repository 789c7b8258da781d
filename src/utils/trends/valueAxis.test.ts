import fc from 'fast-check';

import { calculateValueAxis } from './valueAxis';

describe('calculateValueAxis', () => {
  it.each([
    [0, 60, { min: 0, max: 60, decimals: 0 }],
    [648, 822, { min: 640, max: 840, decimals: 0 }],
    [-14, 99, { min: -20, max: 100, decimals: 0 }],
    [0, 0, { min: 0, max: 0.2, decimals: 1 }],
  ])('rounds %d to %d outwards', (lowest, highest, expected) => {
    expect(calculateValueAxis(lowest, highest)).toEqual(expected);
  });

  it('covers any pair of float32 values with a positive span', () => {
    const values = fc.float({ noNaN: true, noDefaultInfinity: true });
    fc.assert(
      fc.property(values, values, (first, second) => {
        const [lowest, highest] = [Math.min(first, second), Math.max(first, second)];
        const { min, max } = calculateValueAxis(lowest, highest);
        const tolerance = (max - min) * 1e-6;

        expect(max).toBeGreaterThan(min);
        expect(min).toBeLessThanOrEqual(lowest + tolerance);
        expect(max).toBeGreaterThanOrEqual(highest - tolerance);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
