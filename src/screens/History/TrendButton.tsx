import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { useOpenCrane } from '../../redux/hooks';
import { useDownloadedTrends } from '../../services/queries/trendFiles';
import { useTrendLog } from '../../services/queries/trendLog';
import { describeError } from '../../utils/errorText';
import { findRunTrend } from '../../utils/trends/trendListing';

interface TrendButtonProps {
  runIndex: number;
  /** A moment within the run. */
  timestamp: string;
}

/** Opens the trend of a run, or says why there is none. */
export function TrendButton({ runIndex, timestamp }: TrendButtonProps) {
  const { navigate } = useNavigation();
  const { serial } = useOpenCrane();
  const { data, error, isPending } = useTrendLog(serial);
  const downloads = useDownloadedTrends(serial);
  const loggedTrends = data?.value.entries ?? [];
  const trend = findRunTrend(loggedTrends, downloads.data?.entries ?? [], { runIndex, timestamp });

  if (trend || isPending || downloads.isPending) {
    return (
      <Button
        label="Show trend"
        icon={ChartLine}
        isBusy={!trend}
        onPress={() => trend && navigate('Trend', { trendId: trend.id })}
      />
    );
  }
  if (error) return <Footnote icon={ChartLine} text={describeError(error)} />;
  const isOverwritten = runIndex < (loggedTrends[0]?.runIndex ?? 0);
  const text = isOverwritten
    ? 'The module has overwritten the trend of this run.'
    : 'No trend is logged for this run.';
  return <Footnote icon={ChartLine} text={text} />;
}
