import { useMemo } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { filterByDateRange } from '../../utils/history/dateRange';
import { resolvePeriod, type PeriodProps } from './period';

export interface EntryType<Entry> {
  value: string;
  label: string;
  description?: string;
  matchesEntry(entry: Entry): boolean;
}

export interface FilterProps extends PeriodProps {
  /** The `value` of the selected type. Null for all types. */
  typeValue: string | null;
  onTypeChange(typeValue: string | null): void;
}

interface LogFilterOptions<Entry> extends FilterProps {
  /** Oldest first. Undefined until the log has loaded. */
  entries: readonly Entry[] | undefined;
  types: readonly EntryType<Entry>[];
  getTimestamp(entry: Entry): string;
}

export type LogFilter<Entry> = ReturnType<typeof useLogFilter<Entry>>;

/** The date and type filters of one tab. While neither is set, no entry is examined. */
export function useLogFilter<Entry>(options: LogFilterOptions<Entry>) {
  const { entries, types, getTimestamp, period, typeValue } = options;
  const today = useFormatter().getToday();
  const selectedType = types.find((type) => type.value === typeValue);
  const range = useMemo(() => resolvePeriod(period, today), [period, today]);

  const periodEntries = useMemo(
    () => (range ? filterByDateRange(entries ?? [], range, getTimestamp) : (entries ?? [])),
    [entries, range, getTimestamp],
  );
  const matchingEntries = useMemo(
    () => (selectedType ? periodEntries.filter(selectedType.matchesEntry) : periodEntries),
    [periodEntries, selectedType],
  );

  return { ...options, range, selectedType, periodEntries, matchingEntries };
}
