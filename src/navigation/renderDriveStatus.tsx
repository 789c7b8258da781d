import { DriveStatusText } from '../components/DriveStatusText';
import { useDriveStatus } from '../services/queries/liveSignals';

function LiveDriveStatus() {
  return <DriveStatusText status={useDriveStatus()} />;
}

/** The `headerRight` of screens that write values, where a run decides what can be changed. */
export const renderDriveStatus = () => <LiveDriveStatus />;
