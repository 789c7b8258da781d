import { LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { use as registerChartParts } from 'echarts/core';

import { decimateMinMax } from '../../utils/decimation';
import { formatNumber } from '../../utils/numberFormat';
import type { TimeRange } from '../../utils/timeRange';
import type { Trace, TrendLane } from '../../utils/trendLanes';
import { getSampleIndex, getSampleTimeS } from '../../utils/trendTime';
import { getChartColorName, type Colors } from '../theme/colors';
import { fontFamilies } from '../theme/typography';
import type { TrendChartLayout } from './trendChartLayout';

const BUCKET_WIDTH = 2;
const TIME_LABEL_WIDTH = 70;

export interface TrendChartInput {
  lanes: readonly TrendLane[];
  range: TimeRange;
  layout: TrendChartLayout;
  colors: Colors;
}

function getLabelStyle({ colors, layout }: TrendChartInput) {
  const fontSize = 11 * layout.fontScale;
  return { color: colors.textMuted, fontFamily: fontFamilies.medium, fontSize };
}

function createTimeAxis(input: TrendChartInput, laneIndex: number) {
  const { lanes, range, layout } = input;
  return {
    type: 'value',
    gridIndex: laneIndex,
    show: laneIndex === lanes.length - 1,
    min: range.startS,
    max: range.endS,
    splitNumber: Math.max(2, Math.floor(layout.plotWidth / (TIME_LABEL_WIDTH * layout.fontScale))),
    axisLine: { show: false, onZero: false },
    axisTick: { show: false },
    splitLine: { show: false },
    axisLabel: {
      ...getLabelStyle(input),
      // The ends of the range are not round numbers.
      showMinLabel: false,
      showMaxLabel: false,
      formatter: '{value} s',
    },
  };
}

function createValueAxis(input: TrendChartInput, { axis }: TrendLane, laneIndex: number) {
  return {
    type: 'value',
    gridIndex: laneIndex,
    min: axis.min,
    max: axis.max,
    interval: (axis.max - axis.min) / 2,
    axisLine: { show: false, onZero: false },
    axisTick: { show: false },
    splitLine: { lineStyle: { color: input.colors.border } },
    axisLabel: {
      ...getLabelStyle(input),
      margin: 6,
      formatter: (value: number) => formatNumber(value, axis.decimals),
    },
  };
}

/** `[timeS, value]` for the decimated samples of the visible range. */
function listPoints({ range, layout }: TrendChartInput, lane: TrendLane, { entry, values }: Trace) {
  const sampleIndexes = decimateMinMax(values, {
    startIndex: getSampleIndex(entry, range.startS),
    endIndex: getSampleIndex(entry, range.endS),
    bucketCount: Math.ceil(layout.plotWidth / BUCKET_WIDTH),
  });
  return sampleIndexes.map((index) => [
    getSampleTimeS(entry, index),
    lane.convertValue(values[index] as number),
  ]);
}

function createLaneSeries(input: TrendChartInput, lane: TrendLane, laneIndex: number) {
  const color = input.colors[getChartColorName(lane.channelIndex)];
  const createLine = (trace: Trace) => ({
    type: 'line',
    xAxisIndex: laneIndex,
    yAxisIndex: laneIndex,
    silent: true,
    symbol: 'none',
    showSymbol: false,
    data: listPoints(input, lane, trace),
  });

  const series = {
    ...createLine(lane.trace),
    lineStyle: { color, width: 1.75, join: 'round' },
    areaStyle: { color, opacity: 0.1, origin: 'start' },
  };
  if (!lane.comparedTrace) return [series];
  const comparedStyle = { color: input.colors.text, width: 1.25, type: [4, 3], opacity: 0.75 };
  return [series, { ...createLine(lane.comparedTrace), lineStyle: comparedStyle }];
}

/** The lines and the axes. The cursor is a view of its own, so moving it redraws none of this. */
export function createTrendChartOption(input: TrendChartInput) {
  // ECharts ignores parts that are already registered.
  registerChartParts([LineChart, GridComponent]);

  const { lanes, layout } = input;
  return {
    animation: false,
    grid: lanes.map((_lane, laneIndex) => ({
      left: layout.plotLeft,
      top: layout.getPlotTop(laneIndex),
      width: layout.plotWidth,
      height: layout.plotHeight,
      // By default a long label shrinks its grid, which would misalign the lanes and the cursor.
      outerBoundsMode: 'none',
    })),
    xAxis: lanes.map((_lane, laneIndex) => createTimeAxis(input, laneIndex)),
    yAxis: lanes.map((lane, laneIndex) => createValueAxis(input, lane, laneIndex)),
    series: lanes.flatMap((lane, laneIndex) => createLaneSeries(input, lane, laneIndex)),
  };
}
