import { addDays, toCalendarDate, type CalendarDate } from '../calendarDate';
import {
  findFaultDefinition,
  formatFaultTitle,
  type FaultDefinition,
  type FaultLogEntry,
} from '../drive/faults';
import { formatCalendarDate, formatFullDateTime } from '../format/dateFormat';
import {
  formatCount,
  formatDuration,
  formatNumber,
  formatPercent,
  missingValue,
} from '../format/numberFormat';
import { countUndatedRuns, getRunLogCoverage, type RunLogCoverage } from '../history/dailyUsage';
import { getTrailingRange, isClockSet, type DateRange } from '../history/dateRange';
import { isLogFull, type EventLog, type RunLogEntry } from '../history/eventLog';
import { rankFaults } from '../history/faultRanking';
import type { UsageCounters } from '../history/usageCounters';
import { calculateUsageFigures } from '../history/usageFigures';
import { formatHours } from '../serviceLife/dutyText';
import type { Html } from './html';
import {
  describeReadTime,
  renderCallout,
  renderCaption,
  renderFacts,
  renderMissingData,
  renderParagraph,
  renderSection,
  renderTable,
  type ReportSource,
} from './reportParts';

const recentDayCount = 30;
const maxRankedFaultCount = 5;

/** The last `recentDayCount` days, or as many of them as the run log covers completely. */
function getRecentRange({ firstDate, isTruncated }: RunLogCoverage, copiedAtMs: number): DateRange {
  const range = getTrailingRange(toCalendarDate(copiedAtMs), recentDayCount);
  const startDate = firstDate && addDays(firstDate, isTruncated ? 1 : 0);
  if (startDate === null || startDate <= range.startDate) return range;
  return { ...range, startDate: startDate < range.endDate ? startDate : range.endDate };
}

export interface UsageSources {
  usage: ReportSource<UsageCounters>;
  runLog: ReportSource<EventLog<RunLogEntry>>;
}

function renderRecentUsage({ usage, runLog }: UsageSources, installDate: CalendarDate | null) {
  if (!runLog) return renderMissingData('the run log');
  const runs = runLog.value.entries;
  const lifetimeRunCount = usage?.value.runCount ?? runLog.value.lastIndex;
  const coverage = getRunLogCoverage(runs, lifetimeRunCount, installDate);
  const range = getRecentRange(coverage, runLog.copiedAtMs);
  const undatedRunCount = countUndatedRuns(runs, range.startDate);
  const { runCount, runSeconds, startsPerHour, averageLoadPct, overloadCount } =
    calculateUsageFigures(runs, range);
  const periodText = `${formatCalendarDate(range.startDate, 'short')} to ${formatFullDateTime(runLog.copiedAtMs)}`;
  const table = renderTable(
    ['Recent use', 'Runs', 'Run time', 'Starts per hour', 'Average load', 'Overloads'],
    [
      [
        periodText,
        formatNumber(runCount),
        formatHours(runSeconds / 3600, 1),
        startsPerHour === null ? missingValue : formatNumber(startsPerHour, 1),
        averageLoadPct === null ? missingValue : formatPercent(averageLoadPct),
        formatNumber(overloadCount),
      ],
    ],
    1,
  );
  const undatedText = `Not counted: ${formatCount(undatedRunCount, 'run')} logged while the module clock was not set.`;
  return [table, undatedRunCount > 0 && renderCaption(undatedText)];
}

export function renderUsageSection(sources: UsageSources, installDate: CalendarDate | null): Html {
  const { usage } = sources;
  const totals = usage
    ? renderFacts([
        ['Recorded run time', formatHours(usage.value.runSeconds / 3600, 1)],
        ['Recorded runs', formatNumber(usage.value.runCount)],
        ['Power-on time', formatHours(usage.value.powerOnSeconds / 3600)],
      ])
    : renderMissingData('the lifetime counters');
  const caption = usage && describeReadTime(usage.copiedAtMs);
  return renderSection('Usage', caption, [totals, renderRecentUsage(sources, installDate)]);
}

function formatOccurrenceDate(entry: FaultLogEntry | undefined): string {
  if (!entry || !isClockSet(entry.occurredAt)) return 'Date unknown';
  return formatCalendarDate(toCalendarDate(entry.occurredAt), 'short');
}

function renderFaultRanking(log: EventLog<FaultLogEntry>, catalog: readonly FaultDefinition[]) {
  const { entries } = log;
  if (entries.length === 0) return renderParagraph('No faults logged.');
  const rows = rankFaults(entries, 'count')
    .slice(0, maxRankedFaultCount)
    .map(({ code, count, downtimeS, meanTimeToRecoverS }) => [
      code,
      findFaultDefinition(catalog, { code, kind: 'fault' })?.name ?? missingValue,
      formatNumber(count),
      meanTimeToRecoverS === null ? missingValue : formatDuration(downtimeS),
      formatOccurrenceDate(entries.filter((entry) => entry.code === code).at(-1)),
    ]);
  const rolloverText = isLogFull(log) ? ' The log is full, so older entries are overwritten.' : '';
  return [
    renderTable(['Code', 'Fault', 'Count', 'Downtime', 'Last seen'], rows, 2),
    renderCaption(
      `From ${formatCount(entries.length, 'logged fault')}. Oldest: ${formatOccurrenceDate(entries[0])}.${rolloverText}`,
    ),
  ];
}

export function renderActiveFault(
  faultLog: ReportSource<EventLog<FaultLogEntry>>,
  catalog: readonly FaultDefinition[],
): Html | null {
  const newestEntry = faultLog?.value.entries.at(-1);
  if (!faultLog || newestEntry?.clearedAt !== null) return null;
  const definition = findFaultDefinition(catalog, newestEntry);
  const title = definition ? formatFaultTitle(definition) : newestEntry.code;
  return renderCallout(
    'fault',
    `Active fault on ${formatFullDateTime(faultLog.copiedAtMs)}: ${title}.`,
  );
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
