import fc from 'fast-check';

import { createTrendEntry, createTrendFile } from '../../../test/fixtures/trends';
import { AppError } from '../appError';
import { parseTrendFile } from './trendFile';

const runOptions = { seed: 5, numRuns: 300 };
const matchErrorCode = (code) => expect.objectContaining({ code });

describe('parseTrendFile', () => {
  it('reads little-endian float32 values, channel after channel', () => {
    const bytes = Buffer.from('0000803f' + '000000c0' + '0000003f' + '0000c842', 'hex');
    const entry = createTrendEntry({ channels: ['load', 'torque'], sampleCount: 2 });

    const [load, torque] = parseTrendFile(entry, bytes).channels;

    expect([load.signalId, ...load.values]).toEqual(['load', 1, -2]);
    expect([torque.signalId, ...torque.values]).toEqual(['torque', 0.5, 100]);
  });

  it('reads bytes at an unaligned offset of their buffer', () => {
    const { entry, bytes } = createTrendFile({ load: [1, 2] });
    const unalignedBytes = Uint8Array.of(9, ...bytes).subarray(1);

    expect([...parseTrendFile(entry, unalignedBytes).channels[0].values]).toEqual([1, 2]);
  });

  it('finds the first lowest and the first highest sample', () => {
    const { entry, bytes } = createTrendFile({ load: [3, -1, 7, -1, 7] });

    expect(parseTrendFile(entry, bytes).channels[0]).toMatchObject({
      lowest: { value: -1, sampleIndex: 1 },
      highest: { value: 7, sampleIndex: 2 },
    });
  });

  it('rejects every truncation of a file', () => {
    const { entry, bytes } = createTrendFile({ load: [1, 2, 3], torque: [4, 5, 6] });
    for (let length = 0; length < bytes.length; length += 1) {
      expect(() => parseTrendFile(entry, bytes.subarray(0, length))).toThrow(
        matchErrorCode('TREND_TRUNCATED'),
      );
    }
  });

  it('rejects a file that is longer than its entry states', () => {
    const { entry, bytes } = createTrendFile({ load: [1, 2, 3] }, { sampleCount: 2 });
    expect(() => parseTrendFile(entry, bytes)).toThrow(matchErrorCode('DOWNLOAD_CORRUPT'));
  });

  it.each([NaN, Infinity, -Infinity])('rejects a sample of %p', (value) => {
    const { entry, bytes } = createTrendFile({ load: [1, value, 3] });
    expect(() => parseTrendFile(entry, bytes)).toThrow(matchErrorCode('DOWNLOAD_CORRUPT'));
  });

  it('returns the encoded values of arbitrary input, or throws an AppError', () => {
    const inputs = fc
      .tuple(fc.nat(3), fc.nat(12), fc.constantFrom(0, 0, 0, -1, 3))
      .chain(([channelCount, sampleCount, extraLength]) => {
        const length = Math.max(0, channelCount * sampleCount * 4 + extraLength);
        const channels = ['load', 'torque', 'power'].slice(0, channelCount);
        return fc.record({
          entry: fc.constant(createTrendEntry({ channels, sampleCount })),
          bytes: fc.uint8Array({ minLength: length, maxLength: length }),
        });
      });

    fc.assert(
      fc.property(inputs, ({ entry, bytes }) => {
        const expectedValues = Array.from({ length: Math.floor(bytes.length / 4) }, (_, index) =>
          Buffer.from(bytes).readFloatLE(index * 4),
        );
        const isValid =
          bytes.length > 0 &&
          bytes.length === entry.sizeBytes &&
          expectedValues.every(Number.isFinite);
        const readValues = () =>
          parseTrendFile(entry, bytes).channels.flatMap(({ values }) => [...values]);

        if (isValid) expect(readValues()).toEqual(expectedValues);
        else expect(readValues).toThrow(AppError);
      }),
      runOptions,
    );
  });
});
