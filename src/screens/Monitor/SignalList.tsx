import { useIsFocused } from '@react-navigation/native';

import { Section } from '../../components/Section';
import { getChartColorName } from '../../components/theme/colors';
import type { LiveSnapshot } from '../../services/module/liveSignals';
import { useLiveSnapshot } from '../../services/queries/liveSignals';
import type { SignalDefinition } from '../../utils/signals';
import { BitsCard } from './BitsCard';
import { SignalRow } from './SignalRow';

interface SignalListProps {
  signals: readonly SignalDefinition[];
  pausedSnapshot: LiveSnapshot | null;
}

/** The only part of the screen that renders on every tick. */
export function SignalList({ signals, pausedSnapshot }: SignalListProps) {
  const isPaused = pausedSnapshot !== null;
  const liveSnapshot = useLiveSnapshot(useIsFocused() && !isPaused);
  const snapshot = pausedSnapshot ?? liveSnapshot;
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
              snapshot={snapshot}
              color={getChartColorName(index)}
              isPaused={isPaused}
            />
          ))}
        </Section>
      )}
      {bitSignals.map((signal) => (
        <BitsCard
          key={signal.id}
          signal={signal}
          bits={snapshot.values[signal.id]}
          isPaused={isPaused}
        />
      ))}
    </>
  );
}
