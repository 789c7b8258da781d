import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { View } from 'react-native';

import { useChart } from '../charts/useChart';
import type { ChartSurfaceProps } from '../NativeViewsContext';

export function ChartSurface({ option, width, height }: ChartSurfaceProps) {
  const surfaceRef = useChart(SVGRenderer, { option, width, height });
  return (
    <View pointerEvents="none" style={{ width, height }}>
      <SvgChart ref={surfaceRef} handleGesture={false} />
    </View>
  );
}
