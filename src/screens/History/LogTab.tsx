import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { CopyNotice } from '../../components/CopyNotice';
import { Notice } from '../../components/Notice';
import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { StateView } from '../../components/StateView';
import { useOpenCrane } from '../../redux/hooks';
import type { Copy } from '../../services/storage/copyStore';
import { describeError } from '../../utils/errorText';
import { isLogFull, type EventLog, type LogEntry } from '../../utils/history/eventLog';
import { DayList } from './DayList';
import { FilterBar } from './FilterBar';
import { formatPeriod } from './period';
import { useExportButton } from './useExportButton';
import type { LogFilter } from './useLogFilter';

interface LogTabProps<Entry> {
  noun: 'fault' | 'alarm' | 'run' | 'trend';
  query: UseQueryResult<Copy<EventLog<LogEntry>>>;
  filter: LogFilter<Entry>;
  emptyIcon: LucideIcon;
  emptyMessage: string;
  /** Shown also when the log is empty. */
  notice?: ReactNode;
  /** Shown above the entries. */
  summary?: ReactNode;
  getKey(entry: Entry): string;
  renderRow(entry: Entry): ReactElement;
  writeCsv(entries: readonly Entry[]): string;
}

/** What the four tabs share: the states, the filters, the notices, the list and the export. */
export function LogTab<Entry>(props: LogTabProps<Entry>) {
  const { noun, query, filter, emptyIcon, emptyMessage, summary, getKey, renderRow } = props;
  const { isConnected } = useOpenCrane();
  const exportError = useExportButton(`${noun}s`, filter, props.writeCsv);

  if (!filter.entries) {
    return (
      <Screen>
        {query.error ? (
          <QueryErrorView subject={`the ${noun} log`} error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton count={8} />
        )}
      </Screen>
    );
  }

  const notices = (
    <>
      <CopyNotice isConnected={isConnected} query={query} />
      {props.notice}
    </>
  );
  if (filter.entries.length === 0) {
    return (
      <Screen>
        {notices}
        <StateView icon={emptyIcon} title={`No ${noun}s logged`} message={emptyMessage} />
      </Screen>
    );
  }

  function clearFilters() {
    filter.onPeriodChange('all');
    filter.onTypeChange(null);
  }

  return (
    <Screen
      layout="list"
      toolbar={
        <>
          <FilterBar filter={filter} noun={noun} />
          {exportError && <Notice tone="fault" text={describeError(exportError)} />}
        </>
      }
    >
      <DayList
        // Another filter starts at the top of its own list.
        key={`${formatPeriod(filter.period)} ${filter.selectedType?.value}`}
        entries={filter.matchingEntries}
        getKey={getKey}
        getTimestamp={filter.getTimestamp}
        renderRow={renderRow}
        onRefresh={query.refetch}
        header={
          <Stack gap="sm">
            {notices}
            {query.data && isLogFull(query.data.value) && (
              <Notice text="Log full: oldest entries overwritten" />
            )}
            {summary}
          </Stack>
        }
        emptyView={
          <StateView
            icon={SearchX}
            tone="neutral"
            title={`No matching ${noun}s`}
            message="Nothing in the log matches these dates and this type."
            secondaryAction={{ label: 'Clear filters', onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}
