import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type PropsWithChildren } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import type { RootRoutes, ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import type { ServiceLifeAssessment } from '../../utils/serviceLife/serviceLifeAssessment';
import { DutyWriteNotice } from './DutyWriteNotice';
import { LifeChangeRows } from './LifeChangeRows';
import type { DutyFormSave } from './useDutyFormSave';

interface DutyFormLayoutProps extends PropsWithChildren {
  assessment: ServiceLifeAssessment;
  save: DutyFormSave;
  savedChange: NonNullable<RootRoutes['ServiceLife']>['savedChange'];
  hasChanges: boolean;
  canSubmit: boolean;
  onSubmit(): unknown;
}

/** What the duty data form and the baseline form share. It returns to Service Life after a save. */
export function DutyFormLayout(props: DutyFormLayoutProps) {
  const { assessment, save, savedChange, hasChanges, canSubmit, onSubmit, children } = props;
  const { write, changeToConfirm } = save;
  const navigation = useNavigation<ScreenProps<'DutyData' | 'AddBaseline'>['navigation']>();
  const { craneName, isConnected, canWrite } = useOpenCrane();

  useEffect(() => {
    if (write.isSuccess) navigation.popTo('ServiceLife', { savedChange });
  }, [navigation, savedChange, write.isSuccess]);

  const footer = (
    <>
      {!isConnected && <Footnote icon={WifiOff} text="Connect to the crane to make changes." />}
      <Button
        label="Save"
        disabled={!canWrite || !canSubmit}
        isBusy={write.isPending}
        onPress={() => void onSubmit()}
      />
    </>
  );

  return (
    <Screen
      layout="form"
      toolbar={write.error && <DutyWriteNotice error={write.error} duty={assessment.duty} />}
      footer={footer}
    >
      {isConnected && !canWrite && (
        <ReadOnlyNotice onUnlock={() => navigation.navigate('Unlock')} />
      )}
      {children}
      <ConfirmSheet
        isVisible={changeToConfirm !== null}
        icon={TrendingUp}
        title="Raise the remaining life?"
        message={`This postpones the general overhaul of ${craneName}. Continue only if the hoist’s records support it.`}
        confirmLabel="Save change"
        isConfirmDisabled={!canWrite}
        onConfirm={save.confirmChange}
        onCancel={save.cancelChange}
      >
        {changeToConfirm && (
          <LifeChangeRows assessment={assessment} changedDuty={changeToConfirm.duty} />
        )}
      </ConfirmSheet>
      <UnsavedChangesGuard hasChanges={hasChanges && !write.isSuccess} />
    </Screen>
  );
}
