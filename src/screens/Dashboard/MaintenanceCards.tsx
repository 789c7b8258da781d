import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HistoryIcon from 'lucide-react-native/icons/history';
import { useMemo } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ServiceLifeCard } from '../../components/ServiceLifeCard';
import { StatusPhrases } from '../../components/StatusPhrases';
import { useAppSelector, useOpenCrane } from '../../redux/hooks';
import { selectInspectionSummary, selectStoreId } from '../../redux/inspections/selectors';
import { useRunLog } from '../../services/queries/logs';
import { useServiceLife } from '../../services/queries/serviceLife';
import { calculateUsageFigures } from '../../utils/history/usageFigures';

function InspectionsRow({ moduleSerial }: { moduleSerial: string }) {
  const { navigate } = useNavigation();
  const today = useFormatter().getToday();
  const { alerts, headline } = useAppSelector((state) =>
    selectInspectionSummary(state, moduleSerial, today),
  );
  // The records on the phone say nothing about a module whose list has never been read.
  const isListed = useAppSelector((state) => selectStoreId(state, moduleSerial) !== undefined);
  const phrases = alerts.length > 0 ? alerts : [headline];
  return (
    <ListRow
      icon={ClipboardCheck}
      tone={headline.tone}
      title="Inspections"
      subtitle={
        isListed || alerts.length > 0 ? (
          <StatusPhrases phrases={phrases} separator={'\n'} />
        ) : (
          'Not read from the crane yet'
        )
      }
      onPress={() => navigate('Inspections')}
    />
  );
}

function UsageRow({ moduleSerial }: { moduleSerial: string }) {
  const { navigate } = useNavigation();
  const { getToday, formatCount, formatDuration, formatPercent } = useFormatter();
  const { data, error } = useRunLog(moduleSerial);
  const runs = data?.value.entries;
  const today = getToday();
  const figures = useMemo(
    () => runs && calculateUsageFigures(runs, { startDate: today, endDate: today }),
    [runs, today],
  );

  function describeUsage(): string {
    if (!figures) return error ? 'Not available' : 'Reading…';
    const { runCount, runSeconds, averageLoadPct } = figures;
    if (averageLoadPct === null) return 'No runs yet';
    const runTimeS = runSeconds < 60 ? runSeconds : 60 * Math.round(runSeconds / 60);
    return `${formatCount(runCount, 'run')} · ${formatDuration(runTimeS)} · ${formatPercent(averageLoadPct)} average load`;
  }

  return (
    <ListRow
      icon={ChartColumn}
      title="Usage today"
      subtitle={describeUsage()}
      onPress={() => navigate('Usage')}
    />
  );
}

function OfflineHistoryRow({ moduleSerial }: { moduleSerial: string }) {
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormatter();
  const copiedAtMs = useRunLog(moduleSerial).data?.copiedAtMs;
  return (
    <ListRow
      icon={HistoryIcon}
      title="History"
      subtitle={
        copiedAtMs ? `Available offline · ${formatDateTime(copiedAtMs)}` : 'Not available offline'
      }
      onPress={() => navigate('Crane', { screen: 'History' })}
    />
  );
}

export function MaintenanceCards() {
  const { navigate } = useNavigation();
  const { serial, isConnected } = useOpenCrane();
  const { assessment, isLoading } = useServiceLife(serial);
  return (
    <>
      <ServiceLifeCard
        assessment={assessment}
        isLoading={isLoading}
        onPress={() => navigate('ServiceLife')}
      />
      <Section>
        <InspectionsRow moduleSerial={serial} />
        {isConnected ? (
          <UsageRow moduleSerial={serial} />
        ) : (
          <OfflineHistoryRow moduleSerial={serial} />
        )}
      </Section>
    </>
  );
}
