import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import { useLayoutEffect, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { CopyNotice } from '../../components/CopyNotice';
import { Footnote } from '../../components/Footnote';
import { useFormatter } from '../../components/FormatterContext';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOpenCrane } from '../../redux/hooks';
import type { LoadedTrend } from '../../services/module/trendLoader';
import { useRunLog } from '../../services/queries/logs';
import { useTrendFile } from '../../services/queries/trendFiles';
import type { SignalDefinition } from '../../utils/drive/signals';
import { describeError, errorTexts } from '../../utils/errorText';
import { formatRunTitle } from '../../utils/history/runText';
import { describeTrendRun, findRunOfTrend } from '../../utils/trends/trendComparison';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';
import { createTrendLanes } from '../../utils/trends/trendLanes';
import { ChannelSelector } from './ChannelSelector';
import { ComparisonPicker } from './ComparisonPicker';
import { ComparisonStatus } from './ComparisonStatus';
import { PeakList } from './PeakList';
import { PeakSummary } from './PeakSummary';
import { StorageStatus } from './StorageStatus';
import { useTrendExport } from './useTrendExport';
import { useTrendViewport } from './useTrendViewport';
import { ViewportControls } from './ViewportControls';

interface TrendViewProps extends LoadedTrend {
  signals: readonly SignalDefinition[];
  onRetrySave(): void;
  onRemove(): void;
}

export function TrendView({ trend, copiedAtMs, signals, onRetrySave, onRemove }: TrendViewProps) {
  const { entry } = trend;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { serial, craneName, isConnected } = useOpenCrane();
  const runs = useRunLog(serial).data?.value.entries ?? [];
  const trendRun = { entry, run: findRunOfTrend(runs, entry) };

  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [comparedEntry, setComparedEntry] = useState<TrendLogEntry | null>(null);
  const comparedQuery = useTrendFile(serial, comparedEntry?.id ?? null);
  const comparedTrend = comparedQuery.data?.trend;
  const viewport = useTrendViewport(entry, comparedTrend?.entry);

  const [hiddenSignalIds, setHiddenSignalIds] = useState<string[]>([]);
  const lanes = useMemo(
    () => createTrendLanes({ trend, comparedTrend, signals, formatter }),
    [trend, comparedTrend, signals, formatter],
  );
  const shownLanes = useMemo(
    () => lanes.filter(({ signal }) => !hiddenSignalIds.includes(signal.id)),
    [lanes, hiddenSignalIds],
  );

  const { exportTrend, isPending, error } = useTrendExport(craneName, trend, signals);
  useLayoutEffect(() => {
    navigation.setOptions({
      title: formatRunTitle(entry.runIndex),
      headerRight: () => (
        <IconButton icon={Share} label="Export as CSV" isBusy={isPending} onPress={exportTrend} />
      ),
    });
  }, [navigation, entry.runIndex, isPending, exportTrend]);

  return (
    <Screen
      toolbar={error && <Notice tone="fault" text={describeError(error)} />}
      footer={<ViewportControls viewport={viewport} />}
    >
      {copiedAtMs !== null && (
        <CopyNotice
          isConnected={isConnected}
          query={{ data: { copiedAtMs }, error: null, refetch: onRetrySave }}
        />
      )}
      {copiedAtMs === null && (
        <Notice
          tone="alarm"
          title="Not saved for offline use"
          text={errorTexts.PHONE_STORAGE_FAILED}
          action={isConnected ? { label: 'Try again', onPress: onRetrySave } : undefined}
        />
      )}
      <ChipRow>
        <ChannelSelector
          lanes={lanes}
          hiddenSignalIds={hiddenSignalIds}
          onChange={setHiddenSignalIds}
        />
        <PeakList lanes={lanes} onSelect={viewport.moveCursorTo} />
        <Chip
          icon={Maximize}
          label="Fit"
          accessibilityLabel="Fit the whole run"
          disabled={!viewport.canZoomOut}
          onPress={viewport.resetZoom}
        />
      </ChipRow>
      <Card>
        <Text variant="caption">
          {formatter.formatDateTime(entry.startAt, 'seconds')} · {describeTrendRun(trendRun)}
        </Text>
        <TrendChart
          entry={entry}
          lanes={shownLanes}
          range={viewport.range}
          cursorS={viewport.cursorS}
          gestureHandlers={viewport.gestureHandlers}
        />
      </Card>
      {comparedEntry ? (
        <ComparisonStatus
          comparedRun={{ entry: comparedEntry, run: findRunOfTrend(runs, comparedEntry) }}
          query={comparedQuery}
          onClear={() => setComparedEntry(null)}
        />
      ) : (
        <Footnote text="Pinch to zoom, drag to pan. Tap or hold to read values." />
      )}
      <PeakSummary lanes={lanes} />
      <Button
        icon={Layers}
        label="Compare with another run"
        variant="secondary"
        onPress={() => setIsPickerVisible(true)}
      />
      {copiedAtMs !== null && (
        <StorageStatus sizeBytes={entry.sizeBytes} copiedAtMs={copiedAtMs} onRemove={onRemove} />
      )}
      {isPickerVisible && (
        <ComparisonPicker
          reference={trendRun}
          onClose={() => setIsPickerVisible(false)}
          onSelect={(selectedEntry) => {
            setIsPickerVisible(false);
            setComparedEntry(selectedEntry);
          }}
        />
      )}
    </Screen>
  );
}
