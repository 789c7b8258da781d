import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useMemo } from 'react';

import { useOpenCrane } from '../../redux/hooks';
import { useFaultCatalog } from '../../services/queries/faultCatalog';
import { useFaultLog } from '../../services/queries/logs';
import { useRunTrendFinder } from '../../services/queries/runTrends';
import { useSignals } from '../../services/queries/signals';
import type { FaultKind, FaultLogEntry } from '../../utils/drive/faults';
import { writeFaultLogCsv } from '../../utils/history/logCsv';
import { FaultLogRow } from './FaultLogRow';
import { FaultRanking } from './FaultRanking';
import { LogTab } from './LogTab';
import { useFaultNames } from './useFaultNames';
import { useLogFilter, type EntryType, type FilterProps } from './useLogFilter';

const getTimestamp = (entry: FaultLogEntry) => entry.occurredAt;
const getKey = (entry: FaultLogEntry) => String(entry.index);

function listCodeTypes(
  entries: readonly FaultLogEntry[],
  getName: (code: string) => string,
): EntryType<FaultLogEntry>[] {
  return [...new Set(entries.map((entry) => entry.code))]
    .sort((left, right) => (left.toLowerCase() < right.toLowerCase() ? -1 : 1))
    .map((code) => ({
      value: code,
      label: code,
      description: getName(code),
      matchesEntry: (entry) => entry.code === code,
    }));
}

/** The Faults tab and the Alarms tab. */
export function FaultLogTab({ kind, ...filterProps }: FilterProps & { kind: FaultKind }) {
  const { serial, isConnected } = useOpenCrane();
  const query = useFaultLog(serial, kind);
  const catalog = useFaultCatalog(serial).data?.value.entries;
  const signals = useSignals(serial).data?.value.signals;
  const getName = useFaultNames(serial, kind);
  const findTrend = useRunTrendFinder(serial);
  const { entries, logId = '' } = query.data?.value ?? {};
  const types = useMemo(() => listCodeTypes(entries ?? [], getName), [entries, getName]);
  const filter = useLogFilter({ entries, types, getTimestamp, ...filterProps });
  const writeCsv = useCallback(
    (rows: readonly FaultLogEntry[]) => writeFaultLogCsv(rows, catalog ?? [], signals ?? []),
    [catalog, signals],
  );
  const hasRanking = kind === 'fault' && filter.matchingEntries.length > 0;

  return (
    <LogTab
      noun={kind}
      query={query}
      filter={filter}
      emptyIcon={CircleCheck}
      emptyMessage={`The module logs every ${kind}, also while no phone is connected.`}
      summary={hasRanking && <FaultRanking filter={filter} getName={getName} />}
      getKey={getKey}
      renderRow={(entry) => (
        <FaultLogRow
          logId={logId}
          entry={entry}
          name={getName(entry.code)}
          trend={findTrend(entry.runIndex, entry.occurredAt)}
          isLogCurrent={isConnected && !query.error}
        />
      )}
      writeCsv={writeCsv}
    />
  );
}
