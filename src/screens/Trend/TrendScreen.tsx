import { useMemo, useState } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useSignals } from '../../services/queries/signals';
import { useTrendFile } from '../../services/queries/trendFiles';
import { DownloadCard } from './DownloadCard';
import { RemovalSheet } from './RemovalSheet';
import { TrendErrorView } from './TrendErrorView';
import { TrendView } from './TrendView';

export function TrendScreen({ route, navigation }: ScreenProps<'Trend'>) {
  const { trendId } = route.params;
  const { serial } = useOpenCrane();
  const { data, error, progress, refetch } = useTrendFile(serial, trendId);
  const { data: signalList, isPending: areSignalsPending } = useSignals(serial);
  const signals = useMemo(() => signalList?.value.signals ?? [], [signalList]);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);

  const reloadTrend = () => void refetch();
  const showRemoval = () => setIsRemovalVisible(true);
  const goBack = () => navigation.goBack();

  function renderBody() {
    if (data && !areSignalsPending) {
      return (
        <TrendView
          key={trendId}
          {...data}
          signals={signals}
          onRetrySave={reloadTrend}
          onRemove={showRemoval}
        />
      );
    }
    if (error) {
      return (
        <Screen>
          <TrendErrorView
            error={error}
            onRetry={reloadTrend}
            onRemove={showRemoval}
            onBack={goBack}
          />
        </Screen>
      );
    }
    return (
      <Screen>
        {progress && (
          <DownloadCard title="Downloading the trend" progress={progress} onCancel={goBack} />
        )}
        <Skeleton layout="chart" label="Opening the trend" />
      </Screen>
    );
  }

  return (
    <>
      {renderBody()}
      {isRemovalVisible && (
        <RemovalSheet
          trendId={trendId}
          onRemoved={goBack}
          onCancel={() => setIsRemovalVisible(false)}
        />
      )}
    </>
  );
}
