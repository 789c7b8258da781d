import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { CardRow } from './CardRow';
import { SectionTitle } from './SectionTitle';
import { Stack } from './Stack';
import { useListContentStyle } from './useListContentStyle';

type ListEntry = { key: string } & (
  | { type: 'title'; title: string }
  | { type: 'row'; isFirst: boolean; isLast: boolean; renderRow(): ReactElement }
);

export type ListSection = ListEntry[];

/** A card of rows under `title`, which is unique in its list. Without items there is no section. */
export function createSection<Item>(
  title: string,
  items: readonly Item[],
  renderItem: (item: Item) => ReactElement,
): ListSection {
  if (items.length === 0) return [];
  const rows = items.map((item, index): ListEntry => ({
    key: `${title}/${index}`,
    type: 'row',
    isFirst: index === 0,
    isLast: index === items.length - 1,
    renderRow: () => renderItem(item),
  }));
  return [{ key: title, type: 'title', title }, ...rows];
}

function renderEntry({ item }: { item: ListEntry }) {
  if (item.type === 'title') return <SectionTitle title={item.title} isInList />;
  return (
    <CardRow isFirst={item.isFirst} isLast={item.isLast}>
      {item.renderRow()}
    </CardRow>
  );
}

interface SectionedListProps {
  sections: readonly ListSection[];
  /** Cards and notices that scroll above the sections. */
  header?: ReactNode;
  hasFooter?: boolean;
}

/** The body of a `<Screen layout="list">`. Only the visible rows are rendered. */
export function SectionedList({ sections, header, hasFooter }: SectionedListProps) {
  return (
    <FlashList
      data={sections.flat()}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<Stack>{header}</Stack>}
      contentContainerStyle={useListContentStyle({ hasFooter })}
      // A notice that appears in the header must move the rows, and not stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
