import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';

import { CardRow } from '../../components/CardRow';
import { useFormatter } from '../../components/FormatterContext';
import { SectionTitle } from '../../components/SectionTitle';
import { useListContentStyle } from '../../components/useListContentStyle';
import { toCalendarDate } from '../../utils/calendarDate';
import { isClockSet, isSameLocalDay } from '../../utils/history/dateRange';

interface DayListProps<Entry> {
  /** In log order, oldest first. */
  entries: readonly Entry[];
  getKey(entry: Entry): string;
  getTimestamp(entry: Entry): string;
  renderRow(entry: Entry): ReactElement;
  header: ReactElement;
  emptyView: ReactElement;
  /** Required, because removing the refresh control remounts the scroll view and its content. */
  onRefresh(): Promise<unknown>;
}

// FlashList calculates a layout for every item that it is given, so it gets the log in pages.
const pageSize = 50;

/**
 * Newest first by log order, never by time. A heading starts wherever the local day changes, so a
 * day appears twice when the module clock stepped back across midnight.
 */
export function DayList<Entry>(props: DayListProps<Entry>) {
  const { entries, getKey, getTimestamp, renderRow, header, emptyView, onRefresh } = props;
  const { formatDayHeading } = useFormatter();
  const contentStyle = useListContentStyle();
  const [rowLimit, setRowLimit] = useState(pageSize);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = useMemo(() => entries.slice(-rowLimit).reverse(), [entries, rowLimit]);

  function formatHeading(timestamp: string): string {
    const dayText = formatDayHeading(toCalendarDate(timestamp));
    return isClockSet(timestamp) ? dayText : `${dayText} · module clock not set`;
  }

  function renderItem({ item, index }: ListRenderItemInfo<Entry>) {
    const timestamp = getTimestamp(item);
    const isOnSameDay = (neighbor: Entry | undefined) =>
      neighbor !== undefined && isSameLocalDay(getTimestamp(neighbor), timestamp);
    const isFirst = !isOnSameDay(rows[index - 1]);
    return (
      <>
        {isFirst && <SectionTitle title={formatHeading(timestamp)} isInList />}
        <CardRow isFirst={isFirst} isLast={!isOnSameDay(rows[index + 1])}>
          {renderRow(item)}
        </CardRow>
      </>
    );
  }

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
      // By default FlashList scrolls past a new first row, which would hide it and the notices.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => setRowLimit(rows.length + pageSize)}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refreshList}
    />
  );
}
