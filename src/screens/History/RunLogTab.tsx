import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import { useOpenCrane } from '../../redux/hooks';
import { useRunLog } from '../../services/queries/logs';
import type { RunLogEntry } from '../../utils/history/eventLog';
import { writeRunLogCsv } from '../../utils/history/logCsv';
import { directionLabels } from '../../utils/history/runText';
import {
  inchingLimitS,
  isInching,
  isOverload,
  ratedLoadPct,
} from '../../utils/history/usageFigures';
import { LogTab } from './LogTab';
import { RunLogRow } from './RunLogRow';
import { useLogFilter, type EntryType, type FilterProps } from './useLogFilter';

const getTimestamp = (run: RunLogEntry) => run.startAt;
const getKey = (run: RunLogEntry) => String(run.index);

const types: EntryType<RunLogEntry>[] = [
  { value: 'hoisting', label: directionLabels.up, matchesEntry: (run) => run.direction === 'up' },
  {
    value: 'lowering',
    label: directionLabels.down,
    matchesEntry: (run) => run.direction === 'down',
  },
  {
    value: 'overloads',
    label: 'Overloads',
    description: `Above ${ratedLoadPct}% of the rated load`,
    matchesEntry: isOverload,
  },
  {
    value: 'inching',
    label: 'Inching',
    description: `Shorter than ${inchingLimitS} s`,
    matchesEntry: isInching,
  },
];

export function RunLogTab(filterProps: FilterProps) {
  const query = useRunLog(useOpenCrane().serial);
  const { entries, logId = '' } = query.data?.value ?? {};
  const filter = useLogFilter({ entries, types, getTimestamp, ...filterProps });

  return (
    <LogTab
      noun="run"
      query={query}
      filter={filter}
      emptyIcon={ArrowDownUp}
      emptyMessage="A run appears here as soon as the hoist stops."
      getKey={getKey}
      renderRow={(run) => <RunLogRow logId={logId} run={run} />}
      writeCsv={writeRunLogCsv}
    />
  );
}
