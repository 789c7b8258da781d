import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import type { Copy } from '../../services/storage/copyStore';
import { findLogEntry, type EventLog, type LogEntry } from '../../utils/history/eventLog';

interface LogEntryLoaderProps<Entry extends LogEntry> {
  noun: string;
  query: UseQueryResult<Copy<EventLog<Entry>>>;
  logId: string;
  index: number;
  children(entry: Entry): ReactElement;
}

/** Renders the entry's screen, or the reason why the entry cannot be shown. */
export function LogEntryLoader<Entry extends LogEntry>(props: LogEntryLoaderProps<Entry>) {
  const { noun, query, logId, index, children } = props;
  const { goBack } = useNavigation();
  const log = query.data?.value;
  const entry = log?.logId === logId ? findLogEntry(log, index) : undefined;
  if (entry) return children(entry);

  return (
    <Screen>
      {log && (
        <StateView
          icon={HistoryIcon}
          tone="neutral"
          title="No longer in the log"
          message={`The module has overwritten this ${noun}, or its log was reset.`}
          secondaryAction={{ label: 'Go back', onPress: goBack }}
        />
      )}
      {!log && query.error && (
        <QueryErrorView subject={`the ${noun} log`} error={query.error} onRetry={query.refetch} />
      )}
      {!log && !query.error && <Skeleton layout="card" />}
    </Screen>
  );
}
