import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { WriteAccessNotice } from '../../components/WriteAccessNotice';
import { useOpenCrane } from '../../redux/hooks';
import { outcomeFailureTexts } from '../../utils/crane/credentialChange';
import { setupSteps, type SetupStep } from '../../utils/crane/setupForm';
import { describeError } from '../../utils/errorText';
import { formatCount } from '../../utils/format/numberFormat';
import { FactoryDefaultsNotice } from './FactoryDefaultsNotice';
import { SetupFields } from './SetupFields';
import type { Setup } from './useSetup';

const stepTitles: Record<SetupStep, string> = {
  access: 'Name and access',
  installation: 'Installation',
  duty: 'Hoist duty',
  confirmation: 'Check and confirm',
};

/** Turns every way back into a step back. */
function PreviousStepGuard({ onBack }: { onBack(): void }) {
  usePreventRemove(true, onBack);
  return null;
}

/** The wizard is shown only while the module is not commissioned, so any outcome is a failure. */
function describeFailure({ error, isSuccess }: Setup['change']): string | null {
  if (error) return describeError(error);
  return isSuccess ? outcomeFailureTexts.notApplied : null;
}

export function SetupWizard({ form, change, step, stepIndex, openPreviousStep }: Setup) {
  const navigation = useNavigation();
  const crane = useOpenCrane();
  const isLastStep = step === 'confirmation';
  const errors = form.submitCount > 0 ? form.errors : {};
  const errorCount = Object.keys(errors).length;
  const failureText = describeFailure(change);
  const progressText = `Step ${stepIndex + 1} of ${setupSteps.length}`;

  return (
    <>
      {/* The key starts each step at the top. */}
      <Screen
        key={step}
        layout={isLastStep ? 'scroll' : 'form'}
        footer={
          <>
            {failureText && <Notice tone="fault" text={failureText} />}
            {errorCount > 0 && (
              <Text variant="caption" color="fault" align="center">
                Correct {formatCount(errorCount, 'field')} to continue
              </Text>
            )}
            <Button
              label={isLastStep ? 'Finish setup' : 'Next'}
              disabled={isLastStep && !crane.canWrite}
              onPress={() => void form.submitForm()}
            />
          </>
        }
      >
        <Stack gap="sm">
          <ProgressBar fraction={(stepIndex + 1) / setupSteps.length} label={progressText} />
          <Text variant="caption" color="textMuted">
            {progressText}
          </Text>
          <Text role="heading" variant="title">
            {stepTitles[step]}
          </Text>
        </Stack>
        <WriteAccessNotice crane={crane} onUnlock={() => navigation.navigate('Unlock')} />
        {stepIndex === 0 && <FactoryDefaultsNotice moduleSerial={crane.serial} />}
        <SetupFields
          step={step}
          values={form.values}
          errors={errors}
          onChange={(changes) => void form.setValues((values) => ({ ...values, ...changes }))}
        />
        {stepIndex === 0 && (
          <Button label="Set up later" variant="secondary" onPress={navigation.goBack} />
        )}
      </Screen>
      {stepIndex === 0 ? (
        <UnsavedChangesGuard hasChanges={form.dirty} />
      ) : (
        <PreviousStepGuard onBack={openPreviousStep} />
      )}
    </>
  );
}
