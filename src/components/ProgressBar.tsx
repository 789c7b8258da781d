import { StyleSheet, View } from 'react-native';

import type { ColorName } from './theme/colors';
import { radius, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1; clamped to that range. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Number.isNaN(fraction) ? 0 : Math.min(100, Math.max(0, fraction * 100));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radius.pill } });
