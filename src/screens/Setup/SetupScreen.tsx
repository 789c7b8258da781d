import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';

import { PowerCycleSteps } from '../../components/PowerCycleSteps';
import { RejoinProgress } from '../../components/RejoinProgress';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { SetupCompletion } from './SetupCompletion';
import { SetupWizard } from './SetupWizard';
import { useSetup } from './useSetup';

export function SetupScreen({ navigation, route }: ScreenProps<'Setup'>) {
  const { serial, commissioned, isConnected, role } = useOpenCrane();
  const setup = useSetup(serial);
  const { change, form } = setup;

  // As the initial route it has no screen below it, and Android's back button would close the app.
  useEffect(() => {
    if (!navigation.canGoBack()) navigation.reset({ index: 1, routes: [{ name: 'Crane' }, route] });
  }, [navigation, route]);

  if (change.isPending) return <RejoinProgress ssid={form.values.ssid.trim()} />;
  if (commissioned) {
    return <SetupCompletion onDone={() => navigation.popTo('Crane', { screen: 'Dashboard' })} />;
  }
  if (change.data === 'notRejoined' && !isConnected) {
    return (
      <PowerCycleSteps
        advice="The phone tries the new and the factory Wi-Fi. Enter the new technician code, or the factory one if the crane refuses it."
        onReconnect={() => navigation.navigate('Join', { kind: 'saved', moduleSerial: serial })}
      />
    );
  }
  if (isConnected && role === 'operator' && !form.dirty) {
    return (
      <Screen>
        <StateView
          icon={Lock}
          title="This module is not set up"
          message="Setting it up needs the technician code."
          action={{ label: 'Enter technician code', onPress: () => navigation.navigate('Unlock') }}
          secondaryAction={{ label: 'Set up later', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return <SetupWizard {...setup} />;
}
