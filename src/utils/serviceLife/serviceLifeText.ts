import { formatCalendarDate } from '../format/dateFormat';
import { formatPercent } from '../format/numberFormat';
import { formatHours } from './dutyText';
import type { ServiceLife } from './serviceLife';
import {
  forecastHorizonYears,
  minForecastHistoryDays,
  warningThresholdPct,
  type Forecast,
  type LifeClassification,
  type ServiceLifeAssessment,
  type ServiceLifeLevel,
} from './serviceLifeAssessment';

export const estimateDisclaimer = 'This is an estimate under FEM 9.511. It replaces no inspection.';

export const levelTones = {
  normal: 'neutral',
  low: 'alarm',
  overhaulDue: 'fault',
} as const satisfies Record<ServiceLifeLevel, string>;

/** Remaining values round down and used values round up, so no figure overstates the life left. */
export function roundServiceLife({ remainingH, remainingPct, usedHours }: ServiceLife) {
  return {
    remainingH: Math.floor(remainingH),
    remainingPct: Math.floor(remainingPct),
    usedHours: Math.ceil(usedHours),
    usedPct: 100 - Math.floor(remainingPct),
  };
}

/** "0%" is reserved for a life that is used up. */
export function formatRemainingPercent(life: ServiceLife): string {
  const { remainingPct } = roundServiceLife(life);
  return remainingPct === 0 && life.remainingPct > 0 ? '<1%' : formatPercent(remainingPct);
}

/** The text for a crane's row in a list, such as "62% life left". */
export function describeRemainingLife(assessment: ServiceLifeAssessment) {
  const { level } = assessment;
  const text =
    level === 'overhaulDue'
      ? 'General overhaul due'
      : `${formatRemainingPercent(assessment)} life left`;
  return { text, tone: levelTones[level] };
}

/** Null while the level is normal. */
export function describeLifeWarning({ level, overrunH }: LifeClassification) {
  switch (level) {
    case 'normal':
      return null;
    case 'low':
      return {
        title: `Below ${warningThresholdPct}%`,
        text: 'Plan the general overhaul or a replacement now.',
      };
    case 'overhaulDue':
      return {
        title: 'General overhaul due',
        text: `The hoist is ${formatHours(Math.ceil(overrunH))} over its design life.`,
      };
  }
}

/** Null once the warning has replaced the forecast. */
export function describeForecast(forecast: Forecast): string | null {
  switch (forecast.kind) {
    case 'date':
      return `Reaches ${warningThresholdPct}% around ${formatCalendarDate(forecast.date, 'monthYear')}.`;
    case 'beyondHorizon':
      return `Reaches ${warningThresholdPct}% in more than ${forecastHorizonYears} years.`;
    case 'insufficientHistory':
      return `A forecast needs ${minForecastHistoryDays} days of use after the baseline.`;
    case 'thresholdReached':
      return null;
  }
}
