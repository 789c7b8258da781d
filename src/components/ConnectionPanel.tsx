import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ConnectionDescription } from '../utils/crane/connectionText';
import { Button } from './Button';
import { Hero } from './Hero';
import { Stack } from './Stack';

interface ConnectionPanelProps {
  description: ConnectionDescription;
  onReconnect(): void;
  onConnect(): void;
  onDisconnect(): void;
}

/** Why the open crane is not connected, and the way out. */
export function ConnectionPanel(props: ConnectionPanelProps) {
  const { tone, title, message, nextStep } = props.description;
  return (
    <Stack gap="lg">
      <Hero icon={WifiOff} size="regular" tone={tone} title={title} message={message} />
      <Stack gap="sm">
        {nextStep === 'reconnect' && (
          <Button label="Reconnect" icon={RotateCcw} onPress={props.onReconnect} />
        )}
        {nextStep === 'rejoin' && (
          <Button label="Reconnect" icon={RotateCcw} onPress={props.onConnect} />
        )}
        {nextStep === 'connect' && <Button label="Connect" icon={Wifi} onPress={props.onConnect} />}
        <Button label="Choose another crane" variant="secondary" onPress={props.onDisconnect} />
      </Stack>
    </Stack>
  );
}
