import Settings from 'lucide-react-native/icons/settings';

import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepList } from '../../components/StepList';
import { useServices } from '../../services/ServicesContext';

interface SystemJoinStepsProps {
  ssid: string;
  isJoining: boolean;
  failureText: { title: string; message: string } | null;
  onContinue(): void;
  onOpenOffline?(): void;
}

/** For a phone that does not let the app join a network. */
export function SystemJoinSteps(props: SystemJoinStepsProps) {
  const { ssid, isJoining, failureText, onContinue, onOpenOffline } = props;
  const { permissions } = useServices().adapters;
  const steps = [
    `Join ${ssid || 'the crane’s network'} in the settings.`,
    'If the phone warns that there is no internet, stay connected.',
    'Come back here and continue.',
  ];

  return (
    <Screen footer={<Button label="Continue" isBusy={isJoining} onPress={onContinue} />}>
      <Hero
        icon={Settings}
        size="regular"
        title="Join in the phone’s settings"
        message="Wi-Fi, location or location access is off, so Hoistline cannot join for you."
      />
      {failureText && !isJoining && (
        <Notice tone="fault" title={failureText.title} text={failureText.message} />
      )}
      <Button
        label="Open Wi-Fi settings"
        variant="secondary"
        onPress={() => void permissions.openWifiSettings()}
      />
      <StepList steps={steps.map((text) => ({ text }))} />
      {onOpenOffline && (
        <Button label="Open without connecting" variant="secondary" onPress={onOpenOffline} />
      )}
    </Screen>
  );
}
