import { Sparkline } from '../../components/charts/Sparkline';
import { useFormatter } from '../../components/FormatterContext';
import { Reading } from '../../components/Reading';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import type { ColorName } from '../../components/theme/colors';
import { getChartTickCount, type LiveSnapshot } from '../../services/module/liveSignals';
import { useLiveSelector } from '../../services/queries/liveSignals';
import type { SignalDefinition } from '../../utils/drive/signals';

export interface SignalProps {
  signal: SignalDefinition;
  /** Shown in place of the live samples. */
  heldSnapshot: LiveSnapshot | null;
}

interface SignalRowProps extends SignalProps {
  color: ColorName;
}

function findRange(ticks: LiveSnapshot['ticks'], signalId: string) {
  let min = Infinity;
  let max = -Infinity;
  for (const tick of ticks) {
    const value = tick[signalId];
    if (value === undefined) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

function SignalReading({ signal, heldSnapshot }: SignalProps) {
  const { formatMeasurement, convertUnit } = useFormatter();
  const { values, ticks } = useLiveSelector((liveSnapshot) => heldSnapshot ?? liveSnapshot);
  const formatFigure = (value: number) =>
    formatMeasurement(value, signal.unit, signal.decimals).figure;
  const value = values[signal.id];
  const range = findRange(ticks, signal.id);

  return (
    <Reading
      label={signal.name}
      figure={value === undefined ? null : formatFigure(value)}
      unit={convertUnit(signal.unit)}
      color={value === undefined || heldSnapshot ? 'textMuted' : 'text'}
      caption={range ? `${formatFigure(range.min)} to ${formatFigure(range.max)}` : undefined}
    />
  );
}

function SignalSparkline({ signal, heldSnapshot, color }: SignalRowProps) {
  const { values, ticks } = useLiveSelector((liveSnapshot) => heldSnapshot ?? liveSnapshot);
  return (
    <Sparkline
      values={ticks.map((tick) => tick[signal.id] ?? null)}
      capacity={getChartTickCount(ticks)}
      color={values[signal.id] === undefined || heldSnapshot ? 'textMuted' : color}
    />
  );
}

/** The reading and the sparkline subscribe separately, so that a tick renders none of the layout. */
export function SignalRow({ signal, heldSnapshot, color }: SignalRowProps) {
  return (
    <Row>
      <Stack isFlexible>
        <SignalReading signal={signal} heldSnapshot={heldSnapshot} />
      </Stack>
      <Stack isFlexible>
        <SignalSparkline signal={signal} heldSnapshot={heldSnapshot} color={color} />
      </Stack>
    </Row>
  );
}
