import { createTrendEntry } from '../../../test/fixtures/trends';
import { findRunOfTrend, listNearbyRuns, listSimilarRuns } from './trendComparison';

function createTrendRun(id, { durationS = 10, tripCode = null, ...runFields } = {}) {
  const entry = createTrendEntry({ id, runIndex: id, tripCode, sampleCount: (durationS + 4) * 50 });
  const run = { index: id, startAt: entry.startAt, durationS, direction: 'up', maxLoadPct: 50 };
  return { entry, run: { ...run, ...runFields } };
}

const listIds = (trendRuns) => trendRuns.map(({ entry }) => entry.id);

it('findRunOfTrend ignores a run that reuses the index after a log reset', () => {
  const { entry, run } = createTrendRun(7);

  expect(findRunOfTrend([run], entry)).toBe(run);
  expect(findRunOfTrend([{ ...run, startAt: '2027-02-01T08:00:00Z' }], entry)).toBeUndefined();
});

it('listSimilarRuns ranks the untripped runs of like direction and load by duration', () => {
  const candidates = [
    createTrendRun(1, { durationS: 30 }),
    createTrendRun(2, { direction: 'down' }),
    createTrendRun(3, { maxLoadPct: 61 }),
    createTrendRun(4, { tripCode: 'oV' }),
    createTrendRun(5, { durationS: 11, maxLoadPct: 58 }),
  ];

  expect(listIds(listSimilarRuns(candidates, createTrendRun(9)))).toEqual([5, 1]);
});

it('listNearbyRuns returns the 20 closest runs, newest first', () => {
  const candidates = Array.from({ length: 60 }, (_, index) => createTrendRun(index + 1));
  const [reference] = candidates.splice(29, 1);

  const ids = listIds(listNearbyRuns(candidates, reference));

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([20, 40, 20]);
});
