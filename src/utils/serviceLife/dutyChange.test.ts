import { createBaseline, createDuty } from '../../../test/fixtures/duty';
import { removeNewestBaseline } from './dutyChange';

it.each([
  ['an overhaul restores the earlier design life', 'overhaul', 'L1', 6300],
  ['an overhaul restores no more than the table cell', 'overhaul', 'L2', 3200],
  ['a logbook figure keeps the design life', 'logbook', 'L1', 3000],
])('removing %s', (_title, kind, designSpectrum, expectedH) => {
  const baselines = [createBaseline(), createBaseline({ kind, previousDesignLifeH: 6300 })];
  const duty = createDuty({ designSpectrum, designLifeH: 3000, baselines });

  expect(removeNewestBaseline(duty).designLifeH).toBe(expectedH);
});
