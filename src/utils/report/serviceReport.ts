import { toCalendarDate } from '../calendarDate';
import type { FaultDefinition, FaultLogEntry } from '../drive/faults';
import { formatFullDateTime } from '../format/dateFormat';
import type { EventLog } from '../history/eventLog';
import type { Inspection } from '../inspections/inspection';
import { summarizeInspections, type InspectionSummary } from '../inspections/inspectionSummary';
import type { DutyRecord } from '../serviceLife/duty';
import {
  assessServiceLife,
  type ServiceLifeAssessment,
} from '../serviceLife/serviceLifeAssessment';
import { describeLifeWarning, levelTones } from '../serviceLife/serviceLifeText';
import {
  renderActiveFault,
  renderFaultSection,
  renderUsageSection,
  type UsageSources,
} from './historySections';
import type { HtmlValue } from './html';
import { renderInspection } from './inspectionReport';
import { renderParameterSection, type ParameterSources } from './parameterSection';
import { createReportDocument, type ReportContext, type ReportDocument } from './reportDocument';
import {
  describeReadTime,
  renderCallout,
  renderMissingData,
  renderParagraph,
  renderSection,
  type ReportSource,
} from './reportParts';
import { renderServiceLife } from './serviceLifeSection';

export interface ModuleReportData extends ParameterSources, UsageSources {
  duty: ReportSource<DutyRecord>;
  faultLog: ReportSource<EventLog<FaultLogEntry>>;
  faultCatalog: ReportSource<{ entries: FaultDefinition[] }>;
  /** False when any source is missing, or is a copy from an earlier read. */
  isCurrent: boolean;
}

export interface InspectionReportData {
  /** Newest first. */
  inspections: readonly Inspection[];
  /** `current` requires a connection whose last synchronisation succeeded. */
  freshness: 'current' | 'copy' | 'neverRead';
}

function renderWarnings(
  { module }: ReportContext,
  assessment: ServiceLifeAssessment | null,
  { alerts }: InspectionSummary,
): HtmlValue {
  const lifeWarning = assessment && describeLifeWarning(assessment);
  return [
    lifeWarning &&
      renderCallout(
        levelTones[assessment.level],
        `Service life: ${lifeWarning.title}. ${lifeWarning.text}`,
      ),
    module.incompleteWrite &&
      renderCallout(
        'fault',
        `The parameter set “${module.incompleteWrite.setName}” was not written completely.`,
      ),
    alerts.map(({ tone, text }) => renderCallout(tone, `${text}.`)),
  ];
}

function renderLifeSection(
  { unitSystem }: ReportContext,
  { duty }: ModuleReportData,
  assessment: ServiceLifeAssessment | null,
): HtmlValue {
  const title = 'Service life';
  if (assessment) {
    const caption = describeReadTime(assessment.calculatedAtMs);
    return renderSection(title, caption, renderServiceLife(assessment, unitSystem));
  }
  const body =
    duty?.value.duty === null
      ? renderCallout('neutral', 'Not included: the crane has no duty data yet.')
      : renderMissingData(duty ? 'the lifetime counters' : 'the duty data');
  return renderSection(title, null, body);
}

function renderInspectionSections(
  { module }: ReportContext,
  { freshness }: InspectionReportData,
  { statuses }: InspectionSummary,
): HtmlValue {
  const freshnessNotice = {
    current: null,
    copy: renderCallout(
      'neutral',
      `These are the records on the phone, which last connected ${formatFullDateTime(module.lastConnectedAt)}. The crane may hold newer ones.`,
    ),
    neverRead: renderMissingData('the inspections that the crane holds'),
  }[freshness];
  const emptyNotice =
    statuses.length === 0 &&
    freshness !== 'neverRead' &&
    renderParagraph('No inspections recorded.');
  return [
    (freshnessNotice || emptyNotice) &&
      renderSection('Inspections', null, [freshnessNotice, emptyNotice]),
    [...statuses].reverse().map(({ latest }) => renderInspection(latest)),
  ];
}

/** Prints the latest inspection of each type, so that a daily pass hides no failed periodic item. */
export function createServiceReport(
  context: ReportContext,
  data: ModuleReportData,
  inspectionData: InspectionReportData,
): ReportDocument {
  const { usage } = data;
  const duty = data.duty?.value.duty;
  const assessment = duty && usage ? assessServiceLife(duty, usage.value, usage.copiedAtMs) : null;
  const faultCatalog = data.faultCatalog?.value.entries ?? [];
  const today = toCalendarDate(context.createdAtMs);
  const inspectionSummary = summarizeInspections(inspectionData.inspections, 0, today);

  return createReportDocument(context, 'Service report', [
    renderActiveFault(data.faultLog, faultCatalog),
    renderWarnings(context, assessment, inspectionSummary),
    !data.isCurrent &&
      renderCallout(
        'neutral',
        'This report uses copies on the phone, because the crane could not be read in full. Each part states when it was read.',
      ),
    renderLifeSection(context, data, assessment),
    renderUsageSection(data, context.module.installDate),
    renderFaultSection(data.faultLog, faultCatalog),
    renderParameterSection(data, context.module.driveModel),
    renderInspectionSections(context, inspectionData, inspectionSummary),
  ]);
}
