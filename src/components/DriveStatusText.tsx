import type { DriveStatus } from '../utils/drive/driveStatus';
import { Text } from './Text';
import type { ColorName } from './theme/colors';

function describeStatus(status: DriveStatus | null): { label: string; color: ColorName } {
  if (!status) return { label: 'No reading', color: 'alarm' };
  if (status.hasFault) return { label: 'Fault', color: 'fault' };
  return status.isRunning ? { label: 'Run', color: 'run' } : { label: 'Stop', color: 'text' };
}

/** For a header, where a pill that says "Stop" would look like a button. Null is a stale status. */
export function DriveStatusText({ status }: { status: DriveStatus | null }) {
  const { label, color } = describeStatus(status);
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
      Drive:{' '}
      <Text weight="bold" color={color}>
        {label}
      </Text>
    </Text>
  );
}
