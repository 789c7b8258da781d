import { CopyNotice } from '../../components/CopyNotice';
import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatRow } from '../../components/StatRow';
import { ValueRow } from '../../components/ValueRow';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useRunLog } from '../../services/queries/logs';
import type { RunLogEntry } from '../../utils/history/eventLog';
import { directionLabels } from '../../utils/history/runText';
import { isOverload } from '../../utils/history/usageFigures';
import { LogEntryLoader } from './LogEntryLoader';
import { RunFaultsSection } from './RunFaultsSection';
import { TrendButton } from './TrendButton';

export function RunLogEntryScreen({ route }: ScreenProps<'RunLogEntry'>) {
  const { serial, isConnected } = useOpenCrane();
  const { formatFullDateTime, formatNumber } = useFormatter();
  const query = useRunLog(serial);

  function renderRun(run: RunLogEntry) {
    const endAtMs = Date.parse(run.startAt) + run.durationS * 1000;
    const loadColor = isOverload(run) ? 'alarm' : undefined;
    return (
      <Screen footer={<TrendButton runIndex={run.index} timestamp={run.startAt} />}>
        <CopyNotice isConnected={isConnected} query={query} />
        <StatRow
          stats={[
            { label: 'Duration', figure: formatNumber(run.durationS, 1), unit: 's' },
            {
              label: 'Peak load',
              figure: formatNumber(run.maxLoadPct),
              unit: '%',
              color: loadColor,
            },
            { label: 'Peak current', figure: formatNumber(run.maxCurrentA, 1), unit: 'A' },
          ]}
        />
        {isOverload(run) && <Notice tone="alarm" text="Overload: above the rated load" />}
        <Section>
          <ValueRow label="Direction" value={directionLabels[run.direction]} />
          <ValueRow label="Started" value={formatFullDateTime(run.startAt, 'seconds')} />
          <ValueRow label="Ended" value={formatFullDateTime(endAtMs, 'seconds')} />
        </Section>
        <RunFaultsSection runIndex={run.index} kind="fault" />
        <RunFaultsSection runIndex={run.index} kind="alarm" />
      </Screen>
    );
  }

  return (
    <LogEntryLoader noun="run" query={query} {...route.params}>
      {renderRun}
    </LogEntryLoader>
  );
}
