import { createTrendEntry } from '../../../test/fixtures/trends';
import { findRunTrend, mergeDownloadedTrends } from './trendListing';

/** Each run lasts 10.3 s. */
const runFields = { startAt: '2027-01-13T10:00:00.000Z', sampleCount: 715 };
const createTrends = (ids) => ids.map((id) => createTrendEntry({ ...runFields, id, runIndex: id }));

it.each([
  [
    [5, 6],
    [2, 6, 9],
    [2, 5, 6, 9],
  ],
  [[], [2, 6], [2, 6]],
])('merges the logged trends %j and the downloads %j', (loggedIds, downloadedIds, expectedIds) => {
  const trends = mergeDownloadedTrends(createTrends(loggedIds), createTrends(downloadedIds));

  expect(trends.map((trend) => trend.id)).toEqual(expectedIds);
});

it('finds the download of a run whose trend was overwritten', () => {
  const moment = { runIndex: 2, timestamp: '2027-01-13T10:00:10.300Z' };

  expect(findRunTrend(createTrends([5]), createTrends([2]), moment)?.id).toBe(2);
});

it('ignores a download with the same run index from before a reset', () => {
  const moment = { runIndex: 2, timestamp: '2027-02-01T10:00:00Z' };

  expect(findRunTrend([], createTrends([2]), moment)).toBeUndefined();
});
