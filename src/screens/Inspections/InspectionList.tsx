import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';

import { CardRow } from '../../components/CardRow';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SyncStateBadge } from '../../components/SyncStateBadge';
import { Text } from '../../components/Text';
import { useListContentStyle } from '../../components/useListContentStyle';
import { formatCalendarDate } from '../../utils/format/dateFormat';
import {
  formatInspectionTitle,
  listFailedLabels,
  type Inspection,
} from '../../utils/inspections/inspection';
import { describeFailedItems } from '../../utils/inspections/inspectionText';

interface InspectionListProps {
  /** Newest first. */
  inspections: Inspection[];
  header: ReactElement;
  hasFooter: boolean;
  onOpen(inspectionId: string): void;
}

// FlashList calculates a layout for every item that it is given, so it gets the list in pages.
const pageSize = 50;

const getMonth = (inspection: Inspection | undefined) => inspection?.date.slice(0, 7);

export function InspectionList({ inspections, header, hasFooter, onOpen }: InspectionListProps) {
  const contentStyle = useListContentStyle({ hasFooter });
  const [rowLimit, setRowLimit] = useState(pageSize);
  const rows = useMemo(() => inspections.slice(0, rowLimit), [inspections, rowLimit]);

  function renderItem({ item, index }: { item: Inspection; index: number }) {
    const isFirst = getMonth(inspections[index - 1]) !== getMonth(item);
    const isLast = getMonth(inspections[index + 1]) !== getMonth(item);
    return (
      <>
        {isFirst && <SectionTitle title={formatCalendarDate(item.date, 'monthYear')} isInList />}
        <CardRow isFirst={isFirst} isLast={isLast}>
          <ListRow
            title={formatInspectionTitle(item)}
            subtitle={
              <>
                {`${formatCalendarDate(item.date, 'dayMonth')} · ${item.inspector}`}
                {listFailedLabels(item.items).length > 0 && (
                  <Text color="fault">{`\n${describeFailedItems(item.items)}`}</Text>
                )}
              </>
            }
            trailing={<SyncStateBadge syncState={item.syncState} />}
            onPress={() => onOpen(item.id)}
          />
        </CardRow>
      </>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
      onEndReached={() => setRowLimit(rows.length + pageSize)}
      onEndReachedThreshold={2}
      // By default a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
