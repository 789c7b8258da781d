import { createBlankValues } from './inspectionDraft';
import { validateAddedLabel, validateInspection } from './inspectionRules';

const today = '2027-01-13';
const createItems = (itemCount: number) =>
  Array.from({ length: itemCount }, (_, index) => ({ label: `Item ${index}`, result: 'pass' }));
const validValues = {
  ...createBlankValues('daily', today),
  inspector: 'AB',
  items: createItems(1),
};

describe('validateInspection', () => {
  it.each([
    ['initials of 4 characters between spaces', { inspector: ' ÅBCD ' }],
    ['2000 characters that take 4000 UTF-16 units', { notes: '🔧'.repeat(2000) }],
    ['a next due date on the day of the inspection', { nextDue: today }],
    ['no next due date', { nextDue: null }],
    ['100 items', { items: createItems(100) }],
  ])('accepts %s', (_title, values) => {
    expect(validateInspection({ ...validValues, ...values }, today)).toEqual({});
  });

  it.each([
    ['inspector', 'A ', 'Enter 2 to 4 characters.'],
    ['inspector', 'ABCDE', 'Enter 2 to 4 characters.'],
    ['date', '2027-01-14', 'The date cannot be in the future.'],
    ['date', '2026-02-30', 'Choose a valid date.'],
    ['nextDue', '2027-01-12', 'The next due date cannot be before the inspection.'],
    ['notes', 'x'.repeat(2001), 'Notes hold up to 2,000 characters. Remove 1 character.'],
    ['items', [{ label: 'Controls', result: null }], 'Mark every item Pass, Fail or N/A.'],
    ['items', createItems(102), 'A checklist holds up to 100 items. Remove 2 items.'],
  ])('names the rule for an invalid %s (case %#)', (field, value, expectedMessage) => {
    expect(validateInspection({ ...validValues, [field]: value }, today)).toEqual({
      [field]: expectedMessage,
    });
  });
});

describe('validateAddedLabel', () => {
  it.each([
    ['a new label', 'x'.repeat(200), 1, undefined],
    ['a blank label', '  ', 1, 'Enter 1 to 200 characters.'],
    ['a long label', 'x'.repeat(201), 1, 'Enter 1 to 200 characters.'],
    ['a duplicate in another case', ' item 0', 1, 'This item is already on the checklist.'],
    ['a full checklist', 'Radio', 100, 'A checklist holds up to 100 items.'],
  ])('validates %s', (_title, label, itemCount, expectedMessage) => {
    expect(validateAddedLabel(label, createItems(itemCount))).toBe(expectedMessage);
  });
});
