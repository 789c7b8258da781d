import X from 'lucide-react-native/icons/x';
import Svg, { Line } from 'react-native-svg';

import { Button } from '../../components/Button';
import { useFormatter } from '../../components/FormatterContext';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useTheme } from '../../components/theme/useTheme';
import type { TrendFileQuery } from '../../services/queries/trendFiles';
import { formatRunTitle } from '../../utils/history/runText';
import { describeTrendRun, type TrendRun } from '../../utils/trends/trendComparison';
import { DownloadCard } from './DownloadCard';
import { canRetryDownload, describeTrendError } from './trendErrorText';

interface ComparisonStatusProps {
  comparedRun: TrendRun;
  query: TrendFileQuery;
  onClear(): void;
}

/** The overlaid run: its download, its failure, or its legend. */
export function ComparisonStatus({ comparedRun, query, onClear }: ComparisonStatusProps) {
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const { runIndex, startAt } = comparedRun.entry;
  const runName = formatRunTitle(runIndex).toLowerCase();

  if (query.progress && !query.data) {
    const title = `Downloading ${runName}`;
    return <DownloadCard title={title} progress={query.progress} onCancel={onClear} />;
  }
  if (query.error && !query.data) {
    const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
    return (
      <>
        <Notice
          tone="fault"
          title={`Could not load ${runName}`}
          text={describeTrendError(query.error)}
          action={canRetryDownload(query.error) ? retryAction : undefined}
        />
        <Button label="End comparison" variant="secondary" onPress={onClear} />
      </>
    );
  }
  return (
    <Section>
      <ListRow
        leading={
          <Svg aria-hidden width={24} height={2}>
            <Line
              x2={24}
              y1={1}
              y2={1}
              stroke={colors.text}
              strokeWidth={2}
              strokeDasharray="4 3"
            />
          </Svg>
        }
        title={`Dashed: ${runName}`}
        subtitle={`${formatDateTime(startAt)} · ${describeTrendRun(comparedRun)}`}
        trailing={
          <IconButton
            icon={X}
            label="End comparison"
            tone="neutral"
            variant="plain"
            onPress={onClear}
          />
        }
      />
    </Section>
  );
}
