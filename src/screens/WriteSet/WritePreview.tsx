import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ComponentProps } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CopyNotice } from '../../components/CopyNotice';
import { Footnote } from '../../components/Footnote';
import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { ParameterChangeList } from '../../components/ParameterChangeList';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useOpenCrane } from '../../redux/hooks';
import { useDriveStatus } from '../../services/queries/liveSignals';
import type { Parameter } from '../../utils/parameters/parameter';
import type { ParameterChange } from '../../utils/parameters/parameterChange';
import type { ParameterSet } from '../../utils/parameterSets/parameterSet';
import { planSetWrite } from '../../utils/parameterSets/setWritePlan';
import { createPlanSections } from './planSections';
import { FactoryDefaultsNotice, OriginNotices, PlanNotices } from './PreviewNotices';
import { UnfinishedWriteNotice } from './UnfinishedWriteNotice';
import { describeRejection, stopHoistText } from './writeText';

interface WritePreviewProps extends Pick<ComponentProps<typeof CopyNotice>, 'query'> {
  set: ParameterSet;
  parameters: readonly Parameter[];
  /** `parameters` were read over the open connection. */
  isCurrent: boolean;
  /** Why the last attempt ended before its first parameter. */
  rejection: unknown;
  onConfirm(changes: ParameterChange[]): void;
}

export function WritePreview({
  set,
  parameters,
  query,
  isCurrent,
  rejection,
  onConfirm,
}: WritePreviewProps) {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  const crane = useOpenCrane();
  const status = useDriveStatus();
  const plan = useMemo(() => planSetWrite(set.values, parameters), [set, parameters]);
  // The confirmation is for the changes that the user saw, even if the drive is read again.
  const [changesToConfirm, setChangesToConfirm] = useState<ParameterChange[] | null>(null);

  function findBlockReason(): string | null {
    if (plan.invalidChanges.length > 0) return 'The set has invalid values.';
    if (!isCurrent || !status) return 'Writing needs a live connection to the crane.';
    if (!crane.canWrite) return 'Writing needs the technician code.';
    return status.isRunning ? stopHoistText : null;
  }

  function confirmWrite() {
    setChangesToConfirm(null);
    if (changesToConfirm) onConfirm(changesToConfirm);
  }

  const blockReason = findBlockReason();
  const changeCount = plan.changes.length;
  // A write that was interrupted before its first value is finished by writing its unchanged backup.
  const canFinishWrite = crane.incompleteWrite !== null && plan.notInSetCount === 0;
  const isFinishOnly = changeCount === 0 && canFinishWrite;
  const hasNothingToWrite = changeCount + plan.invalidChanges.length === 0 && !canFinishWrite;
  const header = (
    <>
      {rejection ? (
        <Notice tone="fault" title="Nothing was written" text={describeRejection(rejection)} />
      ) : null}
      <UnfinishedWriteNotice />
      <CopyNotice isConnected={crane.isConnected} query={query} />
      {crane.isConnected && !crane.canWrite && (
        <ReadOnlyNotice onUnlock={() => navigation.navigate('Unlock')} />
      )}
      <StatRow
        stats={[
          { label: 'will change', figure: formatNumber(changeCount) },
          { label: 'are the same', figure: formatNumber(plan.sameCount) },
          {
            label: 'skipped',
            figure: formatNumber(plan.missingCodes.length + plan.readOnlyChanges.length),
          },
        ]}
      />
      <PlanNotices plan={plan} />
      <FactoryDefaultsNotice set={set} parameters={parameters} />
      <OriginNotices set={set} />
    </>
  );
  const footer = hasNothingToWrite ? (
    <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
  ) : (
    <>
      {blockReason ? (
        <Footnote text={blockReason} />
      ) : (
        <Footnote icon={ShieldCheck} text="The current values are backed up first." />
      )}
      <Button
        label={isFinishOnly ? 'Finish the write' : `Write ${formatCount(changeCount, 'change')}`}
        disabled={blockReason !== null}
        onPress={() => setChangesToConfirm(plan.changes)}
      />
    </>
  );

  return (
    <Screen layout="list" footer={footer}>
      <SectionedList
        header={header}
        sections={createPlanSections(plan, status?.isRunning ?? false)}
        hasFooter
      />
      <ConfirmSheet
        isVisible={changesToConfirm !== null}
        icon={TriangleAlert}
        title="Keep the hoist from being operated"
        message={
          <>
            You are about to write “{set.name}” to{' '}
            <Text weight="semibold" color="text">
              {crane.craneName}
            </Text>{' '}
            (serial {crane.serial}). Land the load, and make sure that nobody uses the controls
            until the write has finished.
          </>
        }
        confirmLabel="Back up and write"
        isConfirmDisabled={blockReason !== null}
        onConfirm={confirmWrite}
        onCancel={() => setChangesToConfirm(null)}
      >
        <ParameterChangeList
          title="Safety settings"
          changes={changesToConfirm?.filter(({ parameter }) => parameter.isSafetyRelevant) ?? []}
        />
        {blockReason && <Notice tone="alarm" text={blockReason} />}
      </ConfirmSheet>
    </Screen>
  );
}
