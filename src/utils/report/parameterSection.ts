import { formatFullDateTime } from '../format/dateFormat';
import { formatCount } from '../format/numberFormat';
import { formatParameterValue, indexByCode, type Parameter } from '../parameters/parameter';
import { listChanges } from '../parameters/parameterChange';
import { isSameDriveModel, type ParameterSet } from '../parameterSets/parameterSet';
import { html, type Html, type HtmlValue } from './html';
import {
  describeReadTime,
  renderCallout,
  renderCaption,
  renderMissingData,
  renderParagraph,
  renderSection,
  renderTable,
  type ReportSource,
} from './reportParts';

export interface ParameterSources {
  parameters: ReportSource<{ parameters: Parameter[] }>;
  /** The value is null when the module holds no commissioning set. */
  commissioningSet: ReportSource<ParameterSet | null>;
}

const safetyMark = html` <span class="caption alarm">· safety-relevant</span>`;

function renderDifferences(parameters: Parameter[], set: ParameterSet): HtmlValue {
  const setValuesByCode = indexByCode(set.values);
  const comparedCount = parameters.filter(({ code }) => setValuesByCode.has(code)).length;
  const rows = listChanges(parameters, set.values).map(({ parameter, newValue: setValue }) => [
    parameter.code,
    [parameter.name, parameter.isSafetyRelevant && safetyMark],
    formatParameterValue(parameter, setValue),
    html`<b>${formatParameterValue(parameter, parameter.value)}</b>`,
  ]);
  return [
    rows.length === 0
      ? renderParagraph('No parameter differs from the commissioning set.')
      : renderTable(['Code', 'Parameter', 'As commissioned', 'On the drive'], rows, 2),
    renderCaption(
      `${formatCount(comparedCount, 'parameter')} compared with the set “${set.name}” of ${formatFullDateTime(set.createdAt)}.`,
    ),
  ];
}

function renderComparison({ parameters, commissioningSet }: ParameterSources, driveModel: string) {
  if (!parameters) return renderMissingData('the drive’s parameters');
  if (!commissioningSet) return renderMissingData('the commissioning set');
  const set = commissioningSet.value;
  if (!set) return renderCallout('neutral', 'Not included: the crane has no commissioning set.');
  if (!isSameDriveModel(set.driveModel, driveModel)) {
    return renderCallout(
      'neutral',
      `Not included: the commissioning set is for another drive model (${set.driveModel}).`,
    );
  }
  return renderDifferences(parameters.value.parameters, set);
}

export function renderParameterSection(sources: ParameterSources, driveModel: string): Html {
  return renderSection(
    'Parameters changed since commissioning',
    sources.parameters && describeReadTime(sources.parameters.copiedAtMs),
    renderComparison(sources, driveModel),
  );
}
