import { createFaultEntry } from '../../../test/fixtures/logEntries';
import { getFaultDurationS, rankFaults, summarizeFaults } from './faultRanking';

const entries = [
  { code: 'oV', clearedAt: '2027-01-13T10:01:00Z' },
  { code: 'PF', clearedAt: '2027-01-13T10:50:00Z' },
  { code: 'oV', clearedAt: '2027-01-13T10:03:00Z' },
  { code: 'oV', clearedAt: null },
].map(createFaultEntry);

it('ranks codes by count', () => {
  expect(rankFaults(entries, 'count')).toEqual([
    { code: 'oV', count: 3, downtimeS: 240, meanTimeToRecoverS: 120 },
    { code: 'PF', count: 1, downtimeS: 3000, meanTimeToRecoverS: 3000 },
  ]);
});

it('ranks codes by downtime', () => {
  expect(rankFaults(entries, 'downtime').map((fault) => fault.code)).toEqual(['PF', 'oV']);
});

it('leaves an open fault out of the mean time to recover', () => {
  expect(summarizeFaults(entries)).toEqual({ count: 4, downtimeS: 3240, meanTimeToRecoverS: 1080 });
});

it('has no mean time to recover without a cleared fault', () => {
  expect(summarizeFaults(entries.slice(-1)).meanTimeToRecoverS).toBeNull();
});

it.each([
  ['stepped back', '2027-01-13T10:00:00Z', '2027-01-13T09:00:00Z', null],
  ['was set from 1970', '1970-01-01T00:00:10Z', '2027-01-13T09:00:00Z', null],
  ['stayed in 1970', '1970-01-01T00:00:10Z', '1970-01-01T00:00:40Z', 30],
  ['left summer time', '2027-10-31T02:50:00+02:00', '2027-10-31T02:10:00+01:00', 1200],
])(
  'gives the duration of a fault during which the clock %s',
  (_case, occurredAt, clearedAt, expected) => {
    expect(getFaultDurationS(createFaultEntry({ occurredAt, clearedAt }))).toBe(expected);
  },
);
