import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice } from './Notice';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface WriteAccessNoticeProps {
  crane: { isConnected: boolean; canWrite: boolean };
  onUnlock(): void;
}

/** Says why the module's settings cannot be changed. Renders nothing when they can. */
export function WriteAccessNotice({ crane, onUnlock }: WriteAccessNoticeProps) {
  if (crane.canWrite) return null;
  if (crane.isConnected) return <ReadOnlyNotice onUnlock={onUnlock} />;
  return <Notice icon={WifiOff} text="Connect to the crane to change its settings." />;
}
