import { useMemo, useState } from 'react';

import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { StatCard } from '../../components/StatCard';
import type { CalendarDate } from '../../utils/calendarDate';
import { formatCalendarDate } from '../../utils/format/dateFormat';
import { formatCount, formatNumber } from '../../utils/format/numberFormat';
import {
  calculateDailyUsage,
  countUndatedRuns,
  getRunLogCoverage,
} from '../../utils/history/dailyUsage';
import { getTrailingRange } from '../../utils/history/dateRange';
import type { RunLogEntry } from '../../utils/history/eventLog';
import {
  calculateUsageFigures,
  inchingLimitS,
  ratedLoadPct,
  type UsageFigures,
} from '../../utils/history/usageFigures';
import { DailyRunTimeCard } from './DailyRunTimeCard';

interface PeriodUsageProps {
  runs: readonly RunLogEntry[];
  lifetimeRunCount: number;
  installDate: CalendarDate | null;
  endDate: CalendarDate;
}

const periodOptions = [7, 14, 30].map((value) => ({ value, label: `${value} days` }));

const formatFigure = (value: number | null | undefined, decimals = 0) =>
  typeof value === 'number' ? formatNumber(value, decimals) : null;

/** `figures` is null when the run log covers no day of the period. */
function FigureCards({ figures }: { figures: UsageFigures | null }) {
  return (
    <Stack>
      <Columns>
        <StatCard
          label="Starts per hour"
          figure={formatFigure(figures?.startsPerHour, 1)}
          caption={figures ? `${formatCount(figures.runCount, 'run')} in all` : undefined}
        />
        <StatCard
          label="Average load"
          figure={formatFigure(figures?.averageLoadPct)}
          unit="%"
          caption="By run time"
        />
      </Columns>
      <Columns>
        <StatCard
          label="Overloads"
          figure={formatFigure(figures?.overloadCount)}
          color={figures?.overloadCount ? 'alarm' : undefined}
          caption={`Above ${ratedLoadPct}% load`}
        />
        <StatCard
          label="Inching runs"
          figure={formatFigure(figures?.inchingCount)}
          caption={`Shorter than ${inchingLimitS} s`}
        />
      </Columns>
    </Stack>
  );
}

function describeTruncation(firstDate: CalendarDate | null): string {
  if (firstDate === null) return 'The run log no longer covers these days.';
  const dateText = formatCalendarDate(firstDate);
  return `The run log reaches back only to part of ${dateText}. Earlier runs are not counted.`;
}

export function PeriodUsage({ runs, lifetimeRunCount, installDate, endDate }: PeriodUsageProps) {
  const [dayCount, setDayCount] = useState(14);
  const { range, coverage, days, figures, undatedRunCount } = useMemo(() => {
    const range = getTrailingRange(endDate, dayCount);
    const coverage = getRunLogCoverage(runs, lifetimeRunCount, installDate);
    return {
      range,
      coverage,
      days: calculateDailyUsage(runs, range, coverage),
      figures: calculateUsageFigures(runs, range),
      undatedRunCount: countUndatedRuns(runs, range.startDate),
    };
  }, [runs, lifetimeRunCount, installDate, endDate, dayCount]);

  return (
    <Stack>
      <SegmentedControl<number>
        label="Period"
        options={periodOptions}
        value={dayCount}
        onChange={setDayCount}
      />
      <DailyRunTimeCard days={days} range={range} />
      {coverage.isTruncated && days.some((day) => !day.isComplete) && (
        <Notice text={describeTruncation(coverage.firstDate)} />
      )}
      {undatedRunCount > 0 && (
        <Notice
          tone="alarm"
          text={`Not counted: ${formatCount(undatedRunCount, 'run')} logged while the module clock was not set.`}
        />
      )}
      <FigureCards figures={days.some((day) => day.runSeconds !== null) ? figures : null} />
    </Stack>
  );
}
