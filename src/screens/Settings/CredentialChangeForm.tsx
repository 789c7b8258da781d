import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wifi from 'lucide-react-native/icons/wifi';
import type { PropsWithChildren } from 'react';

import { Button } from '../../components/Button';
import { PowerCycleSteps } from '../../components/PowerCycleSteps';
import { RejoinProgress } from '../../components/RejoinProgress';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useOpenCrane } from '../../redux/hooks';
import type { useCredentialChange } from '../../services/queries/moduleSettings';
import { outcomeFailureTexts } from '../../utils/crane/credentialChange';
import { describeError } from '../../utils/errorText';
import { SettingsForm } from './SettingsForm';

interface CredentialChangeFormProps extends PropsWithChildren {
  change: ReturnType<typeof useCredentialChange>;
  texts: {
    appliedTitle: string;
    appliedMessage: string;
    reconnectAdvice: string;
    reconnectedMessage: string;
  };
  /** The SSID that the module has once the change is applied. */
  ssid: string;
  hasChanges: boolean;
  describeRefusal?(error: unknown): string;
  onSave(): void;
}

/** A form whose save restarts the module's network, with the views that follow it. */
export function CredentialChangeForm(props: CredentialChangeFormProps) {
  const { change, texts, ssid, describeRefusal = describeError, ...formProps } = props;
  const navigation = useNavigation();
  const { serial, isConnected } = useOpenCrane();
  const outcome = change.data;

  if (change.isPending) return <RejoinProgress ssid={ssid} />;
  if (outcome === 'notRejoined' && !isConnected) {
    return (
      <PowerCycleSteps
        advice={texts.reconnectAdvice}
        onReconnect={() => navigation.navigate('Join', { kind: 'saved', moduleSerial: serial })}
      />
    );
  }
  if (outcome === 'applied' || outcome === 'notRejoined') {
    return (
      <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
        {outcome === 'applied' ? (
          <StateView
            icon={CircleCheck}
            tone="run"
            title={texts.appliedTitle}
            message={texts.appliedMessage}
          />
        ) : (
          <StateView icon={Wifi} title="Connected again" message={texts.reconnectedMessage} />
        )}
      </Screen>
    );
  }
  const refusalText = change.error && describeRefusal(change.error);
  const failureText = outcome ? outcomeFailureTexts[outcome] : refusalText;
  return <SettingsForm {...formProps} failureText={failureText} />;
}
