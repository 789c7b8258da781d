import fc from 'fast-check';

import { createParameter } from '../../../test/fixtures/parameters';
import { formatParameterInput, getFieldState, parseParameterInput } from './parameterInput';

const propertyOptions = { seed: 4, numRuns: 2000 };
const time = createParameter();
const bias = createParameter({ min: -100, max: 100, unit: '%' });
const pulses = createParameter({ min: 0, max: 15000, step: 1, decimals: 0, unit: 'pulses' });
const poles = createParameter({ min: 2, max: 48, step: 2, decimals: 0, unit: '' });

describe('parseParameterInput', () => {
  it.each(['2.5', '2,5', ' 2.5 ', '+2.5', '02.5'])('reads "%s" as 2.5', (text) => {
    expect(parseParameterInput(time, text)).toEqual({ value: 2.5 });
  });

  it.each(['-2.5', '-2,5', '−2.5'])('reads "%s" as -2.5', (text) => {
    expect(parseParameterInput(bias, text)).toEqual({ value: -2.5 });
  });

  it('reads "-0" as zero without a sign', () => {
    expect(parseParameterInput(bias, '-0')).toEqual({ value: 0 });
  });

  it.each(['', ' ', '.', '-', '2.5s', '1e1', '1e3', '0x10', '1,234.5', '2 5', '25.6', '-1', 'NaN'])(
    'refuses "%s" with the range',
    (text) => {
      expect(parseParameterInput(time, text)).toEqual({ error: 'Enter 0.0 to 25.5 s' });
    },
  );

  it.each([
    ['2.55', time, 'Enter 0.0 to 25.5 s, in steps of 0.1'],
    ['1,000', time, 'Enter 0.0 to 25.5 s, in steps of 0.1'],
    ['1,000', pulses, 'Enter 0 to 15000 pulses, in steps of 1'],
    ['5', poles, 'Enter 2 to 48, in steps of 2'],
  ])('refuses "%s" with the range and the step', (text, parameter, error) => {
    expect(parseParameterInput(parameter, text)).toEqual({ error });
  });

  it('reads every valid value back from its text, with either separator', () => {
    const property = fc.property(
      fc.integer({ min: -1000, max: 1000 }),
      fc.constantFrom('.', ','),
      (tenths, separator) => {
        const text = formatParameterInput(bias, tenths / 10).replace('.', separator);
        expect(parseParameterInput(bias, text)).toEqual({ value: tenths / 10 });
      },
    );
    fc.assert(property, propertyOptions);
  });

  it('gives arbitrary input either the range or exactly the valid number that it spells', () => {
    const numberLikeText = fc.string({
      unit: fc.constantFrom(...'0123456789.,-+e s'),
      maxLength: 6,
    });
    const property = fc.property(
      fc.oneof(numberLikeText, fc.string({ unit: 'binary' })),
      (text) => {
        const { value, error } = parseParameterInput(bias, text);
        const spelledText = text.trim().replace(',', '.');
        const spelledValue = Number(spelledText);
        const isValid =
          /\d/.test(spelledText) &&
          !/[a-z]/i.test(spelledText) &&
          (spelledText.split('.')[1] ?? '').length <= 1 &&
          Math.abs(spelledValue) <= 100;

        expect(value).toBe(isValid ? spelledValue + 0 : undefined);
        expect(error?.startsWith('Enter -100.0 to 100.0 %')).toBe(isValid ? undefined : true);
      },
    );
    fc.assert(property, propertyOptions);
  });
});

describe('getFieldState', () => {
  it('counts another spelling of the drive value as unchanged', () => {
    expect(getFieldState(time, { text: '5,', seenValue: 5 }, false).status).toBe('unchanged');
  });

  it('does not validate a drive value that the user has not edited', () => {
    expect(getFieldState({ ...time, value: 99 }, undefined, false).status).toBe('unchanged');
  });

  it('follows the drive when an edit was typed back before the drive value changed', () => {
    const field = getFieldState({ ...time, value: 7 }, { text: '5.0', seenValue: 5 }, false);

    expect(field).toMatchObject({ status: 'unchanged', text: '7.0' });
  });
});
