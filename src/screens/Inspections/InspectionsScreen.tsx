import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector, useOpenCrane } from '../../redux/hooks';
import { selectDrafts, selectInspections, selectStoreId } from '../../redux/inspections/selectors';
import { selectSyncStatus } from '../../redux/inspections/syncStatus';
import { DraftSection } from './DraftSection';
import { InspectionList } from './InspectionList';
import { InspectionNotices } from './InspectionNotices';
import { StatusSection } from './StatusSection';

export function InspectionsScreen({ navigation }: ScreenProps<'Inspections'>) {
  const { serial, role, isConnected } = useOpenCrane();
  const inspections = useAppSelector((state) => selectInspections(state, serial));
  const drafts = useAppSelector((state) => selectDrafts(state, serial));
  const isListed = useAppSelector((state) => selectStoreId(state, serial) !== undefined);
  const errorText = useAppSelector((state) => selectSyncStatus(state).errorTexts[serial]);

  const openDetail = (inspectionId: string) =>
    navigation.navigate('InspectionDetail', { inspectionId });
  const openDraft = (inspectionId: string) =>
    navigation.navigate('InspectionForm', { inspectionId });

  const canEdit = role !== 'operator';
  const newDraft = drafts.find(({ baseEditId }) => baseEditId === null);
  const primaryAction = newDraft
    ? { label: 'Continue draft', icon: Pencil, onPress: () => openDraft(newDraft.inspectionId) }
    : { label: 'Add inspection', icon: Plus, onPress: () => navigation.navigate('InspectionForm') };
  const footer = canEdit && <Button {...primaryAction} />;
  const notices = (
    <>
      <InspectionNotices
        errorText={errorText}
        onOpen={openDetail}
        onUnlock={() => navigation.navigate('Unlock')}
      />
      {canEdit && <DraftSection drafts={drafts} onOpen={openDraft} />}
    </>
  );

  if (inspections.length === 0) {
    const isLoading = isConnected && !isListed && !errorText;
    return (
      <Screen footer={footer}>
        {notices}
        {isLoading ? <Skeleton count={6} /> : <EmptyView isListed={isListed} />}
      </Screen>
    );
  }

  return (
    <Screen layout="list" footer={footer}>
      <InspectionList
        inspections={inspections}
        hasFooter={canEdit}
        onOpen={openDetail}
        header={
          <Stack>
            {notices}
            <StatusSection moduleSerial={serial} onOpen={openDetail} />
          </Stack>
        }
      />
    </Screen>
  );
}

function EmptyView({ isListed }: { isListed: boolean }) {
  return isListed ? (
    <StateView
      icon={ClipboardCheck}
      title="No inspections recorded"
      message="Records stay with the crane, so the next technician sees them too."
    />
  ) : (
    <StateView
      icon={ClipboardCheck}
      tone="neutral"
      title="No inspections on this phone"
      message="The crane’s records appear here once the phone has read them from the crane."
    />
  );
}
