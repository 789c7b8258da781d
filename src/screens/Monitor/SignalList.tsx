import { useIsFocused } from '@react-navigation/native';

import { Section } from '../../components/Section';
import { getChartColorName } from '../../components/theme/colors';
import { emptySnapshot, type LiveSnapshot } from '../../services/module/liveSignals';
import type { SignalDefinition } from '../../utils/drive/signals';
import { BitsCard } from './BitsCard';
import { SignalRow } from './SignalRow';

interface SignalListProps {
  signals: readonly SignalDefinition[];
  pausedSnapshot: LiveSnapshot | null;
}

export function SignalList({ signals, pausedSnapshot }: SignalListProps) {
  // A covered screen gets no readings, and so no renders.
  const heldSnapshot = useIsFocused() ? pausedSnapshot : emptySnapshot;
  const analogSignals = signals.filter(({ bitLabels }) => !bitLabels);
  const bitSignals = signals.filter(({ bitLabels }) => bitLabels);

  return (
    <>
      {analogSignals.length > 0 && (
        <Section>
          {analogSignals.map((signal, index) => (
            <SignalRow
              key={signal.id}
              signal={signal}
              heldSnapshot={heldSnapshot}
              color={getChartColorName(index)}
            />
          ))}
        </Section>
      )}
      {bitSignals.map((signal) => (
        <BitsCard key={signal.id} signal={signal} heldSnapshot={heldSnapshot} />
      ))}
    </>
  );
}
