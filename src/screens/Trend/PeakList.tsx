import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { TrendLane } from '../../utils/trends/trendLanes';
import { formatTrendTime, getSampleTimeS } from '../../utils/trends/trendTime';

interface PeakListProps {
  lanes: readonly TrendLane[];
  onSelect(timeS: number): void;
}

type PeakKind = 'highest' | 'lowest';

const kindOptions: { value: PeakKind; label: string }[] = [
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
];

/** A chip that opens the highest and the lowest value of every channel. */
export function PeakList({ lanes, onSelect }: PeakListProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [kind, setKind] = useState<PeakKind>('highest');

  function renderRow({ signal, channelIndex, trace, comparedTrace, formatValue }: TrendLane) {
    const timeS = getSampleTimeS(trace.entry, trace[kind].sampleIndex);
    const comparison = comparedTrace && ` · compared run ${formatValue(comparedTrace[kind].value)}`;
    return (
      <ListRow
        key={channelIndex}
        title={signal.name}
        subtitle={`At ${formatTrendTime(timeS)}${comparison ?? ''}`}
        trailing={
          <Text weight="semibold" isTabular>
            {formatValue(trace[kind].value)}
          </Text>
        }
        onPress={() => {
          setIsSheetVisible(false);
          onSelect(timeS);
        }}
      />
    );
  }

  return (
    <>
      <Chip icon={ArrowUpToLine} label="Peaks" onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} title="Peaks" onClose={() => setIsSheetVisible(false)}>
        <SegmentedControl<PeakKind>
          label="Peak"
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
        <Section footnote="Tap a channel to put the cursor on its peak.">
          {lanes.map(renderRow)}
        </Section>
      </Sheet>
    </>
  );
}
