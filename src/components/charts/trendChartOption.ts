import { LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { use as registerChartParts } from 'echarts/core';

import { decimateMinMax } from '../../utils/trends/decimation';
import type { TimeRange } from '../../utils/trends/timeRange';
import type { Trace, TrendLane } from '../../utils/trends/trendLanes';
import { getSampleIndex, getSampleTimeS } from '../../utils/trends/trendTime';
import { getChartColorName, type Colors } from '../theme/colors';
import { fontFamilies } from '../theme/typography';
import type { TrendChartLayout } from './trendChartLayout';

const bucketWidth = 2;
const timeLabelWidth = 70;

export interface TrendChartInput {
  lanes: readonly TrendLane[];
  range: TimeRange;
  layout: TrendChartLayout;
  colors: Colors;
}

function createTimeAxis({ range, layout, colors }: TrendChartInput) {
  return {
    type: 'value',
    min: range.startS,
    max: range.endS,
    splitNumber: Math.max(2, Math.floor(layout.plotWidth / (timeLabelWidth * layout.fontScale))),
    axisLine: { show: false, onZero: false },
    axisTick: { show: false },
    splitLine: { show: false },
    axisLabel: {
      color: colors.textMuted,
      fontFamily: fontFamilies.medium,
      fontSize: layout.axisFontSize,
      // The ends of the range are not round numbers.
      showMinLabel: false,
      showMaxLabel: false,
      formatter: '{value} s',
    },
  };
}

function createLaneSeries(input: TrendChartInput, lane: TrendLane, laneIndex: number) {
  const { range, layout, colors } = input;

  function createLine({ entry, values }: Trace) {
    const sampleIndexes = decimateMinMax(values, {
      startIndex: getSampleIndex(entry, range.startS),
      endIndex: getSampleIndex(entry, range.endS),
      bucketCount: Math.ceil(layout.plotWidth / bucketWidth),
    });
    // ECharts reads a flat typed array much faster than an array of points.
    const data = new Float64Array(2 * sampleIndexes.length);
    sampleIndexes.forEach((sampleIndex, pointIndex) => {
      const value = lane.convertValue(values[sampleIndex] as number);
      data[2 * pointIndex] = getSampleTimeS(entry, sampleIndex);
      data[2 * pointIndex + 1] = layout.getValueY(laneIndex, lane.axis, value);
    });
    return { type: 'line', silent: true, showSymbol: false, dimensions: ['timeS', 'y'], data };
  }

  const color = colors[getChartColorName(lane.channelIndex)];
  const series = {
    ...createLine(lane.trace),
    lineStyle: { color, width: 1.75, join: 'round' },
    areaStyle: { color, opacity: 0.1, origin: layout.getPlotTop(laneIndex) + layout.plotHeight },
  };
  if (!lane.comparedTrace) return [series];
  const comparedStyle = { color: colors.text, width: 1.25, type: [4, 3], opacity: 0.75 };
  return [series, { ...createLine(lane.comparedTrace), lineStyle: comparedStyle }];
}

/**
 * What changes with the visible range: the lines and the time axis. The lanes share one grid,
 * whose y is the distance from the chart's top, because ECharts would lay out every lane's grid
 * and value axis again on each zoom step. `TrendValueAxes` draws those axes once.
 */
export function createTrendChartOption(input: TrendChartInput) {
  // ECharts ignores parts that are already registered.
  registerChartParts([LineChart, GridComponent]);

  const { lanes, layout } = input;
  return {
    animation: false,
    grid: {
      left: layout.plotLeft,
      top: 0,
      width: layout.plotWidth,
      height: layout.lanesBottom,
      // By default a label at the edge shrinks the grid, which would misalign the cursor.
      outerBoundsMode: 'none',
    },
    xAxis: createTimeAxis(input),
    yAxis: { type: 'value', show: false, inverse: true, min: 0, max: layout.lanesBottom },
    series: lanes.flatMap((lane, laneIndex) => createLaneSeries(input, lane, laneIndex)),
  };
}
