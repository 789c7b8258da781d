import Clock from 'lucide-react-native/icons/clock';

import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useAppDispatch, useAppSelector, useOpenCrane } from '../../redux/hooks';
import {
  selectUnsentDeletionCount,
  selectUnsentInspections,
} from '../../redux/inspections/selectors';
import { syncInspections } from '../../redux/inspections/syncInspections';
import { formatCount } from '../../utils/numberFormat';

interface InspectionNoticesProps {
  errorText: string | null | undefined;
  onUnlock(): void;
}

export function InspectionNotices({ errorText, onUnlock }: InspectionNoticesProps) {
  const dispatch = useAppDispatch();
  const { serial, role, isConnected, canWrite } = useOpenCrane();
  const unsent = useAppSelector((state) => selectUnsentInspections(state, serial));
  const deletionCount = useAppSelector((state) => selectUnsentDeletionCount(state, serial));

  const pendingCount = unsent.filter(({ syncState }) => syncState === 'pending').length;
  const failedCount = unsent.length - pendingCount;
  const waitingText = [
    pendingCount > 0 && formatCount(pendingCount, 'inspection'),
    deletionCount > 0 && formatCount(deletionCount, 'deletion'),
  ]
    .filter(Boolean)
    .join(' and ');

  return (
    <>
      {isConnected && role === 'operator' && <ReadOnlyNotice onUnlock={onUnlock} />}
      {isConnected && errorText ? (
        <Notice
          tone="fault"
          title="Not up to date with the crane"
          text={errorText}
          action={{ label: 'Try again', onPress: () => void dispatch(syncInspections(serial)) }}
        />
      ) : null}
      {failedCount > 0 && (
        <Notice
          tone="fault"
          text={`${formatCount(failedCount, 'inspection')} could not be sent. Open the marked record to see what to do.`}
        />
      )}
      {waitingText !== '' && !canWrite && (
        <Notice
          icon={Clock}
          text={`${waitingText} will be sent when this phone next connects with the technician code.`}
        />
      )}
    </>
  );
}
