import { mergeLogPage } from './eventLog';

const previous = {
  logId: 'log',
  firstIndex: 1,
  lastIndex: 2,
  capacity: 2,
  entries: [{ index: 1 }, { index: 2 }],
};

test('an empty page keeps the same array of entries', () => {
  expect(mergeLogPage(previous, { ...previous, entries: [] }, 2).entries).toBe(previous.entries);
});

test('an empty page drops the entries that the module no longer holds', () => {
  const page = { ...previous, firstIndex: 2, entries: [] };
  expect(mergeLogPage(previous, page, 2).entries).toEqual([{ index: 2 }]);
});
