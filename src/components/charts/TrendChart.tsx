import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { TimeRange } from '../../utils/trends/timeRange';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';
import type { TrendLane } from '../../utils/trends/trendLanes';
import { formatTrendTime } from '../../utils/trends/trendTime';
import { useNativeViews } from '../NativeViewsContext';
import { useTheme } from '../theme/useTheme';
import { createTrendChartLayout } from './trendChartLayout';
import { createTrendChartOption } from './trendChartOption';
import { TrendCursor } from './TrendCursor';
import { createTrendGesture, type TrendGestureHandlers } from './trendGestures';
import { TrendLaneHeader } from './TrendLaneHeader';
import { TrendMarks } from './TrendMarks';
import { TrendValueAxes } from './TrendValueAxes';
import { useChartWidth } from './useChartWidth';

interface TrendChartProps {
  entry: TrendLogEntry;
  lanes: readonly TrendLane[];
  range: TimeRange;
  cursorS: number;
  gestureHandlers: TrendGestureHandlers;
}

/** The share of the window that the header, the summary and the controls leave. */
const windowHeightFraction = 0.58;

/** Stacked lanes on one time axis. Memoise `lanes`, `range` and `gestureHandlers`. */
export function TrendChart({ entry, lanes, range, cursorS, gestureHandlers }: TrendChartProps) {
  const { colors } = useTheme();
  const { ChartSurface } = useNativeViews();
  const { width, onLayout } = useChartWidth();
  const { height: windowHeight, fontScale } = useWindowDimensions();

  const preferredHeight = windowHeight * windowHeightFraction;
  const laneCount = lanes.length;
  const layout = useMemo(
    () => createTrendChartLayout({ width, preferredHeight, laneCount, fontScale }),
    [width, preferredHeight, laneCount, fontScale],
  );
  const option = useMemo(
    () => createTrendChartOption({ lanes, range, layout, colors }),
    [lanes, range, layout, colors],
  );
  const gesture = useMemo(
    () => createTrendGesture(layout.plotWidth, gestureHandlers),
    [layout.plotWidth, gestureHandlers],
  );

  const plotStyle = [styles.plot, { left: layout.plotLeft }];
  const summary = `Trend from ${formatTrendTime(range.startS)} to ${formatTrendTime(range.endS)}`;

  return (
    <View onLayout={onLayout} style={{ height: layout.height }}>
      <View style={plotStyle}>
        <TrendMarks entry={entry} range={range} layout={layout} />
      </View>
      <View accessible role="img" aria-label={summary} style={styles.surface}>
        <TrendValueAxes lanes={lanes} layout={layout} />
        <View>
          <ChartSurface option={option} width={width} height={layout.height} />
        </View>
        <TrendCursor lanes={lanes} range={range} cursorS={cursorS} layout={layout} />
      </View>
      {lanes.map((lane, laneIndex) => (
        <TrendLaneHeader
          key={lane.channelIndex}
          lane={lane}
          cursorS={cursorS}
          top={layout.getLaneTop(laneIndex)}
          height={layout.laneHeaderHeight}
        />
      ))}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={plotStyle} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of the layout flow, so that the drawn width never changes the measured width.
  surface: { position: 'absolute' },
  plot: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
