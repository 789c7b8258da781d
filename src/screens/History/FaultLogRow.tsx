import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CodeTile } from '../../components/CodeTile';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../components/theme/metrics';
import type { FaultLogEntry } from '../../utils/drive/faults';
import { formatTime } from '../../utils/format/dateFormat';
import { preventLineBreaks } from '../../utils/format/lineBreaks';
import { formatDuration } from '../../utils/format/numberFormat';
import { getFaultDurationS } from '../../utils/history/faultRanking';
import { formatRunTitle } from '../../utils/history/runText';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';

interface FaultLogRowProps {
  logId: string;
  entry: FaultLogEntry;
  name: string;
  /** An open entry of an old copy may have cleared since, so it is not called active. */
  isLogCurrent: boolean;
  /** Adds a button that opens this trend, in place of the chevron. */
  trend?: TrendLogEntry;
}

function describeTimes({ entry, isLogCurrent }: FaultLogRowProps): string {
  const timeText = formatTime(entry.occurredAt, 'seconds');
  if (entry.clearedAt === null) return isLogCurrent ? timeText : `${timeText} · Not cleared`;
  const durationS = getFaultDurationS(entry);
  if (durationS === null) return timeText;
  return `${timeText} · ${preventLineBreaks(formatDuration(durationS))}`;
}

export function FaultLogRow(props: FaultLogRowProps) {
  const { navigate } = useNavigation();
  const { logId, entry, name, isLogCurrent, trend } = props;
  const { code, kind, index, clearedAt } = entry;
  return (
    <View style={styles.row}>
      <View style={styles.entry}>
        <ListRow
          leading={<CodeTile code={code} tone={kind} />}
          title={name}
          subtitle={describeTimes(props)}
          trailing={clearedAt === null && isLogCurrent && <Badge label="Active" tone={kind} />}
          hasChevron={!trend}
          onPress={() => navigate('FaultLogEntry', { kind, logId, index })}
        />
      </View>
      {trend && (
        <View style={styles.trendButton}>
          <IconButton
            icon={ChartLine}
            variant="plain"
            label={`Trend of ${formatRunTitle(trend.runIndex).toLowerCase()}`}
            onPress={() => navigate('Trend', { trendId: trend.id })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1 },
  // Overlaps the row's right padding, so that a title fits on one line of a small phone.
  trendButton: { marginLeft: -spacing.lg },
});
