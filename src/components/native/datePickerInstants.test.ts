import { convertToInstants } from './datePickerInstants';

it('covers the first to the last day completely, in the local time zone', () => {
  const dates = { value: '2026-03-29', minimumDate: '2026-03-01', maximumDate: '2026-03-31' };
  expect(convertToInstants(dates)).toEqual({
    value: new Date(2026, 2, 29),
    minimumDate: new Date(2026, 2, 1),
    maximumDate: new Date(2026, 2, 31, 23, 59, 59, 999),
  });
});

it('sets no limit that the caller omitted', () => {
  expect(convertToInstants({ value: '2026-03-29' })).toEqual({ value: new Date(2026, 2, 29) });
});
