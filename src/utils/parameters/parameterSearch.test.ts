import { createParameter } from '../../../test/fixtures/parameters';
import { createSearchIndex, searchParameters } from './parameterSearch';

const index = createSearchIndex([
  createParameter({ value: 4 }),
  createParameter({ code: 'B05-02', name: 'Deceleration time', value: 0.1 + 0.2, default: 0.3 }),
  createParameter({ code: 'C08-11', name: 'Brake set delay', group: 'Brake', value: 1 }),
]);

it.each([
  ['a code in any case, without its hyphen', { searchText: 'b0502' }, ['B05-02']],
  ['the words of a name in any order', { searchText: ' delay  BRAKE ' }, ['C08-11']],
  ['pattern characters as plain text', { searchText: '.*' }, []],
  ['a group', { group: 'Ramps' }, ['B05-01', 'B05-02']],
  ['values that differ from the default by a step', { isChangedOnly: true }, ['B05-01', 'C08-11']],
  ['all filters together', { searchText: 'time', group: 'Ramps', isChangedOnly: true }, ['B05-01']],
])('searchParameters matches %s', (_title, filter, expectedCodes) => {
  const matches = searchParameters(index, {
    searchText: '',
    group: null,
    isChangedOnly: false,
    ...filter,
  });

  expect(matches.map(({ code }) => code)).toEqual(expectedCodes);
});
