import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect } from 'react';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

/** Shown while a module restarts its network. The screen cannot be left until the result is known. */
export function RejoinProgress({ ssid }: { ssid: string }) {
  const navigation = useNavigation();
  usePreventRemove(true, () => undefined);
  useEffect(() => {
    navigation.setOptions({ headerBackVisible: false });
    return () => navigation.setOptions({ headerBackVisible: true });
  }, [navigation]);

  return (
    <Screen footer={<Button label="Rejoining…" isBusy onPress={() => undefined} />}>
      <StateView
        icon={Wifi}
        title="The module is restarting its Wi-Fi"
        message={`Stay near the crane for up to 30 seconds. If the phone asks, allow it to join “${ssid}”.`}
      />
    </Screen>
  );
}
