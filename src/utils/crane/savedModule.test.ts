import * as v from 'valibot';

import { moduleStatusSchema } from './savedModule';

it.each([
  ['2027-01-10T14:30:00+01:00', true],
  ['2027-01-10T14:30:00+01', false],
])('the status clock %s is valid: %s', (clock, isValid) => {
  expect(v.is(moduleStatusSchema.entries.clock, clock)).toBe(isValid);
});
