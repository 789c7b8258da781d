import { BarChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { use as registerChartParts, type EChartsCoreOption } from 'echarts/core';

import { formatNumber } from '../../utils/format/numberFormat';
import type { ColorName, Colors } from '../theme/colors';
import { fontFamilies } from '../theme/typography';

export interface Bar {
  label: string;
  /** Null means that there is no data, which differs from zero. */
  value: number | null;
  color?: ColorName;
}

function formatTick(value: number): string {
  const decimals = String(value).split('.')[1]?.length ?? 0;
  return formatNumber(value, decimals);
}

interface BarChartInput {
  bars: readonly Bar[];
  unit: string;
  colors: Colors;
  fontScale: number;
}

export function createBarChartOption({
  bars,
  unit,
  colors,
  fontScale,
}: BarChartInput): EChartsCoreOption {
  // ECharts ignores parts that are already registered.
  registerChartParts([BarChart, GridComponent]);

  const textStyle = {
    color: colors.textMuted,
    fontFamily: fontFamilies.medium,
    fontSize: 12 * fontScale,
  };
  const barStyle = { type: 'bar', silent: true, barWidth: '68%', barMaxWidth: 36, barGap: '-100%' };

  return {
    animation: false,
    grid: { left: 32 * fontScale, right: 2, top: 28 * fontScale, bottom: 24 * fontScale },
    xAxis: {
      type: 'category',
      data: bars.map((bar) => bar.label),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: textStyle,
    },
    yAxis: [
      {
        type: 'value',
        name: unit,
        nameGap: 14,
        nameTextStyle: { ...textStyle, align: 'right', padding: [0, 8, 0, 0] },
        splitNumber: 3,
        splitLine: { lineStyle: { color: colors.border } },
        axisLabel: { ...textStyle, formatter: formatTick },
      },
      // Scales the "no data" columns to the full height.
      { type: 'value', show: false, min: 0, max: 1 },
    ],
    series: [
      {
        ...barStyle,
        data: bars.map(({ value, color = 'chart1' }) => ({
          value,
          itemStyle: { color: colors[color], borderRadius: [3, 3, 0, 0] },
        })),
      },
      {
        ...barStyle,
        yAxisIndex: 1,
        itemStyle: { color: colors.surfaceMuted, borderRadius: 3 },
        data: bars.map((bar) => (bar.value === null ? 1 : null)),
      },
    ],
  };
}
