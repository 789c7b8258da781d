import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { DriveStatus } from '../utils/drive/driveStatus';
import { Badge, type BadgeProps } from './Badge';

function getBadgeProps(status: DriveStatus | null): BadgeProps {
  if (!status) return { label: 'No reading', icon: WifiOff, tone: 'alarm' };
  if (status.hasFault) {
    return { label: 'Fault', icon: CircleAlert, tone: 'fault', variant: 'solid' };
  }
  // Stop has no icon, so that it cannot be taken for a stop button.
  if (!status.isRunning) return { label: 'Stop' };
  return status.isLowering
    ? { label: 'Run · lowering', icon: ArrowDown, tone: 'run' }
    : { label: 'Run · hoisting', icon: ArrowUp, tone: 'run' };
}

/** `status` is null while readings are stale. */
export function DriveStatusBadge({ status }: { status: DriveStatus | null }) {
  return <Badge {...getBadgeProps(status)} />;
}
