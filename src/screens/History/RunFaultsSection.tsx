import { Section } from '../../components/Section';
import { useOpenCrane } from '../../redux/hooks';
import { useFaultLog } from '../../services/queries/logs';
import type { FaultKind } from '../../utils/drive/faults';
import { FaultLogRow } from './FaultLogRow';
import { useFaultNames } from './useFaultNames';

const titles = { fault: 'Faults during this run', alarm: 'Alarms during this run' };

export function RunFaultsSection({ runIndex, kind }: { runIndex: number; kind: FaultKind }) {
  const { serial, isConnected } = useOpenCrane();
  const { data, error } = useFaultLog(serial, kind);
  const getName = useFaultNames(serial, kind);
  const entries = data?.value.entries.filter((entry) => entry.runIndex === runIndex);
  if (!data || !entries?.length) return null;

  return (
    <Section title={titles[kind]}>
      {entries.map((entry) => (
        <FaultLogRow
          key={entry.index}
          logId={data.value.logId}
          entry={entry}
          name={getName(entry.code)}
          isLogCurrent={isConnected && !error}
        />
      ))}
    </Section>
  );
}
