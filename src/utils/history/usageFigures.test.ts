import { createRunEntry } from '../../../test/fixtures/logEntries';
import { setTimeZoneForSuite } from '../../../test/support/timeZone';
import { calculateUsageFigures } from './usageFigures';

setTimeZoneForSuite('Asia/Kolkata');

const calculateFigures = (runs) =>
  calculateUsageFigures(runs.map(createRunEntry), {
    startDate: '2027-01-13',
    endDate: '2027-01-13',
  });

it('weights the average load by duration', () => {
  const runs = [
    { durationS: 90, maxLoadPct: 20 },
    { durationS: 10, maxLoadPct: 100 },
  ];

  expect(calculateFigures(runs)).toMatchObject({
    runCount: 2,
    runSeconds: 100,
    averageLoadPct: 28,
  });
});

it('divides the starts by the local clock hours that had one', () => {
  const runs = ['08:05', '08:55', '15:00'].map((time) => ({
    startAt: `2027-01-13T${time}:00+05:30`,
  }));

  expect(calculateFigures(runs).startsPerHour).toBe(1.5);
});

it('counts an overload only above the rated load', () => {
  expect(calculateFigures([{ maxLoadPct: 100 }, { maxLoadPct: 101 }]).overloadCount).toBe(1);
});

it('counts an inching run only below one second', () => {
  expect(calculateFigures([{ durationS: 0.9 }, { durationS: 1 }]).inchingCount).toBe(1);
});

it('has no averages for a period without runs', () => {
  expect(calculateFigures([{ startAt: '2027-01-12T23:59:59+05:30' }])).toMatchObject({
    runCount: 0,
    averageLoadPct: null,
    startsPerHour: null,
  });
});
