import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { radius } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface CardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, so that the items of a virtualised list look like a `Section`. */
export function CardRow({ isFirst, isLast, children }: CardRowProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
      {!isFirst && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
