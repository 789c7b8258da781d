import type { ValueAxis } from '../../utils/trends/valueAxis';

export type TrendChartLayout = ReturnType<typeof createTrendChartLayout>;

const AXIS_FONT_SIZE = 11;
const VALUE_AXIS_WIDTH = 40;
const TIME_AXIS_HEIGHT = 24;
const MARKER_ROW_HEIGHT = 20;
const LANE_HEADER_HEIGHT = 34;
/** Keeps a line at the bottom of the last lane from being clipped. */
const LINE_OVERHANG = 2;
const MIN_PLOT_HEIGHT = 44;
const MAX_PLOT_HEIGHT = 200;

/** The labels stop growing here, because beyond it they would leave no width for the lines. */
export const MAX_CHART_FONT_SCALE = 1.4;

interface LayoutOptions {
  width: number;
  /** The chart is taller than this when its lanes need it. */
  preferredHeight: number;
  laneCount: number;
  fontScale: number;
}

/** The geometry that ECharts and the views above and below it share. */
export function createTrendChartLayout(options: LayoutOptions) {
  const { width, preferredHeight, laneCount } = options;
  const fontScale = Math.min(options.fontScale, MAX_CHART_FONT_SCALE);
  const plotLeft = VALUE_AXIS_WIDTH * fontScale;
  const markerRowHeight = MARKER_ROW_HEIGHT * fontScale;
  const laneHeaderHeight = LANE_HEADER_HEIGHT * fontScale;
  const timeAxisHeight = TIME_AXIS_HEIGHT * fontScale;

  const freeLaneHeight = (preferredHeight - markerRowHeight - timeAxisHeight) / laneCount;
  const plotHeight = Math.max(
    MIN_PLOT_HEIGHT * fontScale,
    Math.min(MAX_PLOT_HEIGHT, Math.floor(freeLaneHeight - laneHeaderHeight)),
  );
  const getLaneTop = (laneIndex: number) =>
    markerRowHeight + laneIndex * (laneHeaderHeight + plotHeight);
  const getPlotTop = (laneIndex: number) => getLaneTop(laneIndex) + laneHeaderHeight;

  return {
    width,
    height: getLaneTop(laneCount) + timeAxisHeight,
    fontScale,
    axisFontSize: AXIS_FONT_SIZE * fontScale,
    laneCount,
    plotLeft,
    plotWidth: width - plotLeft,
    plotHeight,
    markerRowHeight,
    laneHeaderHeight,
    lanesBottom: getLaneTop(laneCount) + LINE_OVERHANG,
    getLaneTop,
    getPlotTop,
    /** `value` is in the unit of `axis`. */
    getValueY: (laneIndex: number, { min, max }: ValueAxis, value: number) =>
      getPlotTop(laneIndex) + ((max - value) / (max - min)) * plotHeight,
  };
}
