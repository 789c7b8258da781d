import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme/metrics';

interface SectionTitleProps {
  title: string;
  /** Adds the gaps that a list does not put between its items. */
  isInList?: boolean;
}

export function SectionTitle({ title, isInList }: SectionTitleProps) {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textMuted"
      style={[styles.title, isInList && styles.listTitle]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  listTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
