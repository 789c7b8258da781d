import { useFocusEffect } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pin from 'lucide-react-native/icons/pin';
import { useCallback, useState } from 'react';

import { Chip } from '../../components/Chip';
import { DriveStatusBadge } from '../../components/DriveStatusBadge';
import { Footnote } from '../../components/Footnote';
import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { StateView } from '../../components/StateView';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useOpenCrane } from '../../redux/hooks';
import type { LiveSnapshot } from '../../services/module/liveSignals';
import { useDriveStatus, useStaleSinceMs } from '../../services/queries/liveSignals';
import { useSignals } from '../../services/queries/signals';
import { useServices } from '../../services/ServicesContext';
import { maxPinnedSignalCount } from '../../utils/crane/savedModule';
import { SignalList } from './SignalList';
import { SignalPicker } from './SignalPicker';

export function MonitorScreen() {
  const { liveSignals, adapters } = useServices();
  const { formatTime } = useFormatter();
  const { serial, pinnedSignals } = useOpenCrane();
  const { data, error, refetch } = useSignals(serial);
  const driveStatus = useDriveStatus();
  const staleSinceMs = useStaleSinceMs();
  const isNarrow = useIsNarrowWindow();
  const [pausedSnapshot, setPausedSnapshot] = useState<LiveSnapshot | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  useFocusEffect(useCallback(() => adapters.system.keepScreenAwake(), [adapters]));
  // Nobody should come back to this tab and take paused values for live ones.
  useFocusEffect(useCallback(() => () => setPausedSnapshot(null), []));

  if (!data) {
    return (
      <Screen>
        {error ? (
          <QueryErrorView subject="the signals" error={error} onRetry={refetch} />
        ) : (
          <Skeleton layout="values" count={5} />
        )}
      </Screen>
    );
  }

  const { signals } = data.value;
  const shownSignals = pinnedSignals.flatMap((id) => signals.filter((signal) => signal.id === id));
  const openPicker = () => setIsPickerVisible(true);
  const countText = `${shownSignals.length} of ${maxPinnedSignalCount}`;
  const pausedAtMs = pausedSnapshot?.lastReadingAtMs;

  const toolbar = (
    <>
      <Stack direction="row" gap="xs" justify="space-between" isWrapping>
        <DriveStatusBadge status={driveStatus} />
        <Stack direction="row" gap="xs">
          {/* Without its word, the control could be taken for one that stops the hoist. */}
          <Chip
            label={pausedSnapshot ? 'Resume' : 'Pause'}
            disabled={!pausedSnapshot && !driveStatus}
            onPress={() => setPausedSnapshot(pausedSnapshot ? null : liveSignals.getSnapshot())}
          />
          <Chip
            label={isNarrow ? countText : `Signals ${countText}`}
            accessibilityLabel={`Signals, ${countText}`}
            icon={Pin}
            onPress={openPicker}
          />
        </Stack>
      </Stack>
      {pausedAtMs ? (
        <Notice
          tone="alarm"
          icon={Pause}
          text={`Paused at ${formatTime(pausedAtMs, 'seconds')}. These values are not live.`}
        />
      ) : (
        staleSinceMs !== null && (
          <Footnote text={`Last reading at ${formatTime(staleSinceMs, 'seconds')}`} />
        )
      )}
    </>
  );

  return (
    <Screen toolbar={toolbar}>
      {shownSignals.length === 0 ? (
        <StateView
          icon={Pin}
          title="No signals pinned"
          message="Choose the signals to watch on this crane."
          action={{ label: 'Choose signals', onPress: openPicker }}
        />
      ) : (
        <>
          <SignalList signals={shownSignals} pausedSnapshot={pausedSnapshot} />
          <Footnote text="Lines and ranges cover up to 30 s" />
        </>
      )}
      <SignalPicker
        isVisible={isPickerVisible}
        signals={signals}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
