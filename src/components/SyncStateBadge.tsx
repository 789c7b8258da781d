import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import type { SyncState } from '../utils/inspections/inspection';
import { Badge, type BadgeProps } from './Badge';

const badges: Record<SyncState, BadgeProps> = {
  stored: { label: 'Stored', icon: Check, variant: 'muted' },
  pending: { label: 'Pending', icon: Clock, tone: 'alarm' },
  failed: { label: 'Failed to send', icon: CircleAlert, tone: 'fault' },
};

/** Whether the module holds an inspection. */
export function SyncStateBadge({ syncState }: { syncState: SyncState }) {
  return <Badge {...badges[syncState]} />;
}
