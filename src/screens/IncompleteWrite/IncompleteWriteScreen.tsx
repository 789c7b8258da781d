import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { IncompleteWriteReview } from './IncompleteWriteReview';

export function IncompleteWriteScreen({ navigation }: ScreenProps<'IncompleteWrite'>) {
  const { incompleteWrite, isConnected } = useOpenCrane();
  if (incompleteWrite) return <IncompleteWriteReview write={incompleteWrite} />;
  if (!isConnected) {
    return (
      <Screen>
        <StateView
          icon={WifiOff}
          tone="neutral"
          title="Current state unknown"
          message="Connect to the crane to check for an unfinished write."
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <StateView
        icon={CircleCheck}
        tone="run"
        title="No unfinished write"
        message="The warning is cleared on every phone. Test the hoist without a load first."
      />
    </Screen>
  );
}
