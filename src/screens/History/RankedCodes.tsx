import { useState } from 'react';

import { CodeTile } from '../../components/CodeTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import type { FaultLogEntry } from '../../utils/drive/faults';
import { formatCount, formatDuration, formatNumber } from '../../utils/format/numberFormat';
import {
  rankFaults,
  summarizeFaults,
  type FaultSummary,
  type RankingOrder,
} from '../../utils/history/faultRanking';

interface RankedCodesProps {
  entries: readonly FaultLogEntry[];
  getName(code: string): string;
  onSelectCode(code: string): void;
}

const orderOptions = [
  { value: 'count', label: 'By count' },
  { value: 'downtime', label: 'By downtime' },
] as const;

function describeSummary({ count, downtimeS, meanTimeToRecoverS }: FaultSummary): string {
  const countText = formatCount(count, 'fault');
  return meanTimeToRecoverS === null
    ? countText
    : `${countText} · ${formatDuration(downtimeS)} down`;
}

export function RankedCodes({ entries, getName, onSelectCode }: RankedCodesProps) {
  const [order, setOrder] = useState<RankingOrder>('count');
  const { count, downtimeS, meanTimeToRecoverS } = summarizeFaults(entries);
  const isDowntimeKnown = meanTimeToRecoverS !== null;
  const rankedFaults = rankFaults(entries, order);
  const getFigure = (fault: FaultSummary) => (order === 'count' ? fault.count : fault.downtimeS);
  const highestFigure = Math.max(1, ...rankedFaults.map(getFigure));

  return (
    <>
      <Section>
        <ValueRow label="Faults" value={formatNumber(count)} />
        <ValueRow label="Downtime" value={isDowntimeKnown ? formatDuration(downtimeS) : null} />
        <ValueRow
          label="Mean time to recover"
          value={isDowntimeKnown ? formatDuration(meanTimeToRecoverS) : null}
        />
      </Section>
      <SegmentedControl<RankingOrder>
        label="Order"
        options={orderOptions}
        value={order}
        onChange={setOrder}
      />
      <Section footnote="Downtime runs from the trip to the reset. Tap a code to list its faults.">
        {rankedFaults.map((fault) => (
          <Row key={fault.code} onPress={() => onSelectCode(fault.code)}>
            <CodeTile code={fault.code} tone="fault" />
            <Stack gap="xs" isFlexible>
              <Text weight="semibold">{getName(fault.code)}</Text>
              <Stack aria-hidden>
                <ProgressBar fraction={getFigure(fault) / highestFigure} label={fault.code} />
              </Stack>
              <Text variant="caption" color="textMuted" isTabular>
                {describeSummary(fault)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Section>
    </>
  );
}
