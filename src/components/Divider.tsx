import { StyleSheet, View } from 'react-native';

import { spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';

/** A line along the top edge of its parent row. It takes no space. */
export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, left: spacing.lg, right: spacing.lg, height: 1 },
});
