import { addDays, countDaysBetween, toCalendarDate, type CalendarDate } from '../calendarDate';
import type { UsageCounters } from '../history/usageCounters';
import { getNewestBaseline, nominalSpectrumFactors, type Duty } from './duty';
import {
  calculateFullLoadHoursSince,
  calculateServiceLife,
  type LoadBin,
  type ServiceLife,
} from './serviceLife';

export const warningThresholdPct = 10;
export const minForecastHistoryDays = 7;
export const forecastHorizonYears = 10;

const daysPerYear = 365.25;

export type ServiceLifeLevel = 'normal' | 'low' | 'overhaulDue';

/** When the remaining life reaches `warningThresholdPct`. */
export type Forecast =
  | { kind: 'date'; date: CalendarDate }
  | { kind: 'insufficientHistory' | 'beyondHorizon' | 'thresholdReached' };

export interface LifeClassification {
  level: ServiceLifeLevel;
  /** The used hours beyond the design life. */
  overrunH: number;
}

/** A service life with its inputs. */
export interface ServiceLifeAssessment extends ServiceLife, LifeClassification {
  duty: Duty;
  usage: UsageCounters;
  /** When `usage` was read from the module. */
  calculatedAtMs: number;
  fullLoadSinceBaselineH: number;
  forecast: Forecast;
}

export function calculateDutyLife(duty: Duty, loadBins: readonly LoadBin[]): ServiceLife {
  return calculateServiceLife({ ...duty, ...getNewestBaseline(duty) }, loadBins);
}

export function classifyLife(life: ServiceLife, designLifeH: number): LifeClassification {
  const { remainingPct, usedHours } = life;
  if (remainingPct === 0) return { level: 'overhaulDue', overrunH: usedHours - designLifeH };
  return { level: remainingPct < warningThresholdPct ? 'low' : 'normal', overrunH: 0 };
}

function calculateForecast(
  duty: Duty,
  life: ServiceLife,
  fullLoadSinceBaselineH: number,
  calculationDate: CalendarDate,
): Forecast {
  if (life.remainingPct < warningThresholdPct) return { kind: 'thresholdReached' };
  const historyDays = countDaysBetween(getNewestBaseline(duty).date, calculationDate);
  if (historyDays < minForecastHistoryDays) return { kind: 'insufficientHistory' };
  if (fullLoadSinceBaselineH === 0) return { kind: 'beyondHorizon' };

  const marginH = life.remainingH - (duty.designLifeH * warningThresholdPct) / 100;
  const marginFullLoadH = marginH * nominalSpectrumFactors[duty.designSpectrum];
  const remainingDays = Math.floor((marginFullLoadH * historyDays) / fullLoadSinceBaselineH);
  if (remainingDays > forecastHorizonYears * daysPerYear) return { kind: 'beyondHorizon' };
  return { kind: 'date', date: addDays(calculationDate, remainingDays) };
}

export function assessServiceLife(
  duty: Duty,
  usage: UsageCounters,
  calculatedAtMs: number,
): ServiceLifeAssessment {
  const life = calculateDutyLife(duty, usage.loadBins);
  const { recordedAtBaselineH } = getNewestBaseline(duty);
  const fullLoadSinceBaselineH = calculateFullLoadHoursSince(recordedAtBaselineH, usage.loadBins);
  return {
    ...life,
    ...classifyLife(life, duty.designLifeH),
    duty,
    usage,
    calculatedAtMs,
    fullLoadSinceBaselineH,
    forecast: calculateForecast(duty, life, fullLoadSinceBaselineH, toCalendarDate(calculatedAtMs)),
  };
}
