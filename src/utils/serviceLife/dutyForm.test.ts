import fc from 'fast-check';

import { createDuty } from '../../../test/fixtures/duty';
import { createMeasurementFormat } from '../format/measurementFormat';
import {
  changeClassification,
  createDutyFormValues,
  emptyDutyFormValues,
  parseDutyForm,
  validateDutyForm,
} from './dutyForm';

const imperial = createMeasurementFormat('imperial');
const validValues = {
  hoistClass: 'M4',
  designSpectrum: 'L1',
  ratedLoad: '5000',
  designLifeH: '6000',
};

describe('the duty form', () => {
  it('requires a class and a rated load', () => {
    expect(Object.keys(validateDutyForm(emptyDutyFormValues))).toEqual(['hoistClass', 'ratedLoad']);
  });

  it.each(['1,200', '1.200', '1 200', '1e3', '-5', '0', ''])('refuses the input %p', (text) => {
    const errors = validateDutyForm({ ...validValues, ratedLoad: text, designLifeH: text });

    expect(Object.keys(errors)).toEqual(['ratedLoad', 'designLifeH']);
  });

  it('refuses a design life above the table cell, and names the cell', () => {
    expect(validateDutyForm({ ...validValues, designLifeH: '6301' })).toEqual({
      designLifeH: 'M4 (1Am) at L1 light allows at most 6,300 h',
    });
  });

  it.each([
    [{ hoistClass: 'M6' }, '25000'],
    [{ designSpectrum: 'L3' }, '1600'],
    [{ hoistClass: 'M4' }, '6000'],
  ])('holds after the choice %p a design life of %p', (change, expectedText) => {
    expect(changeClassification(validValues, change).designLifeH).toBe(expectedText);
  });

  it('converts a typed load from pounds', () => {
    expect(parseDutyForm({ ...validValues, ratedLoad: '10000' }, imperial).ratedLoadKg).toBe(
      4535.92,
    );
  });

  it('shows typed pounds again as typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9_999_999 }).map(String), (ratedLoad) => {
        const rating = parseDutyForm({ ...validValues, ratedLoad }, imperial);
        expect(createDutyFormValues(rating, imperial).ratedLoad).toBe(ratedLoad);
      }),
      { seed: 1 },
    );
  });

  it('keeps a rated load exactly when it is shown in pounds and saved unchanged', () => {
    fc.assert(
      fc.property(fc.double({ min: 1, max: 1_000_000, noNaN: true }), (ratedLoadKg) => {
        const values = createDutyFormValues(createDuty({ ratedLoadKg }), imperial);
        expect(parseDutyForm(values, imperial, ratedLoadKg).ratedLoadKg).toBe(ratedLoadKg);
      }),
      { seed: 1 },
    );
  });
});
