import { StyleSheet } from 'react-native';

import { Card, type CardProps } from './Card';
import { Reading, type ReadingProps } from './Reading';
import { spacing } from './theme/metrics';
import { useIsNarrowWindow } from './useIsNarrowWindow';

type StatCardProps = ReadingProps & Pick<CardProps, 'onPress' | 'children'>;

/** One reading in a card, above its children. Put several side by side with `Columns`. */
export function StatCard({ onPress, children, ...readingProps }: StatCardProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card onPress={onPress} style={[styles.card, isNarrow && styles.narrowCard]}>
      <Reading {...readingProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  narrowCard: { paddingHorizontal: spacing.md },
});
