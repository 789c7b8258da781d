import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { getFractionAtTime, type TimeRange } from '../../utils/trends/timeRange';
import { findValueAtTime, type TrendLane } from '../../utils/trends/trendLanes';
import { getChartColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import type { TrendChartLayout } from './trendChartLayout';

interface TrendCursorProps {
  lanes: readonly TrendLane[];
  range: TimeRange;
  cursorS: number;
  layout: TrendChartLayout;
}

/** A dashed line through the lanes, with a dot on each sample that it reads. */
export function TrendCursor({ lanes, range, cursorS, layout }: TrendCursorProps) {
  const { colors } = useTheme();
  const x = layout.plotLeft + getFractionAtTime(range, cursorS) * layout.plotWidth;

  function renderDot(lane: TrendLane, laneIndex: number) {
    const value = findValueAtTime(lane.trace, cursorS);
    if (value === undefined) return null;
    return (
      <Circle
        key={lane.channelIndex}
        cx={x}
        cy={layout.getValueY(laneIndex, lane.axis, lane.convertValue(value))}
        r={4.5}
        fill={colors[getChartColorName(lane.channelIndex)]}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    );
  }

  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <Line
        x1={x}
        x2={x}
        y1={layout.markerRowHeight}
        y2={layout.lanesBottom}
        stroke={colors.text}
        strokeDasharray="3 3"
      />
      {lanes.map(renderDot)}
    </Svg>
  );
}
