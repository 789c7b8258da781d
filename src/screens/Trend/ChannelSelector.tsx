import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { CheckRow } from '../../components/CheckRow';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import type { TrendLane } from '../../utils/trends/trendLanes';

interface ChannelSelectorProps {
  lanes: readonly TrendLane[];
  hiddenSignalIds: readonly string[];
  onChange(hiddenSignalIds: string[]): void;
}

export function ChannelSelector({ lanes, hiddenSignalIds, onChange }: ChannelSelectorProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const shownCount = lanes.length - hiddenSignalIds.length;

  function renderRow({ signal, unit, channelIndex }: TrendLane) {
    const isShown = !hiddenSignalIds.includes(signal.id);
    const otherIds = hiddenSignalIds.filter((signalId) => signalId !== signal.id);
    return (
      <CheckRow
        key={channelIndex}
        title={signal.name}
        trailing={unit}
        isChecked={isShown}
        disabled={isShown && shownCount === 1}
        onPress={() => onChange(isShown ? [...otherIds, signal.id] : otherIds)}
      />
    );
  }

  return (
    <>
      <Chip
        icon={ListChecks}
        label={shownCount === lanes.length ? 'Channels' : `${shownCount} of ${lanes.length}`}
        accessibilityLabel={`Channels: ${shownCount} of ${lanes.length} shown`}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title="Channels" onClose={() => setIsSheetVisible(false)}>
        <Section footnote="Fewer channels get taller lanes.">{lanes.map(renderRow)}</Section>
      </Sheet>
    </>
  );
}
