import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { Banner } from '../components/Banner';
import { ConnectionPanel } from '../components/ConnectionPanel';
import { useFormatter } from '../components/FormatterContext';
import { Sheet } from '../components/Sheet';
import { useAppSelector, useOpenCrane } from '../redux/hooks';
import { useStaleSinceMs } from '../services/queries/liveSignals';
import { useServices } from '../services/ServicesContext';
import { describeConnection } from '../utils/crane/connectionText';

export function ConnectionBanner() {
  const { isConnected } = useOpenCrane();
  return isConnected ? null : <DisconnectedBanner />;
}

function DisconnectedBanner() {
  const navigation = useNavigation();
  const { session } = useServices();
  const { serial, craneName } = useOpenCrane();
  const sessionState = useAppSelector((state) => state.session);
  const description = describeConnection(sessionState, useStaleSinceMs(), useFormatter());
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openJoin() {
    setIsSheetVisible(false);
    navigation.navigate('Join', { kind: 'saved', moduleSerial: serial });
  }

  return (
    <>
      <Banner
        tone={description.tone}
        icon={WifiOff}
        text={description.title}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={craneName} onClose={() => setIsSheetVisible(false)}>
        <ConnectionPanel
          description={description}
          onReconnect={session.reconnect}
          onConnect={openJoin}
          onDisconnect={() => void session.disconnect()}
        />
      </Sheet>
    </>
  );
}
