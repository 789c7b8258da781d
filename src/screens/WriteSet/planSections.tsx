import { ListRow } from '../../components/ListRow';
import { ParameterChangeRow } from '../../components/ParameterChangeList';
import { createSection } from '../../components/SectionedList';
import { errorTexts } from '../../utils/errorText';
import {
  findValueProblem,
  formatParameterValue,
  formatRange,
  formatStep,
} from '../../utils/parameters/parameter';
import type { ParameterChange } from '../../utils/parameters/parameterChange';
import type { SetWritePlan } from '../../utils/parameterSets/setWritePlan';

function describeProblem({ parameter, newValue }: ParameterChange): string {
  if (parameter.options) return 'Not one of its options';
  const isOffStep = findValueProblem(parameter, newValue) === 'offStep';
  return `Allowed: ${formatRange(parameter)}${isOffStep ? ` in steps of ${formatStep(parameter)}` : ''}`;
}

function renderBlockedRow({ parameter, newValue }: ParameterChange, reason: string) {
  return (
    <ListRow
      title={parameter.name}
      subtitle={`${parameter.code} · ${reason}`}
      subtitleColor="fault"
      trailing={formatParameterValue(parameter, newValue)}
    />
  );
}

export function createSkippedSection({ missingCodes, readOnlyChanges }: SetWritePlan) {
  const rows = [
    ...missingCodes.map((code) => ({ title: code, subtitle: 'Not on this drive' })),
    ...readOnlyChanges.map(({ parameter }) => ({
      title: parameter.name,
      subtitle: `${parameter.code} · Read-only, stays ${formatParameterValue(parameter, parameter.value)}`,
    })),
  ];
  return createSection(`Skipped (${rows.length})`, rows, (row) => <ListRow {...row} />);
}

/** What blocks the write comes first. */
export function createPlanSections(plan: SetWritePlan, isRunning: boolean) {
  const isBlocked = ({ parameter }: ParameterChange) =>
    isRunning && !parameter.writableWhileRunning;
  const allowedChanges = plan.changes.filter((change) => !isBlocked(change));
  const safetyChanges = allowedChanges.filter(({ parameter }) => parameter.isSafetyRelevant);
  const otherChanges = allowedChanges.filter(({ parameter }) => !parameter.isSafetyRelevant);
  const renderChange = (change: ParameterChange) => <ParameterChangeRow {...change} />;
  return [
    createSection('Invalid values', plan.invalidChanges, (change) =>
      renderBlockedRow(change, describeProblem(change)),
    ),
    createSection('Blocked while the hoist runs', plan.changes.filter(isBlocked), (change) =>
      renderBlockedRow(change, errorTexts.DRIVE_RUNNING),
    ),
    createSection('Safety settings', safetyChanges, renderChange),
    createSection(
      safetyChanges.length > 0 ? 'Other changes' : 'Changes',
      otherChanges,
      renderChange,
    ),
    createSkippedSection(plan),
  ];
}
