import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenCrane } from '../../redux/hooks';
import { useRunLog } from '../../services/queries/logs';
import { findLogEntry } from '../../utils/history/eventLog';
import { formatRunTitle } from '../../utils/history/runText';
import { RunLogRow } from './RunLogRow';

/** The run during which a fault or an alarm occurred. */
export function FaultRunSection({ runIndex }: { runIndex: number }) {
  const log = useRunLog(useOpenCrane().serial).data?.value;
  if (!log) return null;

  const run = findLogEntry(log, runIndex);
  const isOverwritten = runIndex < log.firstIndex;
  return (
    <Section title={`During ${formatRunTitle(runIndex).toLowerCase()}`}>
      {run ? (
        <RunLogRow logId={log.logId} run={run} />
      ) : (
        <ListRow
          title={isOverwritten ? 'No longer in the log' : 'Not logged yet'}
          subtitle={
            isOverwritten ? 'Newer runs have overwritten it.' : 'A run is logged when it ends.'
          }
        />
      )}
    </Section>
  );
}
