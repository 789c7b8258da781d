import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { SignalHistory } from '../../utils/drive/signalHistory';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { createSparklinePaths, pathUnitsPerPoint, type SparklineGeometry } from './sparklinePaths';
import { useChartWidth } from './useChartWidth';

const chartHeight = 56;

interface PathsProps extends Omit<SparklineGeometry, 'values'> {
  /** The values are an external store, so that a new sample renders only the two paths. */
  subscribe(listener: () => void): () => void;
  getValues(): SignalHistory;
}

interface SparklineProps extends Omit<PathsProps, 'width' | 'height'> {
  color: ColorName;
}

function SparklinePaths({ subscribe, getValues, ...geometry }: PathsProps) {
  const values = useSyncExternalStore(subscribe, getValues);
  const { line, area } = createSparklinePaths({ ...geometry, values });
  return (
    <>
      <Path d={area} stroke="none" />
      <Path d={line} fill="none" />
    </>
  );
}

/** Fills its parent's width. Hidden from screen readers: the reading beside it gives the value. */
export function Sparkline({ color, ...pathsProps }: SparklineProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const viewBox = `0 0 ${width * pathUnitsPerPoint} ${chartHeight * pathUnitsPerPoint}`;

  return (
    <View aria-hidden onLayout={onLayout} style={styles.container}>
      <Svg width={width} height={chartHeight} viewBox={viewBox} style={styles.drawing}>
        <G
          fill={colors[color]}
          fillOpacity={0.12}
          stroke={colors[color]}
          strokeWidth={2 * pathUnitsPerPoint}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <SparklinePaths {...pathsProps} width={width} height={chartHeight} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: chartHeight, alignSelf: 'stretch', overflow: 'hidden' },
  drawing: { position: 'absolute' },
});
