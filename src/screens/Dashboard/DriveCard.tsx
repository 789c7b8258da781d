import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Sparkline } from '../../components/charts/Sparkline';
import { DriveStatusBadge } from '../../components/DriveStatusBadge';
import { useFormatter } from '../../components/FormatterContext';
import { Reading } from '../../components/Reading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getChartTickCount, tickIntervalMs } from '../../services/module/liveSignals';
import { useCurrentFaults } from '../../services/queries/activeFaults';
import {
  useDriveStatus,
  useLiveSnapshot,
  useStaleSinceMs,
} from '../../services/queries/liveSignals';

/** Keeps the line of a slow or idle hoist at the bottom of the chart. */
const minScaleHz = 60;

function FrequencyReading() {
  const { formatNumber } = useFormatter();
  const { values, ticks } = useLiveSnapshot(useIsFocused());
  const history = ticks.map((tick) => tick.outputFrequency ?? null);
  const frequencyHz = values.outputFrequency;
  const tickCount = getChartTickCount(ticks);
  const scaleHz = Math.ceil(Math.max(minScaleHz, ...history.map((value) => value ?? 0)));
  return (
    <Stack gap="xs">
      <Reading
        label="Output frequency"
        size="large"
        unit="Hz"
        figure={frequencyHz === undefined ? null : formatNumber(frequencyHz, 1)}
      />
      <Sparkline
        values={history}
        capacity={tickCount}
        min={0}
        max={scaleHz}
        color={frequencyHz === undefined ? 'textMuted' : 'chart1'}
      />
      <Stack aria-hidden direction="row" justify="space-between">
        <Text variant="caption" color="textMuted" isTabular>
          Last {formatNumber((tickCount * tickIntervalMs) / 1000)} s
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          Scale 0–{formatNumber(scaleHz)} Hz
        </Text>
      </Stack>
    </Stack>
  );
}

export function DriveCard({ moduleSerial }: { moduleSerial: string }) {
  const { navigate } = useNavigation();
  const { formatTime } = useFormatter();
  const status = useDriveStatus();
  const staleSinceMs = useStaleSinceMs();
  const { hasFault, hasAlarm } = useCurrentFaults(moduleSerial);

  function describeFaults(): string | undefined {
    if (staleSinceMs !== null) return `Last reading at ${formatTime(staleSinceMs, 'seconds')}`;
    if (!status) return undefined;
    return hasFault || hasAlarm ? 'Faults & alarms' : 'No faults or alarms';
  }

  return (
    <Card>
      <Touchable onPress={() => navigate('Faults')}>
        <CardHeader
          title={<DriveStatusBadge status={status} />}
          detail={describeFaults()}
          hasChevron
        />
      </Touchable>
      <Touchable onPress={() => navigate('Crane', { screen: 'Monitor' })}>
        <FrequencyReading />
      </Touchable>
    </Card>
  );
}
