export type TrendChartLayout = ReturnType<typeof createTrendChartLayout>;

const VALUE_AXIS_WIDTH = 40;
const TIME_AXIS_HEIGHT = 24;
const MARKER_ROW_HEIGHT = 20;
const LANE_HEADER_HEIGHT = 30;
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

  return {
    width,
    height: getLaneTop(laneCount) + timeAxisHeight,
    fontScale,
    plotLeft,
    plotWidth: width - plotLeft,
    plotHeight,
    markerRowHeight,
    laneHeaderHeight,
    lanesBottom: getLaneTop(laneCount),
    getLaneTop,
    getPlotTop: (laneIndex: number) => getLaneTop(laneIndex) + laneHeaderHeight,
  };
}
