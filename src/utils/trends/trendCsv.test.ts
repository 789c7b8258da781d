import fc from 'fast-check';

import { signalDefinitions } from '../../../dev/simulator/data/signalDefinitions';
import { createTrend } from '../../../test/fixtures/trends';
import { writeTrendCsv } from './trendCsv';

const splitLines = (text) => text.trim().split('\r\n');

describe('writeTrendCsv', () => {
  it('writes units, ISO times and the trip', () => {
    const trend = createTrend(
      { outputCurrent: [0, 21.6, 0], torque: [0, -12.34, 0] },
      { preRunS: 0.02, tripOffsetS: 0.03, tripCode: 'oV' },
    );

    expect(splitLines(writeTrendCsv(trend, signalDefinitions))).toEqual([
      'Time,Time from run start (s),Output current (A),Torque (%),Trip',
      '2027-01-13T13:29:59.980Z,-0.020,0,0,',
      '2027-01-13T13:30:00.000Z,0.000,21.6,-12.34,oV',
      '2027-01-13T13:30:00.020Z,0.020,0,0,',
    ]);
  });

  it('writes an undefined channel under its id, as text', () => {
    const [header] = splitLines(writeTrendCsv(createTrend({ '=1+1': [1] }), signalDefinitions));
    expect(header).toBe("Time,Time from run start (s),'=1+1,Trip");
  });

  it('writes every float32 so that it reads back unchanged', () => {
    const values = fc.float({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
    fc.assert(
      fc.property(values, (value) => {
        const [, row] = splitLines(writeTrendCsv(createTrend({ load: [value] }), []));
        expect(Math.fround(Number(row.split(',')[2]))).toBe(value);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
