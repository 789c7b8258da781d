import { formatCalendarDate } from '../format/dateFormat';
import { createMeasurementFormat, type UnitSystem } from '../format/measurementFormat';
import { formatNumber, formatPercent, missingValue } from '../format/numberFormat';
import { estimateFactor } from '../serviceLife/baselineForm';
import { getNewestBaseline, nominalSpectrumFactors, type Baseline } from '../serviceLife/duty';
import {
  baselineKindLabels,
  formatFullLoadHours,
  formatHoistClass,
  formatHours,
  formatLoadSpectrum,
} from '../serviceLife/dutyText';
import { groupLoadBins } from '../serviceLife/loadBands';
import type { ServiceLifeAssessment } from '../serviceLife/serviceLifeAssessment';
import {
  describeForecast,
  estimateDisclaimer,
  formatRemainingPercent,
  levelTones,
  roundServiceLife,
} from '../serviceLife/serviceLifeText';
import { html, type HtmlValue } from './html';
import { renderCaption, renderFacts, renderParagraph, renderTable } from './reportParts';

function renderResult(assessment: ServiceLifeAssessment): HtmlValue {
  const { remainingH, usedHours, usedPct } = roundServiceLife(assessment);
  const tone = levelTones[assessment.level];
  const forecastText = describeForecast(assessment.forecast);
  const figures = renderFacts(
    [
      ['Remaining life', html`<span class="${tone}">${formatRemainingPercent(assessment)}</span>`],
      ['Remaining hours', formatHours(remainingH)],
      [`Used · ${formatPercent(usedPct)}`, formatHours(usedHours)],
      ['Design life', formatHours(assessment.duty.designLifeH)],
    ],
    'large',
  );
  const barStyle = `width: ${formatPercent(assessment.remainingPct, 1)}`;
  return [
    figures,
    html`<div class="bar ${tone}"><div style="${barStyle}"></div></div>`,
    renderParagraph([forecastText, estimateDisclaimer].filter(Boolean).join(' ')),
  ];
}

function renderInputs(assessment: ServiceLifeAssessment, unitSystem: UnitSystem): HtmlValue {
  const { duty, usage, spectrumFactorKm, fullLoadSinceBaselineH } = assessment;
  const { kind, date, baselineFullLoadH } = getNewestBaseline(duty);
  const nominalFactor = nominalSpectrumFactors[duty.designSpectrum];
  return renderFacts([
    ['Hoist class', formatHoistClass(duty.hoistClass)],
    ['Rated load', createMeasurementFormat(unitSystem).formatMass(duty.ratedLoadKg).text],
    ['Design spectrum (factor)', `${formatLoadSpectrum(duty.designSpectrum)} (${nominalFactor})`],
    [
      'Recorded spectrum factor',
      usage.loadBins.length > 0 ? formatNumber(spectrumFactorKm, 3) : missingValue,
    ],
    ['Baseline', baselineKindLabels[kind]],
    ['Baseline date', formatCalendarDate(date)],
    ['Used at the baseline', formatFullLoadHours(baselineFullLoadH)],
    ['Recorded since', formatFullLoadHours(fullLoadSinceBaselineH)],
  ]);
}

function renderLoadBands({ usage }: ServiceLifeAssessment): HtmlValue {
  const bands = groupLoadBins(usage.loadBins);
  const headings = bands.map(({ rangeText }) => rangeText);
  const hours = bands.map(({ runHours }) => formatNumber(runHours, 1));
  return renderTable(['Load', ...headings], [['Hours', ...hours]], 1);
}

function describeBaseline({ kind, date, baselineFullLoadH }: Baseline): string {
  return `${baselineKindLabels[kind]}, ${formatCalendarDate(date, 'short')}, ${formatFullLoadHours(baselineFullLoadH)}`;
}

function renderMethod({ duty }: ServiceLifeAssessment): HtmlValue {
  const earlierBaselines = duty.baselines.slice(0, -1).reverse();
  const sentences = [
    'Method: each run counts with its duration and the cube of its peak load as a share of the rated load, which gives full-load hours. Overloads count in full.',
    'Used hours = (full-load hours used at the baseline + recorded since) ÷ the factor of the design spectrum.',
    getNewestBaseline(duty).kind === 'estimate' &&
      `The baseline includes FEM 9.755’s factor of ${estimateFactor} for estimated use.`,
    earlierBaselines.length > 0 &&
      `Earlier baselines, which no longer count: ${earlierBaselines.map(describeBaseline).join('; ')}.`,
  ];
  return renderCaption(sentences.filter(Boolean).join(' '));
}

export function renderServiceLife(
  assessment: ServiceLifeAssessment,
  unitSystem: UnitSystem,
): HtmlValue {
  return [
    renderResult(assessment),
    renderInputs(assessment, unitSystem),
    renderLoadBands(assessment),
    renderMethod(assessment),
  ];
}
