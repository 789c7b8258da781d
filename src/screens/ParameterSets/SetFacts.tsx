import { useFormatter } from '../../components/FormatterContext';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useAppSelector } from '../../redux/hooks';
import { savedModules } from '../../redux/savedModules';
import type { ParameterSet } from '../../utils/parameterSets/parameterSet';

export function SetFacts({ set }: { set: ParameterSet }) {
  const { formatFullDateTime, formatNumber } = useFormatter();
  const { sourceSerial } = set;
  const source = useAppSelector((state) => savedModules.selectAll(state)[sourceSerial ?? '']);
  return (
    <Section>
      <ValueRow label="Drive model" value={set.driveModel} />
      {set.firmware !== null && <ValueRow label="Firmware" value={set.firmware} />}
      {source && <ValueRow label="Read from" value={source.craneName} />}
      {sourceSerial !== null && <ValueRow label="Module serial" value={sourceSerial} />}
      <ValueRow label="Created" value={formatFullDateTime(set.createdAt)} />
      <ValueRow label="Parameters" value={formatNumber(set.values.length)} />
    </Section>
  );
}
