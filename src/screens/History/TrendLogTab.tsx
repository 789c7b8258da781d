import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { codeTileWidth, CodeTile } from '../../components/CodeTile';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useOpenCrane } from '../../redux/hooks';
import { useDownloadedTrends } from '../../services/queries/trendFiles';
import { useTrendLog } from '../../services/queries/trendLog';
import { formatTime } from '../../utils/format/dateFormat';
import { formatDuration, formatFileSize } from '../../utils/format/numberFormat';
import { writeTrendLogCsv } from '../../utils/history/logCsv';
import { formatRunTitle } from '../../utils/history/runText';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';
import { mergeDownloadedTrends } from '../../utils/trends/trendListing';
import { getRunDurationS } from '../../utils/trends/trendTime';
import { CorruptDownloadsNotice } from './CorruptDownloadsNotice';
import { LogTab } from './LogTab';
import { useLogFilter, type EntryType, type FilterProps } from './useLogFilter';

const getTimestamp = (trend: TrendLogEntry) => trend.startAt;
const getKey = (trend: TrendLogEntry) => String(trend.id);

function listTrendTypes(downloadedIds: ReadonlySet<number>): EntryType<TrendLogEntry>[] {
  return [
    {
      value: 'tripped',
      label: 'Tripped',
      description: 'A fault ended the run',
      matchesEntry: (trend) => trend.tripCode !== null,
    },
    {
      value: 'downloaded',
      label: 'Downloaded',
      description: 'Opens without the crane',
      matchesEntry: (trend) => downloadedIds.has(trend.id),
    },
  ];
}

export function TrendLogTab(filterProps: FilterProps) {
  const { navigate } = useNavigation();
  const { serial } = useOpenCrane();
  const query = useTrendLog(serial);
  const loggedTrends = query.data?.value.entries;
  const { entries: downloadedTrends, corruptIds = [] } = useDownloadedTrends(serial).data ?? {};
  // Downloads stay reachable when the copy of the log is missing or corrupt.
  const isListable = loggedTrends !== undefined || (query.isError && !!downloadedTrends?.length);

  const entries = useMemo(
    () =>
      isListable ? mergeDownloadedTrends(loggedTrends ?? [], downloadedTrends ?? []) : undefined,
    [isListable, loggedTrends, downloadedTrends],
  );
  const downloadedIds = useMemo(
    () => new Set(downloadedTrends?.map((trend) => trend.id)),
    [downloadedTrends],
  );
  const types = useMemo(() => listTrendTypes(downloadedIds), [downloadedIds]);
  const filter = useLogFilter({ entries, types, getTimestamp, ...filterProps });

  function describeFile({ id, sizeBytes }: TrendLogEntry): string {
    if (!downloadedIds.has(id)) return formatFileSize(sizeBytes);
    const isOverwritten = loggedTrends && id < (loggedTrends[0]?.id ?? Infinity);
    return isOverwritten ? 'Only on this phone' : 'Downloaded';
  }

  function renderTile({ id, tripCode }: TrendLogEntry) {
    if (tripCode !== null) return <CodeTile code={tripCode} tone="fault" />;
    if (downloadedIds.has(id)) return <IconTile icon={Smartphone} tone="accent" />;
    return <IconTile icon={ChartLine} />;
  }

  function renderRow(trend: TrendLogEntry) {
    return (
      <ListRow
        leading={<View style={styles.tile}>{renderTile(trend)}</View>}
        title={formatRunTitle(trend.runIndex)}
        subtitle={`${formatTime(trend.startAt, 'seconds')} · ${describeFile(trend)}`}
        trailing={formatDuration(getRunDurationS(trend))}
        onPress={() => navigate('Trend', { trendId: trend.id })}
      />
    );
  }

  return (
    <LogTab
      noun="trend"
      query={query}
      filter={filter}
      emptyIcon={ChartLine}
      emptyMessage="The module records a trend before, during and after every run."
      notice={corruptIds.length > 0 && <CorruptDownloadsNotice trendIds={corruptIds} />}
      getKey={getKey}
      renderRow={renderRow}
      writeCsv={writeTrendLogCsv}
    />
  );
}

// Both kinds of tile take the same width, so that the titles align.
const styles = StyleSheet.create({ tile: { minWidth: codeTileWidth, alignItems: 'center' } });
