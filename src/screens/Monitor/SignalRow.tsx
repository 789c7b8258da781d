import { Sparkline } from '../../components/charts/Sparkline';
import { useFormatter } from '../../components/FormatterContext';
import { Reading } from '../../components/Reading';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import type { ColorName } from '../../components/theme/colors';
import { getHistory, type LiveSnapshot } from '../../services/module/liveSignals';
import { useHistorySource, useLiveSelector } from '../../services/queries/liveSignals';
import { findRange } from '../../utils/drive/signalHistory';
import type { SignalDefinition } from '../../utils/drive/signals';

export interface SignalProps {
  signal: SignalDefinition;
  /** Shown in place of the live samples. */
  heldSnapshot: LiveSnapshot | null;
}

interface SignalRowProps extends SignalProps {
  color: ColorName;
}

function SignalReading({ signal, heldSnapshot }: SignalProps) {
  const { formatMeasurement, convertUnit } = useFormatter();
  const snapshot = useLiveSelector((wholeSnapshot) => wholeSnapshot, heldSnapshot);
  const formatFigure = (value: number) =>
    formatMeasurement(value, signal.unit, signal.decimals).figure;
  const value = snapshot.values[signal.id];
  const range = findRange(getHistory(snapshot, signal.id));

  return (
    <Reading
      label={signal.name}
      figure={value === undefined ? null : formatFigure(value)}
      unit={convertUnit(signal.unit)}
      color={value === undefined || heldSnapshot ? 'textMuted' : 'text'}
      caption={
        value !== undefined && range
          ? `${formatFigure(range.min)} to ${formatFigure(range.max)}`
          : 'Not live'
      }
    />
  );
}

/** The reading and the sparkline subscribe separately, so that a tick renders none of the layout. */
export function SignalRow({ signal, heldSnapshot, color }: SignalRowProps) {
  const historySource = useHistorySource(signal.id, heldSnapshot);
  const isLive = useLiveSelector(({ values }) => !heldSnapshot && values[signal.id] !== undefined);
  return (
    <Row>
      <Stack isFlexible>
        <SignalReading signal={signal} heldSnapshot={heldSnapshot} />
      </Stack>
      <Stack isFlexible>
        <Sparkline {...historySource} color={isLive ? color : 'textMuted'} />
      </Stack>
    </Row>
  );
}
