import { createBaseline, createDuty, createUsedDuty } from '../../../test/fixtures/duty';
import { addDays, getStartOfDayMs } from '../calendarDate';
import { assessServiceLife } from './serviceLifeAssessment';
import { describeLifeWarning, describeRemainingLife, roundServiceLife } from './serviceLifeText';

const today = '2027-01-13';

function assessDuty(duty, recordedFullLoadH = 0) {
  const runSeconds = recordedFullLoadH * 3600;
  const loadBins = [{ loadPct: 100, runSeconds }];
  const usage = { runSeconds, runCount: 1, powerOnSeconds: runSeconds, loadBins };
  return assessServiceLife(duty, usage, getStartOfDayMs(today));
}

function getForecast(baselineAgeDays, recordedFullLoadH, baselineOverrides = {}) {
  const baseline = createBaseline({ date: addDays(today, -baselineAgeDays), ...baselineOverrides });
  return assessDuty(createDuty({ baselines: [baseline] }), recordedFullLoadH).forecast;
}

it.each([
  [299.25, '62% life left', 'neutral'],
  [708.75, '10% life left', 'neutral'],
  [709, '9% life left', 'alarm'],
  [787, '<1% life left', 'alarm'],
  [787.5, 'General overhaul due', 'fault'],
])('describes %p used full-load hours of 787.5 as %p', (usedFullLoadH, text, tone) => {
  expect(describeRemainingLife(assessDuty(createUsedDuty(usedFullLoadH)))).toEqual({ text, tone });
});

it('states the overrun in hours of the design spectrum', () => {
  const warning = describeLifeWarning(assessDuty(createUsedDuty(800)));

  expect(warning.text).toBe('The hoist is 100 h over its design life.');
});

it('rounds so that used and remaining add up and the remainder is never overstated', () => {
  expect(roundServiceLife(assessDuty(createUsedDuty(0.01)))).toEqual({
    remainingH: 6299,
    usedHours: 1,
    remainingPct: 99,
    usedPct: 1,
  });
});

it('counts only the newest baseline', () => {
  const baselines = [
    createBaseline({ kind: 'logbook', baselineFullLoadH: 700 }),
    createBaseline({ kind: 'overhaul', recordedAtBaselineH: 50 }),
  ];

  expect(assessDuty(createDuty({ baselines }), 60).usedHours).toBe(80);
});

describe('the forecast', () => {
  it('extends the use per calendar day since the baseline to the 10% mark', () => {
    // 708.75 − 200 − 50 = 458.75 full-load hours at 0.5 a day.
    const forecast = getForecast(100, 80, { baselineFullLoadH: 200, recordedAtBaselineH: 30 });

    expect(forecast).toEqual({ kind: 'date', date: addDays(today, 917) });
  });

  it('is absent in the first 7 days', () => {
    expect(getForecast(6, 10).kind).toBe('insufficientHistory');
    expect(getForecast(7, 10).kind).toBe('date');
  });

  it.each([0, 1])('is beyond 10 years after %p full-load hours in 100 days', (fullLoadH) => {
    expect(getForecast(100, fullLoadH).kind).toBe('beyondHorizon');
  });

  it('is absent below 10%', () => {
    expect(getForecast(100, 750).kind).toBe('thresholdReached');
  });
});
