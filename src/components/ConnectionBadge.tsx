import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ConnectionState } from '../utils/crane/sessionState';
import { Badge, type BadgeProps } from './Badge';

const badges: Record<ConnectionState, BadgeProps> = {
  idle: { label: 'Offline', icon: WifiOff },
  scanning: { label: 'Scanning', icon: RefreshCw },
  joining: { label: 'Joining', icon: RefreshCw },
  authenticating: { label: 'Code needed', icon: Wifi },
  connected: { label: 'Connected', icon: Wifi },
  reconnecting: { label: 'Retrying', icon: RefreshCw, tone: 'alarm' },
  lost: { label: 'Lost', icon: WifiOff, tone: 'alarm' },
};

export function ConnectionBadge({ state }: { state: ConnectionState }) {
  return <Badge {...badges[state]} />;
}
