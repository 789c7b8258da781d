import { init as createChart, use as registerChartParts, type EChartsType } from 'echarts/core';
import { useEffect, useRef } from 'react';

import type { ChartSurfaceProps } from '../NativeViewsContext';

type SvgRenderer = Parameters<typeof registerChartParts>[0];

/** Draws `option` with `renderer` on the view that receives the returned ref. */
export function useChart(renderer: SvgRenderer, { option, width, height }: ChartSurfaceProps) {
  const surfaceRef = useRef(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    registerChartParts(renderer);
    const chart = createChart(surfaceRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [renderer, width, height]);

  // A new size creates a new chart, which needs the option again.
  useEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, width, height]);

  return surfaceRef;
}
