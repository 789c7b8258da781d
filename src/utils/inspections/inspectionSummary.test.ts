import { createInspection } from '../../../test/fixtures/inspections';
import { compareNewestFirst } from './inspection';
import { summarizeInspections } from './inspectionSummary';

const failedItems = [{ label: 'Brake wear', result: 'fail' }];

function createSummary(overrides, unsentCount = 0) {
  const inspections = overrides.map(createInspection).sort(compareNewestFirst);
  return summarizeInspections(inspections, unsentCount, '2027-01-13');
}

describe('summarizeInspections', () => {
  it('shows a failed periodic item although a later daily inspection passed', () => {
    const { headline } = createSummary([
      { type: 'periodic', date: '2026-12-01', items: failedItems },
      { type: 'daily' },
    ]);
    expect(headline).toMatchObject({
      tone: 'fault',
      text: 'Periodic inspection: Brake wear failed',
    });
  });

  it('clears a failed item by a later pass of the same type on the same day', () => {
    const { alerts } = createSummary([
      { createdAt: '2027-01-13T10:00:00+02:00', items: failedItems },
      { createdAt: '2027-01-13T09:00:00Z' },
    ]);
    expect(alerts).toEqual([]);
  });

  it('ignores a backdated inspection that was entered later', () => {
    const { headline } = createSummary([
      { items: failedItems },
      { date: '2027-01-12', createdAt: '2027-01-13T12:00:00Z' },
    ]);
    expect(headline.tone).toBe('fault');
  });

  it("counts a failed item in the other phone's version of a conflict", () => {
    const conflict = {
      local: createInspection(),
      remote: createInspection({ items: failedItems }),
    };
    expect(createSummary([{ conflict }]).headline.tone).toBe('fault');
  });

  it.each([
    ['2027-01-12', 'alarm', 'Daily inspection overdue by 1 day'],
    ['2027-01-13', 'alarm', 'Daily inspection due today'],
    ['2027-01-14', 'neutral', 'Next due 14 Jan 2027'],
    [null, 'neutral', 'No inspection due'],
  ])('describes the due date %s', (nextDue, tone, text) => {
    expect(createSummary([{ date: '2027-01-11', nextDue }]).headline).toMatchObject({ tone, text });
  });

  it('orders the alerts from the most serious', () => {
    const { alerts } = createSummary(
      [
        { type: 'periodic', date: '2026-01-13', nextDue: '2027-01-13' },
        { type: 'frequent', date: '2026-12-01', nextDue: '2027-01-01' },
        { type: 'daily', items: failedItems },
      ],
      2,
    );
    expect(alerts.map(({ kind }) => kind)).toEqual(['failedItem', 'overdue', 'due', 'unsent']);
  });

  it('counts the unsent inspections', () => {
    expect(createSummary([{}], 2).alerts).toMatchObject([
      { kind: 'unsent', text: '2 inspections still to send' },
    ]);
  });
});
