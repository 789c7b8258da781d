import { groupLoadBins } from './loadBands';

it('puts each load bin into the band of its upper limit, and overloads into their own', () => {
  const bins = [0, 10, 11, 100, 101, 140].map((loadPct) => ({ loadPct, runSeconds: 3600 }));

  const usedBands = groupLoadBins(bins).filter(({ runHours }) => runHours > 0);

  expect(usedBands.map(({ label, runHours }) => [label, runHours])).toEqual([
    ['10', 2],
    ['20', 1],
    ['100', 1],
    ['>100', 2],
  ]);
});
