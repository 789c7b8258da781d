import { createParameter } from '../../../test/fixtures/parameters';
import { findValueProblem, formatParameterValue, isSameValue } from './parameter';

const time = createParameter();
const poles = createParameter({ min: 2, max: 48, step: 2, decimals: 0, unit: '' });
const options = [
  { value: 0, label: 'Off' },
  { value: 3, label: 'Continuous' },
];
const loadCheck = createParameter({ min: 0, max: 3, step: 1, decimals: 0, unit: '', options });

describe('isSameValue', () => {
  it('ignores floating-point error', () => {
    expect(isSameValue(time, 0.1 + 0.2, 0.3)).toBe(true);
  });

  it('distinguishes adjacent steps', () => {
    expect(isSameValue(time, 0.3, 0.4)).toBe(false);
  });
});

describe('findValueProblem', () => {
  it.each([
    ['the minimum', time, 0, null],
    ['the maximum', time, 25.5, null],
    ['floating-point error', time, 0.1 + 0.2, null],
    ['one step above the maximum', time, 25.6, 'outOfRange'],
    ['one step below the minimum', time, -0.1, 'outOfRange'],
    ['NaN', time, NaN, 'outOfRange'],
    ['a value between two steps', time, 5.04, 'offStep'],
    ['an odd number where the step is 2', poles, 5, 'offStep'],
    ['an option', loadCheck, 3, null],
    ['a number between two options', loadCheck, 2, 'unknownOption'],
    ['a number that rounds to an option', loadCheck, 2.9, 'unknownOption'],
  ] as const)('classifies %s', (_title, parameter, value, expected) => {
    expect(findValueProblem(parameter, value)).toBe(expected);
  });
});

describe('formatParameterValue', () => {
  it.each([
    ['the decimals and the unit', time, 5, '5.0 s'],
    ['the label of an option', loadCheck, 3, 'Continuous'],
    ['the number of an unknown option', loadCheck, 2, '2'],
    ['excess decimals unrounded', time, 5.04, '5.04 s'],
    ['thousands without a separator', poles, 1024, '1024'],
  ] as const)('shows %s', (_title, parameter, value, expected) => {
    expect(formatParameterValue(parameter, value)).toBe(expected);
  });
});
