import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNativeViews } from '../NativeViewsContext';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/useTheme';
import { createBarChartOption, type Bar } from './barChartOption';
import { useChartWidth } from './useChartWidth';

interface BarChartProps {
  bars: readonly Bar[];
  /** Labels the value axis. */
  unit: string;
  /** What the chart shows, for screen readers. */
  summary: string;
  /** Labels the category axis. */
  categoryTitle?: string;
  height?: number;
}

export function BarChart({ bars, unit, summary, categoryTitle, height = 200 }: BarChartProps) {
  const { colors } = useTheme();
  const { ChartSurface } = useNativeViews();
  const { width, onLayout } = useChartWidth();
  const option = useMemo(() => createBarChartOption(bars, unit, colors), [bars, unit, colors]);

  return (
    <Stack gap="xs">
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
        <View style={styles.surface}>
          <ChartSurface option={option} width={width} height={height} />
        </View>
      </View>
      {categoryTitle ? (
        <Text variant="caption" color="textMuted" align="center">
          {categoryTitle}
        </Text>
      ) : null}
      {bars.some((bar) => bar.value === null) && (
        <Stack direction="row" gap="sm" justify="center">
          <View style={[styles.swatch, { backgroundColor: colors.surfaceMuted }]} />
          <Text variant="caption" color="textMuted">
            No data
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Out of the layout flow, so that the drawn width never changes the measured width.
  surface: { position: 'absolute' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
