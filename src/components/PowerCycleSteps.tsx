import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { powerCycleSteps } from '../utils/crane/credentialChange';
import { Button } from './Button';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { StepList } from './StepList';

const steps = powerCycleSteps.map((text) => ({ text }));

interface PowerCycleStepsProps {
  /** Which credentials to use when reconnecting. */
  advice: string;
  onReconnect(): void;
}

/** What to do when a module's network does not come back after a change of credentials. */
export function PowerCycleSteps({ advice, onReconnect }: PowerCycleStepsProps) {
  return (
    <Screen footer={<Button label="Reconnect" icon={RotateCcw} onPress={onReconnect} />}>
      <Notice
        icon={WifiOff}
        tone="alarm"
        title="The phone could not rejoin"
        text="Tap Reconnect. If that does not help, follow these steps in order."
      />
      <StepList title="Power-cycle the module" steps={steps} />
      <Notice text={advice} />
    </Screen>
  );
}
