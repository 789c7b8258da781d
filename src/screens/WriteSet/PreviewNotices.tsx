import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { useOpenCrane } from '../../redux/hooks';
import type { ParameterSet } from '../../utils/parameterSets/parameterSet';
import type { SetWritePlan } from '../../utils/parameterSets/setWritePlan';

/** How the set's origin differs from the open crane. */
export function OriginNotices({ set: { firmware, sourceSerial } }: { set: ParameterSet }) {
  const crane = useOpenCrane();
  return (
    <>
      {firmware !== crane.firmware && (
        <Notice
          tone="alarm"
          text={`Set is from ${firmware ? `firmware ${firmware}` : 'an unknown firmware'}; drive has ${crane.firmware}.`}
        />
      )}
      {sourceSerial === null && (
        <Notice text="The set does not say which crane it was read from." />
      )}
      {sourceSerial !== null && sourceSerial !== crane.serial && (
        <Notice
          tone="alarm"
          text={`Set was read from another crane (serial ${sourceSerial}). Check its motor and brake values.`}
        />
      )}
    </>
  );
}

export function PlanNotices({ plan }: { plan: SetWritePlan }) {
  const { formatCount } = useFormatter();
  const { incompleteWrite } = useOpenCrane();
  const { changes, invalidChanges, notInSetCount } = plan;
  const notInSetText = `The set leaves out ${formatCount(notInSetCount, 'parameter')}`;
  return (
    <>
      {invalidChanges.length > 0 && (
        <Notice
          tone="fault"
          title="This set cannot be written"
          text={`It has ${formatCount(invalidChanges.length, 'value')} that the drive does not allow. Export the set, correct the file and import it.`}
        />
      )}
      {invalidChanges.length + changes.length === 0 && (
        <Notice tone="run" text="This set changes nothing on the drive." />
      )}
      {notInSetCount > 0 && !incompleteWrite && (
        <Notice text={`${notInSetText}, which will not be written.`} />
      )}
      {notInSetCount > 0 && incompleteWrite && (
        <Notice
          tone="alarm"
          text={`${notInSetText}, which will stay as the unfinished write left them. Writing it still clears the warning.`}
        />
      )}
    </>
  );
}
