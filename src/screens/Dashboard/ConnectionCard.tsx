import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ConnectionPanel } from '../../components/ConnectionPanel';
import { useFormatter } from '../../components/FormatterContext';
import { useAppSelector } from '../../redux/hooks';
import { useStaleSinceMs } from '../../services/queries/liveSignals';
import { useServices } from '../../services/ServicesContext';
import { describeConnection } from '../../utils/crane/connectionText';

export function ConnectionCard({ moduleSerial }: { moduleSerial: string }) {
  const { navigate } = useNavigation();
  const { session } = useServices();
  const sessionState = useAppSelector((state) => state.session);
  return (
    <Card>
      <ConnectionPanel
        description={describeConnection(sessionState, useStaleSinceMs(), useFormatter())}
        onReconnect={session.reconnect}
        onConnect={() => navigate('Join', { kind: 'saved', moduleSerial })}
        onDisconnect={() => void session.disconnect()}
      />
    </Card>
  );
}
