import { SVGRenderer } from 'echarts/renderers';

import { useChart } from '../../src/components/charts/useChart';
import type { ChartSurfaceProps } from '../../src/components/NativeViewsContext';

export function BrowserChartSurface({ option, width, height }: ChartSurfaceProps) {
  const surfaceRef = useChart(SVGRenderer, { option, width, height });
  return <div ref={surfaceRef} style={{ width, height, pointerEvents: 'none' }} />;
}
