import { Card } from './Card';
import { Row } from './Row';
import { Section } from './Section';
import { SkeletonBlock } from './SkeletonBlock';
import { Stack } from './Stack';

interface SkeletonProps {
  /** `list` rows start with a tile, `values` rows end with a value, and `chart` is a card. */
  layout?: 'list' | 'values' | 'card' | 'chart';
  /** The number of rows or cards. */
  count?: number;
  label?: string;
}

/** The outline of content that is loading. */
export function Skeleton({ layout = 'list', count, label = 'Loading' }: SkeletonProps) {
  const hasRows = layout === 'list' || layout === 'values';
  const indexes = Array.from({ length: count ?? (hasRows ? 5 : 1) }, (_, index) => index);

  return (
    <Stack accessible role="progressbar" aria-label={label} aria-busy>
      {hasRows ? (
        <Section>
          {indexes.map((index) => (
            <Row key={index}>
              {layout === 'list' && <SkeletonBlock width={40} height={40} />}
              <Stack gap="sm" isFlexible>
                <SkeletonBlock width={index % 2 === 0 ? '62%' : '48%'} height={14} />
                <SkeletonBlock width="34%" height={10} />
              </Stack>
              {layout === 'values' && <SkeletonBlock width={72} height={24} />}
            </Row>
          ))}
        </Section>
      ) : (
        indexes.map((index) => (
          <Card key={index}>
            <SkeletonBlock width="32%" height={12} />
            <SkeletonBlock width="52%" height={28} />
            <SkeletonBlock width="100%" height={layout === 'chart' ? 180 : 12} />
          </Card>
        ))
      )}
    </Stack>
  );
}
