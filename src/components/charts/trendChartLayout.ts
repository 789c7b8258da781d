import type { ValueAxis } from '../../utils/trends/valueAxis';

export type TrendChartLayout = ReturnType<typeof createTrendChartLayout>;

const unscaledAxisFontSize = 11;
const valueAxisWidth = 40;
const unscaledTimeAxisHeight = 24;
const unscaledMarkerRowHeight = 20;
const unscaledLaneHeaderHeight = 34;
/** Keeps a line at the bottom of the last lane from being clipped. */
const lineOverhang = 2;
const minPlotHeight = 44;
const maxPlotHeight = 200;

/** The labels stop growing here, because beyond it they would leave no width for the lines. */
export const maxChartFontScale = 1.4;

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
  const fontScale = Math.min(options.fontScale, maxChartFontScale);
  const plotLeft = valueAxisWidth * fontScale;
  const markerRowHeight = unscaledMarkerRowHeight * fontScale;
  const laneHeaderHeight = unscaledLaneHeaderHeight * fontScale;
  const timeAxisHeight = unscaledTimeAxisHeight * fontScale;

  const freeLaneHeight = (preferredHeight - markerRowHeight - timeAxisHeight) / laneCount;
  const plotHeight = Math.max(
    minPlotHeight * fontScale,
    Math.min(maxPlotHeight, Math.floor(freeLaneHeight - laneHeaderHeight)),
  );
  const getLaneTop = (laneIndex: number) =>
    markerRowHeight + laneIndex * (laneHeaderHeight + plotHeight);
  const getPlotTop = (laneIndex: number) => getLaneTop(laneIndex) + laneHeaderHeight;

  return {
    width,
    height: getLaneTop(laneCount) + timeAxisHeight,
    fontScale,
    axisFontSize: unscaledAxisFontSize * fontScale,
    laneCount,
    plotLeft,
    plotWidth: width - plotLeft,
    plotHeight,
    markerRowHeight,
    laneHeaderHeight,
    lanesBottom: getLaneTop(laneCount) + lineOverhang,
    getLaneTop,
    getPlotTop,
    /** `value` is in the unit of `axis`. */
    getValueY: (laneIndex: number, { min, max }: ValueAxis, value: number) =>
      getPlotTop(laneIndex) + ((max - value) / (max - min)) * plotHeight,
  };
}
