import { addDays, toCalendarDate } from '../calendarDate';
import { formatCalendarDate, formatFullDateTime } from '../dateFormat';
import { getTrailingRange, isClockSet, type DateRange } from '../dateRange';
import { formatHours } from '../dutyText';
import type { EventLog, LogEntry, RunLogEntry } from '../eventLog';
import { rankFaults } from '../faultRanking';
import { findFaultDefinition, type FaultDefinition, type FaultLogEntry } from '../faults';
import {
  formatCount,
  formatDuration,
  formatNumber,
  formatPercent,
  MISSING_VALUE,
} from '../numberFormat';
import type { UsageCounters } from '../usageCounters';
import { calculateUsageFigures } from '../usageFigures';
import type { Html, HtmlValue } from './html';
import {
  describeReadTime,
  renderCaption,
  renderFacts,
  renderMissingData,
  renderParagraph,
  renderSection,
  renderTable,
  type ReportSource,
} from './reportParts';

const RECENT_DAY_COUNT = 30;
const MAX_RANKED_FAULT_COUNT = 5;

const isLogFull = ({ entries, capacity }: EventLog<LogEntry>) => entries.length >= capacity;

/** A full log has lost the start of its oldest day, so the range begins on the day after. */
function getRecentRange(log: EventLog<RunLogEntry>, copiedAtMs: number): DateRange {
  const range = getTrailingRange(toCalendarDate(copiedAtMs), RECENT_DAY_COUNT);
  const [oldestRun] = log.entries;
  if (!oldestRun || !isLogFull(log)) return range;
  const firstCompleteDate = addDays(toCalendarDate(oldestRun.startAt), 1);
  if (firstCompleteDate <= range.startDate) return range;
  const startDate = firstCompleteDate < range.endDate ? firstCompleteDate : range.endDate;
  return { ...range, startDate };
}

function renderRecentUsage(runLog: ReportSource<EventLog<RunLogEntry>>): HtmlValue {
  if (!runLog) return renderMissingData('the run log');
  const range = getRecentRange(runLog.value, runLog.copiedAtMs);
  const { runCount, runSeconds, startsPerHour, averageLoadPct, overloadCount } =
    calculateUsageFigures(runLog.value.entries, range);
  const periodText = `${formatCalendarDate(range.startDate, 'short')} to ${formatFullDateTime(runLog.copiedAtMs)}`;
  return renderTable(
    ['Recent use', 'Runs', 'Run time', 'Starts per hour', 'Average load', 'Overloads'],
    [
      [
        periodText,
        formatNumber(runCount),
        formatHours(runSeconds / 3600, 1),
        startsPerHour === null ? MISSING_VALUE : formatNumber(startsPerHour, 1),
        averageLoadPct === null ? MISSING_VALUE : formatPercent(averageLoadPct),
        formatNumber(overloadCount),
      ],
    ],
    1,
  );
}

export function renderUsageSection(
  usage: ReportSource<UsageCounters>,
  runLog: ReportSource<EventLog<RunLogEntry>>,
): Html {
  const totals = usage
    ? renderFacts([
        ['Total run time', formatHours(usage.value.runSeconds / 3600, 1)],
        ['Total runs', formatNumber(usage.value.runCount)],
        ['Power-on time', formatHours(usage.value.powerOnSeconds / 3600)],
      ])
    : renderMissingData('the lifetime counters');
  const caption = usage && describeReadTime(usage.copiedAtMs);
  return renderSection('Usage', caption, [totals, renderRecentUsage(runLog)]);
}

function formatOccurrenceDate(entry: FaultLogEntry | undefined): string {
  if (!entry || !isClockSet(entry.occurredAt)) return 'Date unknown';
  return formatCalendarDate(toCalendarDate(entry.occurredAt), 'short');
}

function renderFaultRanking(log: EventLog<FaultLogEntry>, catalog: readonly FaultDefinition[]) {
  const { entries } = log;
  if (entries.length === 0) return renderParagraph('No faults logged.');
  const rows = rankFaults(entries, 'count')
    .slice(0, MAX_RANKED_FAULT_COUNT)
    .map(({ code, count, downtimeS, meanTimeToRecoverS }) => [
      code,
      findFaultDefinition(catalog, { code, kind: 'fault' })?.name ?? MISSING_VALUE,
      formatNumber(count),
      meanTimeToRecoverS === null ? MISSING_VALUE : formatDuration(downtimeS),
      formatOccurrenceDate(entries.filter((entry) => entry.code === code).at(-1)),
    ]);
  const rolloverText = isLogFull(log) ? ' The module has overwritten older entries.' : '';
  return [
    renderTable(['Code', 'Fault', 'Count', 'Downtime', 'Last seen'], rows, 2),
    renderCaption(
      `From ${formatCount(entries.length, 'logged fault')}. Oldest: ${formatOccurrenceDate(entries[0])}.${rolloverText}`,
    ),
  ];
}

export function renderFaultSection(
  faultLog: ReportSource<EventLog<FaultLogEntry>>,
  catalog: readonly FaultDefinition[],
): Html {
  return renderSection(
    'Most frequent faults',
    faultLog && describeReadTime(faultLog.copiedAtMs),
    faultLog ? renderFaultRanking(faultLog.value, catalog) : renderMissingData('the fault log'),
  );
}
