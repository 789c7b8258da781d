import fc from 'fast-check';

import { decimateMinMax } from './decimation';

const sampleCount = 5000;
const runOptions = { seed: 5, numRuns: 300 };
const noise = Float32Array.from({ length: sampleCount }, (_, index) => Math.sin(index * 1.7));

const visibleRanges = fc
  .record({
    startIndex: fc.double({ min: -50, max: sampleCount - 20, noNaN: true }),
    length: fc.double({ min: 60, max: sampleCount, noNaN: true }),
    bucketCount: fc.integer({ min: 1, max: 200 }),
  })
  .map(({ startIndex, length, bucketCount }) => ({
    startIndex,
    endIndex: startIndex + length,
    bucketCount,
  }));

describe('decimateMinMax', () => {
  it('keeps a one-sample spike in every range that contains it', () => {
    fc.assert(
      fc.property(visibleRanges, fc.nat(), fc.constantFrom(-9, 9), (range, offset, spike) => {
        const firstIndex = Math.max(0, Math.ceil(range.startIndex));
        const lastIndex = Math.min(sampleCount - 1, Math.floor(range.endIndex));
        const spikeIndex = firstIndex + (offset % (lastIndex - firstIndex + 1));
        const values = noise.slice();
        values[spikeIndex] = spike;

        expect(decimateMinMax(values, range)).toContain(spikeIndex);
      }),
      runOptions,
    );
  });

  it('returns ascending indexes, at most two for each bucket and each edge', () => {
    fc.assert(
      fc.property(visibleRanges, (range) => {
        const indexes = decimateMinMax(noise, range);

        expect(indexes).toEqual([...new Set(indexes)].sort((left, right) => left - right));
        expect(indexes.length).toBeLessThanOrEqual(2 * (range.bucketCount + 2));
      }),
      runOptions,
    );
  });

  it('does not let a larger spike just outside the range hide one inside it', () => {
    const values = new Float32Array(100);
    values.set([9, 5], 12);

    expect(decimateMinMax(values, { startIndex: 12.5, endIndex: 92.5, bucketCount: 4 })).toContain(
      13,
    );
  });

  it('returns every sample of a short range, and the neighbour beyond each edge', () => {
    expect(decimateMinMax(noise, { startIndex: 2.5, endIndex: 5.5, bucketCount: 100 })).toEqual([
      2, 3, 4, 5, 6,
    ]);
  });

  it('returns nothing for a range beyond the last sample', () => {
    expect(decimateMinMax(noise, { startIndex: 6000, endIndex: 7000, bucketCount: 100 })).toEqual(
      [],
    );
  });
});
