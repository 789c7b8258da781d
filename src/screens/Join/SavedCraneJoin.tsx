import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import type { SavedModule } from '../../utils/crane/savedModule';

interface SavedCraneJoinProps {
  module: SavedModule;
  /** Null while joining. */
  failureText: { title: string; message: string } | null;
  onRetry(): void;
  onEdit(): void;
  onOpenOffline(): void;
}

export function SavedCraneJoin(props: SavedCraneJoinProps) {
  const { module, failureText, onRetry, onEdit, onOpenOffline } = props;
  return (
    <Screen
      footer={
        <>
          <Button label="Open without connecting" variant="secondary" onPress={onOpenOffline} />
          <Button
            label={failureText ? 'Try again' : 'Joining…'}
            isBusy={!failureText}
            onPress={onRetry}
          />
        </>
      }
    >
      {failureText ? (
        <StateView
          icon={WifiOff}
          tone="alarm"
          title={failureText.title}
          message={
            <>
              <Text weight="semibold" color="text">{`${module.craneName} · ${module.ssid}\n`}</Text>
              {failureText.message}
            </>
          }
          secondaryAction={{ label: 'Edit name or password', onPress: onEdit }}
        />
      ) : (
        <StateView
          icon={Wifi}
          title={`Joining ${module.craneName}`}
          message={`If the phone asks, allow it to join\n“${module.ssid}”.`}
        />
      )}
    </Screen>
  );
}
