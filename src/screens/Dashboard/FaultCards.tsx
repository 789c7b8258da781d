import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCurrentFaults } from '../../services/queries/activeFaults';
import { formatFaultTitle } from '../../utils/drive/faults';

const kindDisplays = {
  fault: { icon: CircleAlert, liveLabel: 'Active fault', staleLabel: 'Last known fault' },
  alarm: { icon: TriangleAlert, liveLabel: 'Active alarm', staleLabel: 'Last known alarm' },
};

export function FaultCards({ moduleSerial }: { moduleSerial: string }) {
  const { navigate } = useNavigation();
  const { fault, alarms, isLive } = useCurrentFaults(moduleSerial);

  return [...(fault ? [fault] : []), ...alarms].map((entry) => {
    const { icon, liveLabel, staleLabel } = kindDisplays[entry.kind];
    const title = (
      <Stack direction="row" isFlexible>
        <Icon icon={icon} size={24} color={entry.kind} />
        <Stack gap="none" isFlexible>
          <Text variant="caption" weight="semibold" color={entry.kind}>
            {isLive ? liveLabel : staleLabel}
          </Text>
          <Text weight="semibold">{formatFaultTitle(entry)}</Text>
        </Stack>
      </Stack>
    );
    return (
      <Card key={entry.kind + entry.code} tone={entry.kind} onPress={() => navigate('Faults')}>
        <CardHeader title={title} hasChevron />
      </Card>
    );
  });
}
