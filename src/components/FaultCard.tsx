import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatFaultTitle, type FaultDefinition } from '../utils/drive/faults';
import { Badge } from './Badge';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { Text } from './Text';

interface FaultCardProps {
  definition: FaultDefinition;
  /** Only a fault that is active now gets the coloured card. */
  isActive: boolean;
  badgeLabel?: string;
  detail?: string;
}

const kindBadges = {
  fault: { label: 'Fault', icon: CircleAlert },
  alarm: { label: 'Alarm', icon: TriangleAlert },
};

export function FaultCard({ definition, isActive, badgeLabel, detail }: FaultCardProps) {
  const { kind, description } = definition;
  const { label, icon } = kindBadges[kind];
  const variant = isActive ? 'solid' : 'tinted';
  return (
    <Card tone={isActive ? kind : 'neutral'}>
      <CardHeader
        title={<Badge label={badgeLabel ?? label} icon={icon} tone={kind} variant={variant} />}
        detail={detail}
      />
      <Text role="heading" variant="title">
        {formatFaultTitle(definition)}
      </Text>
      <Text>{description}</Text>
    </Card>
  );
}
