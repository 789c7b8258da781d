import { StyleSheet, View } from 'react-native';

import { findValueAtTime, type TrendLane } from '../../utils/trends/trendLanes';
import { Text } from '../Text';
import { getChartColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { maxChartFontScale } from './trendChartLayout';

interface TrendLaneHeaderProps {
  lane: TrendLane;
  cursorS: number;
  top: number;
  height: number;
}

const textProps = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxChartFontScale,
} as const;

/** The lane's name and unit, and its value at the cursor. */
export function TrendLaneHeader({ lane, cursorS, top, height }: TrendLaneHeaderProps) {
  const { colors } = useTheme();
  const { signal, unit, trace, comparedTrace, formatValue } = lane;
  const valueText = formatValue(findValueAtTime(trace, cursorS));
  const comparedText = comparedTrace && formatValue(findValueAtTime(comparedTrace, cursorS));
  const comparisonLabel = comparedText ? `, compared run ${comparedText}` : '';
  // The background keeps the cursor and the trip line from crossing the text.
  const labelStyle = [styles.label, { backgroundColor: colors.surface }];

  return (
    <View
      accessible
      role="group"
      aria-label={`${signal.name}: ${valueText}${comparisonLabel}`}
      style={[styles.header, { top, height }]}
    >
      <Text {...textProps} color="textMuted" style={[labelStyle, styles.name]}>
        {unit && !comparedText ? `${signal.name} (${unit})` : signal.name}
      </Text>
      <Text {...textProps} isTabular style={labelStyle}>
        <Text
          variant="label"
          maxFontSizeMultiplier={maxChartFontScale}
          weight="semibold"
          color={getChartColorName(lane.channelIndex)}
        >
          {valueText}
        </Text>
        {comparedText ? ` vs ${comparedText}` : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1 },
  label: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
});
