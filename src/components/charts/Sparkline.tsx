import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import {
  createSparklinePaths,
  PATH_UNITS_PER_POINT,
  type SparklineGeometry,
} from './sparklinePaths';
import { useChartWidth } from './useChartWidth';

interface SparklineProps extends Omit<SparklineGeometry, 'width' | 'height'> {
  height?: number;
  color?: ColorName;
}

/** Fills its parent's width. Hidden from screen readers: the reading beside it gives the value. */
export function Sparkline({ height = 56, color = 'chart1', ...geometry }: SparklineProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const { line, area } = createSparklinePaths({ ...geometry, width, height });
  const viewBox = `0 0 ${width * PATH_UNITS_PER_POINT} ${height * PATH_UNITS_PER_POINT}`;

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.container, { height }]}>
      <Svg width={width} height={height} viewBox={viewBox} style={styles.drawing}>
        <Path d={area} fill={colors[color]} fillOpacity={0.12} />
        <Path
          d={line}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2 * PATH_UNITS_PER_POINT}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', overflow: 'hidden' },
  drawing: { position: 'absolute' },
});
