import { init, use as registerParts, type EChartsType } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { useEffect, useRef } from 'react';

import type { ChartSurfaceProps } from '../../src/components/NativeViewsContext';

export function BrowserChartSurface({ option, width, height }: ChartSurfaceProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    registerParts(SVGRenderer);
    const chart = init(elementRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  useEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, width, height]);

  return <div ref={elementRef} style={{ width, height, pointerEvents: 'none' }} />;
}
