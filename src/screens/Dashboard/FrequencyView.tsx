import { useIsFocused } from '@react-navigation/native';

import { Sparkline } from '../../components/charts/Sparkline';
import { useFormatter } from '../../components/FormatterContext';
import { Reading } from '../../components/Reading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  emptySnapshot,
  getHistory,
  tickIntervalMs,
  type LiveSnapshot,
} from '../../services/module/liveSignals';
import { useHistorySource, useLiveSelector } from '../../services/queries/liveSignals';
import { findRange } from '../../utils/drive/signalHistory';

const signalId = 'outputFrequency';
/** Keeps the line of a slow or idle hoist at the bottom of the chart. */
const minScaleHz = 60;

interface FrequencyProps {
  /** Shown in place of the live samples. */
  heldSnapshot: LiveSnapshot | null;
}

function FrequencyReading({ heldSnapshot }: FrequencyProps) {
  const { formatNumber } = useFormatter();
  const frequencyHz = useLiveSelector(({ values }) => values[signalId], heldSnapshot);
  const figure = frequencyHz === undefined ? null : formatNumber(frequencyHz, 1);
  return <Reading label="Output frequency" size="large" unit="Hz" figure={figure} />;
}

function FrequencyChart({ heldSnapshot }: FrequencyProps) {
  const { formatNumber } = useFormatter();
  const historySource = useHistorySource(signalId, heldSnapshot);
  const isLive = useLiveSelector(({ values }) => signalId in values, heldSnapshot);
  const spanS = useLiveSelector((snapshot) => {
    const tickCount = Math.max(historySource.capacity, getHistory(snapshot, signalId).length);
    return Math.round((tickCount * tickIntervalMs) / 1000);
  }, heldSnapshot);
  const scaleHz = useLiveSelector((snapshot) => {
    const peakHz = findRange(getHistory(snapshot, signalId))?.max ?? 0;
    return Math.ceil(Math.max(minScaleHz, peakHz));
  }, heldSnapshot);

  return (
    <>
      <Sparkline {...historySource} min={0} max={scaleHz} color={isLive ? 'chart1' : 'textMuted'} />
      <Stack aria-hidden direction="row" justify="space-between">
        <Text variant="caption" color="textMuted" isTabular>
          Last {formatNumber(spanS)} s
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          Scale 0–{formatNumber(scaleHz)} Hz
        </Text>
      </Stack>
    </>
  );
}

/** The reading and the chart subscribe separately, so that a tick renders no unchanged label. */
export function FrequencyView() {
  // A covered screen gets no readings, and so no renders.
  const heldSnapshot = useIsFocused() ? null : emptySnapshot;
  return (
    <Stack gap="xs">
      <FrequencyReading heldSnapshot={heldSnapshot} />
      <FrequencyChart heldSnapshot={heldSnapshot} />
    </Stack>
  );
}
