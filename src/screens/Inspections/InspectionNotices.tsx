import Clock from 'lucide-react-native/icons/clock';

import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useAppDispatch, useAppSelector, useOpenCrane } from '../../redux/hooks';
import {
  selectUnsentDeletionCount,
  selectUnsentInspections,
} from '../../redux/inspections/selectors';
import { syncInspections } from '../../redux/inspections/syncInspections';
import { formatCount } from '../../utils/format/numberFormat';

interface InspectionNoticesProps {
  errorText: string | null | undefined;
  onOpen(inspectionId: string): void;
  onUnlock(): void;
}

export function InspectionNotices({ errorText, onOpen, onUnlock }: InspectionNoticesProps) {
  const dispatch = useAppDispatch();
  const { serial, role, isConnected, canWrite } = useOpenCrane();
  const unsent = useAppSelector((state) => selectUnsentInspections(state, serial));
  const deletionCount = useAppSelector((state) => selectUnsentDeletionCount(state, serial));

  const pendingCount = unsent.filter(({ syncState }) => syncState === 'pending').length;
  const failed = unsent.filter(({ syncState }) => syncState === 'failed');
  const [firstFailed] = failed;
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
      {firstFailed && (
        <Notice
          tone="fault"
          text={`${formatCount(failed.length, 'inspection')} could not be sent to the crane.`}
          action={{ label: 'Review', onPress: () => onOpen(firstFailed.id) }}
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
