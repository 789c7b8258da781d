import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init as createChart, use as registerExtensions, type EChartsType } from 'echarts/core';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { ChartSurfaceProps } from '../NativeViewsContext';

export function ChartSurface({ option, width, height }: ChartSurfaceProps) {
  const surfaceRef = useRef(null);
  const chartRef = useRef<EChartsType>(null);

  useEffect(() => {
    registerExtensions([SVGRenderer]);
    const chart = createChart(surfaceRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  // A new size creates a new chart, which needs the option again.
  useEffect(() => {
    chartRef.current?.setOption(option, { notMerge: true });
  }, [option, width, height]);

  return (
    <View pointerEvents="none" style={{ width, height }}>
      <SvgChart ref={surfaceRef} handleGesture={false} />
    </View>
  );
}
