import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SyncStateBadge } from '../../components/SyncStateBadge';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { formatCalendarDate } from '../../utils/format/dateFormat';
import { formatCount } from '../../utils/format/numberFormat';
import {
  formatInspectionTitle,
  itemResultLabels,
  listFailedLabels,
  type Inspection,
  type ItemResult,
} from '../../utils/inspections/inspection';
import { describeFailedItems, formatNextDue } from '../../utils/inspections/inspectionText';

const resultBadges: Record<ItemResult, Omit<BadgeProps, 'label'>> = {
  pass: { icon: Check, tone: 'run' },
  fail: { icon: X, tone: 'fault' },
  na: { icon: Minus, variant: 'muted' },
};

export function InspectionContentView({ inspection }: { inspection: Inspection }) {
  const { date, inspector, items, notes, syncState } = inspection;
  const failedLabels = listFailedLabels(items);

  return (
    <>
      {failedLabels.length > 0 && (
        <Notice tone="fault" title={describeFailedItems(items)} text={failedLabels.join('\n')} />
      )}
      <Section>
        <ListRow
          title={formatInspectionTitle(inspection)}
          trailing={<SyncStateBadge syncState={syncState} />}
        />
        <ValueRow label="Date" value={formatCalendarDate(date, 'short')} />
        <ValueRow label="Inspector" value={inspector} />
        <ValueRow label="Next due" value={formatNextDue(inspection)} />
      </Section>
      {notes.trim() !== '' && (
        <Card>
          <CardHeader title="Notes" />
          <Text selectable>{notes}</Text>
        </Card>
      )}
      <Section title={`Checklist · ${formatCount(items.length, 'item')}`}>
        {items.map(({ label, result }, index) => (
          <ListRow
            key={index}
            title={label}
            trailing={<Badge label={itemResultLabels[result]} {...resultBadges[result]} />}
          />
        ))}
      </Section>
    </>
  );
}
