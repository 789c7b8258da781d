import { Card } from './Card';
import { Columns } from './Columns';
import { Reading, type ReadingProps } from './Reading';

type Stat = Pick<ReadingProps, 'label' | 'figure' | 'unit' | 'color'>;

/** Two or three figures side by side in one card. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <Card>
      <Columns minColumnWidth={72}>
        {stats.map((stat) => (
          <Reading key={stat.label} {...stat} isCentered />
        ))}
      </Columns>
    </Card>
  );
}
