import { createFaultEntry, createRunEntry } from '../../../test/fixtures/logEntries';
import { createTrendEntry } from '../../../test/fixtures/trends';
import { writeFaultLogCsv, writeRunLogCsv, writeTrendLogCsv } from './logCsv';

const splitLines = (text) => text.trim().split('\r\n');

it('writes a fault with its name, duration and signal values', () => {
  const entry = createFaultEntry({ runIndex: 7, signals: { torque: -41.5, status: 3 } });
  const catalog = [{ code: 'oV', kind: 'fault', name: 'DC bus overvoltage' }];
  const signals = [{ id: 'torque', name: 'Torque', unit: '%' }];

  expect(splitLines(writeFaultLogCsv([entry], catalog, signals))).toEqual([
    'Index,Kind,Code,Name,Occurred at,Cleared at,Duration (s),Run,Torque (%),status',
    '1,fault,oV,DC bus overvoltage,2027-01-13T10:00:00.000Z,2027-01-13T10:04:00.000Z,240,7,-41.5,3',
  ]);
});

it('leaves the unknown cells of an open fault empty', () => {
  const text = writeFaultLogCsv([createFaultEntry({ clearedAt: null })], [], []);

  expect(splitLines(text)[1]).toBe('1,fault,oV,,2027-01-13T10:00:00.000Z,,,');
});

it('keeps a code that looks like a formula as text', () => {
  expect(writeFaultLogCsv([createFaultEntry({ code: '=1+1' })], [], [])).toContain(",'=1+1,");
});

it('writes a run with its units', () => {
  expect(splitLines(writeRunLogCsv([createRunEntry()]))).toEqual([
    'Run,Started at,Duration (s),Direction,Peak load (%),Peak current (A)',
    '1,2027-01-13T10:00:00.000Z,20,up,50,21.5',
  ]);
});

it('writes a trend with the duration of its run', () => {
  const entry = createTrendEntry({
    startAt: '2027-01-13T10:00:00.000Z',
    sampleCount: 715,
    tripCode: 'oV',
  });

  expect(splitLines(writeTrendLogCsv([entry]))).toEqual([
    'Trend,Run,Started at,Duration (s),Trip code,Sample rate (Hz),Samples per channel,Size (bytes)',
    '1,1,2027-01-13T10:00:00.000Z,10.30,oV,50,715,2860',
  ]);
});
