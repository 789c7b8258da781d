import { createInspection } from '../../../test/fixtures/inspections';
import { createCraneChecklists, standardChecklists } from './inspectionChecklists';
import { changeDate, changeType, createBlankValues } from './inspectionDraft';

describe('createBlankValues', () => {
  it.each([
    ['daily', 7, '2027-02-01'],
    ['frequent', 12, '2027-02-28'],
    ['periodic', 23, '2028-01-31'],
  ])('gives a %s inspection %i unchecked items and the due date %s', (type, itemCount, nextDue) => {
    const values = createBlankValues(type, '2027-01-31');
    expect(values.items.map(({ result }) => result)).toEqual(Array(itemCount).fill(null));
    expect(values.nextDue).toBe(nextDue);
  });
});

describe('changing the type or the date', () => {
  const frequent = createBlankValues('frequent', '2027-01-13');

  it('moves the suggested due date with the type', () => {
    expect(changeType(frequent, 'periodic', standardChecklists).nextDue).toBe('2028-01-13');
  });

  it('moves the suggested due date with the date', () => {
    expect(changeDate(frequent, '2027-01-10').nextDue).toBe('2027-02-10');
  });

  it.each(['2027-03-01', null])('keeps the due date %s that the user chose', (nextDue) => {
    const values = changeDate(
      changeType({ ...frequent, nextDue }, 'daily', standardChecklists),
      '2027-01-10',
    );
    expect(values.nextDue).toBe(nextDue);
  });

  it('lists an item that was added to an earlier inspection under that type only', () => {
    const checklists = createCraneChecklists([
      createInspection({ type: 'periodic', items: [{ label: 'Load test', result: 'pass' }] }),
    ]);

    const periodic = changeType(frequent, 'periodic', checklists);

    expect(periodic.items.at(-1)).toEqual({ label: 'Load test', result: null });
    expect(changeType(periodic, 'frequent', checklists)).toEqual(frequent);
  });

  it('keeps results and added items, and drops unchecked items of the earlier type', () => {
    const results = { Controls: 'pass', Reeving: 'fail' };
    const items = [...frequent.items, { label: 'Radio' }].map(({ label }) => ({
      label,
      result: results[label] ?? null,
    }));

    const daily = changeType({ ...frequent, items }, 'daily', standardChecklists);

    expect(daily.items[0]).toEqual({ label: 'Controls', result: 'pass' });
    expect(daily.items.slice(7)).toEqual([
      { label: 'Reeving', result: 'fail' },
      { label: 'Radio', result: null },
    ]);
  });
});
