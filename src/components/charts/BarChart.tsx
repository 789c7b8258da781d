import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNativeViews } from '../NativeViewsContext';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme/useTheme';
import { createBarChartOption, type Bar } from './barChartOption';
import { maxChartFontScale } from './trendChartLayout';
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

const labelProps = {
  variant: 'caption',
  color: 'textMuted',
  maxFontSizeMultiplier: maxChartFontScale,
} as const;

export function BarChart({ bars, unit, summary, categoryTitle, height = 200 }: BarChartProps) {
  const { colors } = useTheme();
  const { ChartSurface } = useNativeViews();
  const { width, onLayout } = useChartWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxChartFontScale);
  const scaledHeight = height * fontScale;
  const option = useMemo(
    () => createBarChartOption({ bars, unit, colors, fontScale }),
    [bars, unit, colors, fontScale],
  );

  return (
    <Stack gap="xs">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={onLayout}
        style={{ height: scaledHeight }}
      >
        <View style={styles.surface}>
          <ChartSurface option={option} width={width} height={scaledHeight} />
        </View>
      </View>
      {categoryTitle ? (
        <Text {...labelProps} align="center">
          {categoryTitle}
        </Text>
      ) : null}
      {bars.some((bar) => bar.value === null) && (
        <Stack direction="row" gap="sm" justify="center">
          <View style={[styles.swatch, { backgroundColor: colors.surfaceMuted }]} />
          <Text {...labelProps}>No data</Text>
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
