import { useMemo } from 'react';

import { BarChart } from '../../components/charts/BarChart';
import type { Bar } from '../../components/charts/barChartOption';
import { StatCard } from '../../components/StatCard';
import { formatCalendarDate } from '../../utils/format/dateFormat';
import { formatDuration, formatNumber } from '../../utils/format/numberFormat';
import { calculateMeanDailyRunSeconds, type DayUsage } from '../../utils/history/dailyUsage';
import { formatDateRange, type DateRange } from '../../utils/history/dateRange';

function createBar({ date, runSeconds, isComplete }: DayUsage): Bar {
  return {
    label: formatCalendarDate(date, 'day'),
    value: runSeconds === null ? null : runSeconds / 60,
    color: isComplete ? 'chart1' : 'chart4',
  };
}

function describeDay({ date, runSeconds }: DayUsage): string {
  const valueText = runSeconds === null ? 'no data' : formatDuration(runSeconds);
  return `${formatCalendarDate(date, 'dayMonth')}: ${valueText}`;
}

export function DailyRunTimeCard({ days, range }: { days: readonly DayUsage[]; range: DateRange }) {
  const bars = useMemo(() => days.map(createBar), [days]);
  const meanS = calculateMeanDailyRunSeconds(days);
  return (
    <StatCard
      label="Run time per day"
      figure={meanS === null ? null : formatNumber(meanS / 60, meanS < 600 ? 1 : 0)}
      unit="min average"
    >
      <BarChart
        bars={bars}
        unit="min"
        categoryTitle={formatDateRange(range)}
        summary={`Run time by day. ${days.map(describeDay).join(', ')}`}
      />
    </StatCard>
  );
}
