import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Columns } from './Columns';
import { Reading, type ReadingProps } from './Reading';
import { spacing } from './theme/metrics';

type Stat = Pick<ReadingProps, 'label' | 'figure' | 'unit' | 'color'>;

const baseColumnWidth = 72;
const digitWidth = 17;

/** Two or three figures side by side in one card. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  // The columns wrap before a figure would break across lines.
  const figureWidths = stats.map((stat) => (stat.figure?.length ?? 0) * digitWidth);

  return (
    <Card style={styles.card}>
      <Columns minColumnWidth={Math.max(baseColumnWidth, ...figureWidths)}>
        {stats.map((stat) => (
          <Reading key={stat.label} {...stat} isCentered />
        ))}
      </Columns>
    </Card>
  );
}

// The centred columns need the padding's width for their labels on a 320-point screen.
const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.xs } });
