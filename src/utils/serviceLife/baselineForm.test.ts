import {
  calculateBaselineHours,
  emptyBaselineFormValues,
  validateBaselineForm,
} from './baselineForm';

describe('the baseline form', () => {
  const filledValues = { logbookFullLoadH: '420', pastRunH: '1000', actualSpectrum: 'L3' };

  it('has no preselected kind', () => {
    expect(Object.keys(validateBaselineForm(emptyBaselineFormValues))).toEqual(['kind']);
  });

  it('asks for the actual spectrum of an estimate', () => {
    const values = { ...emptyBaselineFormValues, kind: 'estimate', pastRunH: '1000' };

    expect(Object.keys(validateBaselineForm(values))).toEqual(['actualSpectrum']);
  });

  it('refuses a logbook figure of "1,200"', () => {
    const values = { ...filledValues, kind: 'logbook', logbookFullLoadH: '1,200' };

    expect(Object.keys(validateBaselineForm(values))).toEqual(['logbookFullLoadH']);
  });

  it.each([
    ['new', 0],
    ['overhaul', 0],
    ['logbook', 420],
    ['estimate', 600],
  ])('gives the kind %p %p full-load hours', (kind, expectedH) => {
    expect(calculateBaselineHours({ ...filledValues, kind })).toBe(expectedH);
  });
});
