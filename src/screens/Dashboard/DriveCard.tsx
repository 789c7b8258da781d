import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { DriveStatusBadge } from '../../components/DriveStatusBadge';
import { useFormatter } from '../../components/FormatterContext';
import { Touchable } from '../../components/Touchable';
import { useCurrentFaults } from '../../services/queries/activeFaults';
import { useDriveStatus, useStaleSinceMs } from '../../services/queries/liveSignals';
import { FrequencyView } from './FrequencyView';

export function DriveCard({ moduleSerial }: { moduleSerial: string }) {
  const { navigate } = useNavigation();
  const { formatTime } = useFormatter();
  const status = useDriveStatus();
  const staleSinceMs = useStaleSinceMs();
  const { hasFault, hasAlarm } = useCurrentFaults(moduleSerial);

  function describeFaults(): string | undefined {
    if (staleSinceMs !== null) return `Last reading at ${formatTime(staleSinceMs, 'seconds')}`;
    if (!status) return undefined;
    return hasFault || hasAlarm ? 'Faults & alarms' : 'No faults or alarms';
  }

  return (
    <Card>
      <Touchable onPress={() => navigate('Faults')}>
        <CardHeader
          title={<DriveStatusBadge status={status} />}
          detail={describeFaults()}
          hasChevron
        />
      </Touchable>
      <Touchable onPress={() => navigate('Crane', { screen: 'Monitor' })}>
        <FrequencyView />
      </Touchable>
    </Card>
  );
}
