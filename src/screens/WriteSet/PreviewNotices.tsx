import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { useAppSelector, useOpenCrane } from '../../redux/hooks';
import { savedModules } from '../../redux/savedModules';
import { indexByCode, isSameValue, type Parameter } from '../../utils/parameters/parameter';
import type { ParameterSet } from '../../utils/parameterSets/parameterSet';
import type { SetWritePlan } from '../../utils/parameterSets/setWritePlan';

/** How the set's origin differs from the open crane. */
export function OriginNotices({ set: { firmware, sourceSerial } }: { set: ParameterSet }) {
  const crane = useOpenCrane();
  const source = useAppSelector((state) => savedModules.selectAll(state)[sourceSerial ?? '']);
  const sourceText = [source?.craneName, `serial ${sourceSerial}`].filter(Boolean).join(', ');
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
          text={`Set was read from another module (${sourceText}). Check that its motor and brake values suit this hoist.`}
        />
      )}
    </>
  );
}

/** Such as the set that the setup wizard saves from a replacement drive. */
export function FactoryDefaultsNotice(props: {
  set: ParameterSet;
  parameters: readonly Parameter[];
}) {
  const parametersByCode = indexByCode(props.parameters);
  const hasOnlyDefaults = props.set.values.every(({ code, value }) => {
    const parameter = parametersByCode.get(code);
    return parameter && isSameValue(parameter, value, parameter.default);
  });
  if (!hasOnlyDefaults) return null;
  return <Notice tone="alarm" text="Every value in this set is the factory default." />;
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
        <Notice text="This set changes nothing on the drive." />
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
