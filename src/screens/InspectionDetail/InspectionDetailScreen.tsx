import { useMutation } from '@tanstack/react-query';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, useOpenCrane } from '../../redux/hooks';
import { deleteInspection, resolveConflict } from '../../redux/inspections/localChanges';
import { selectInspection } from '../../redux/inspections/selectors';
import { useShareInspections } from '../../redux/reports';
import { describeError } from '../../utils/errorText';
import type { ConflictChoice, Inspection } from '../../utils/inspections/inspection';
import { ConflictView } from './ConflictView';
import { DeleteRow } from './DeleteRow';
import { InspectionContentView } from './InspectionContentView';
import { SyncNotice } from './SyncNotice';

export function InspectionDetailScreen({ navigation, route }: ScreenProps<'InspectionDetail'>) {
  const dispatch = useAppDispatch();
  const { serial, role, isConnected } = useOpenCrane();
  const { inspectionId } = route.params;
  const inspection = useAppSelector((state) => selectInspection(state, serial, inspectionId));
  const share = useShareInspections(serial);

  const deletion = useMutation({
    mutationFn: (target: Inspection) => dispatch(deleteInspection(target)),
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const resolution = useMutation({
    mutationFn: ({ target, choice }: { target: Inspection; choice: ConflictChoice }) =>
      dispatch(resolveConflict(target, choice)),
    onSuccess: (resolvedId) => navigation.setParams({ inspectionId: resolvedId }),
  });

  if (!inspection) {
    return (
      <Screen>
        <StateView
          icon={ClipboardX}
          tone="neutral"
          title="This inspection was deleted"
          action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const canEdit = role !== 'operator';
  const canChange = canEdit && !inspection.conflict;
  const error = resolution.error ?? deletion.error ?? share.error;

  return (
    <Screen
      footer={
        <>
          {error && <Notice tone="fault" text={describeError(error)} />}
          <Columns>
            <Button
              label="Share"
              icon={Share}
              variant="secondary"
              isBusy={share.isPending}
              onPress={() => share.mutate([inspection])}
            />
            {canChange && (
              <Button
                label="Edit"
                icon={Pencil}
                onPress={() => navigation.navigate('InspectionForm', { inspectionId })}
              />
            )}
          </Columns>
        </>
      }
    >
      {isConnected && !canEdit && <ReadOnlyNotice onUnlock={() => navigation.navigate('Unlock')} />}
      {inspection.conflict ? (
        <ConflictView
          inspection={inspection}
          conflict={inspection.conflict}
          canChoose={canEdit && !resolution.isPending}
          onChoose={(target, choice) => resolution.mutate({ target, choice })}
        />
      ) : (
        <SyncNotice inspection={inspection} />
      )}
      <InspectionContentView inspection={inspection} />
      {canChange && <DeleteRow inspection={inspection} onDelete={deletion.mutate} />}
    </Screen>
  );
}
