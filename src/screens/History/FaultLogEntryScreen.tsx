import { CopyNotice } from '../../components/CopyNotice';
import { FaultCard } from '../../components/FaultCard';
import { FaultSteps } from '../../components/FaultSteps';
import { useFormatter } from '../../components/FormatterContext';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SignalValues } from '../../components/SignalValues';
import { ValueRow } from '../../components/ValueRow';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useFaultCatalog } from '../../services/queries/faultCatalog';
import { useFaultLog } from '../../services/queries/logs';
import { useSignals } from '../../services/queries/signals';
import {
  findFaultDefinition,
  type FaultDefinition,
  type FaultLogEntry,
} from '../../utils/drive/faults';
import { getFaultDurationS } from '../../utils/history/faultRanking';
import { FaultRunSection } from './FaultRunSection';
import { LogEntryLoader } from './LogEntryLoader';
import { TrendButton } from './TrendButton';

function createUnknownDefinition({ code, kind }: FaultLogEntry): FaultDefinition {
  const description = 'Look this code up in the drive’s manual.';
  return { code, kind, name: 'No description', description, steps: [] };
}

export function FaultLogEntryScreen({ navigation, route }: ScreenProps<'FaultLogEntry'>) {
  const { kind, logId, index } = route.params;
  const { serial, isConnected } = useOpenCrane();
  const { formatDuration, formatFullDateTime } = useFormatter();
  const query = useFaultLog(serial, kind);
  const catalog = useFaultCatalog(serial).data?.value.entries ?? [];
  const signals = useSignals(serial).data?.value.signals;

  function renderEntry(entry: FaultLogEntry) {
    const { occurredAt, clearedAt, runIndex } = entry;
    const definition = findFaultDefinition(catalog, entry) ?? createUnknownDefinition(entry);
    const isActive = clearedAt === null && isConnected && !query.error;
    const openText = isActive ? 'Still active' : 'Not when this copy was made';
    const durationS = getFaultDurationS(entry);

    return (
      <Screen
        footer={runIndex !== null && <TrendButton runIndex={runIndex} timestamp={occurredAt} />}
      >
        <CopyNotice isConnected={isConnected} query={query} />
        <FaultCard definition={definition} isActive={isActive} />
        <Section>
          <ValueRow label="Occurred" value={formatFullDateTime(occurredAt, 'seconds')} />
          <ValueRow
            label="Cleared"
            value={clearedAt === null ? openText : formatFullDateTime(clearedAt, 'seconds')}
          />
          {clearedAt !== null && (
            <ValueRow
              label={kind === 'fault' ? 'Downtime' : 'Duration'}
              value={durationS === null ? 'Not known: clock changed' : formatDuration(durationS)}
            />
          )}
        </Section>
        {runIndex !== null && <FaultRunSection runIndex={runIndex} />}
        {signals && (
          <SignalValues
            title={`At the moment of the ${kind}`}
            signals={signals}
            values={entry.signals}
          />
        )}
        {definition.steps.length > 0 && (
          <FaultSteps
            steps={definition.steps}
            onParameterPress={(code) => navigation.navigate('ParameterDetail', { code })}
          />
        )}
      </Screen>
    );
  }

  return (
    <LogEntryLoader noun={kind} query={query} logId={logId} index={index}>
      {renderEntry}
    </LogEntryLoader>
  );
}
