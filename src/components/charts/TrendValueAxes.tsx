import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { formatNumber } from '../../utils/format/numberFormat';
import type { TrendLane } from '../../utils/trends/trendLanes';
import { fontFamilies } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { TrendChartLayout } from './trendChartLayout';

interface TrendValueAxesProps {
  lanes: readonly TrendLane[];
  layout: TrendChartLayout;
}

const labelGap = 6;

/** Each lane's labels and grid lines, which neither a zoom nor a pan changes. */
export const TrendValueAxes = memo(function TrendValueAxes({ lanes, layout }: TrendValueAxesProps) {
  const { colors } = useTheme();
  const { width, height, plotLeft, axisFontSize } = layout;

  function renderAxis({ axis }: TrendLane, laneIndex: number) {
    return [axis.min, (axis.min + axis.max) / 2, axis.max].map((value, tickIndex) => {
      const y = layout.getValueY(laneIndex, axis, value);
      return (
        <Fragment key={`${laneIndex}-${tickIndex}`}>
          <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.border} />
          <SvgText
            x={plotLeft - labelGap}
            y={y + axisFontSize / 3}
            textAnchor="end"
            fill={colors.textMuted}
            fontFamily={fontFamilies.medium}
            fontSize={axisFontSize}
          >
            {formatNumber(value, axis.decimals)}
          </SvgText>
        </Fragment>
      );
    });
  }

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {lanes.flatMap(renderAxis)}
    </Svg>
  );
});
