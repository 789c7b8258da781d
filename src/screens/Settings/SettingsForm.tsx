import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { WriteAccessNotice } from '../../components/WriteAccessNotice';
import { useOpenCrane } from '../../redux/hooks';

interface SettingsFormProps extends PropsWithChildren {
  hasChanges: boolean;
  isSaving?: boolean;
  /** Why the last save failed. */
  failureText: string | null;
  onSave(): void;
}

/** The frame of a form that changes settings of the open crane's module. */
export function SettingsForm(props: SettingsFormProps) {
  const { hasChanges, isSaving, failureText, onSave, children } = props;
  const { navigate } = useNavigation();
  const crane = useOpenCrane();

  return (
    <Screen
      layout="form"
      footer={
        <>
          {failureText && <Notice tone="fault" text={failureText} />}
          <Button
            label="Save"
            disabled={!crane.canWrite || !hasChanges}
            isBusy={isSaving}
            onPress={onSave}
          />
        </>
      }
    >
      <WriteAccessNotice crane={crane} onUnlock={() => navigate('Unlock')} />
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
