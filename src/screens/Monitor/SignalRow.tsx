import { Sparkline } from '../../components/charts/Sparkline';
import { useFormatter } from '../../components/FormatterContext';
import { Reading } from '../../components/Reading';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import type { ColorName } from '../../components/theme/colors';
import { getChartTickCount, type LiveSnapshot } from '../../services/module/liveSignals';
import type { SignalDefinition } from '../../utils/signals';

interface SignalRowProps {
  signal: SignalDefinition;
  snapshot: LiveSnapshot;
  color: ColorName;
  isPaused: boolean;
}

export function SignalRow({ signal, snapshot, color, isPaused }: SignalRowProps) {
  const { formatMeasurement, convertUnit } = useFormatter();
  const formatFigure = (value: number) =>
    formatMeasurement(value, signal.unit, signal.decimals).figure;
  const value = snapshot.values[signal.id];
  const history = snapshot.ticks.map((tick) => tick[signal.id] ?? null);
  const samples = history.filter((sample) => sample !== null);
  const isLive = value !== undefined && !isPaused;

  return (
    <Row>
      <Stack isFlexible>
        <Reading
          label={signal.name}
          figure={value === undefined ? null : formatFigure(value)}
          unit={convertUnit(signal.unit)}
          color={isLive ? 'text' : 'textMuted'}
          caption={
            samples.length > 0
              ? `${formatFigure(Math.min(...samples))} to ${formatFigure(Math.max(...samples))}`
              : undefined
          }
        />
      </Stack>
      <Stack isFlexible>
        <Sparkline
          values={history}
          capacity={getChartTickCount(snapshot.ticks)}
          color={isLive ? color : 'textMuted'}
        />
      </Stack>
    </Row>
  );
}
