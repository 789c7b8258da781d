import { useFormik } from 'formik';
import { useEffect, useState } from 'react';

import { CraneNameField } from '../../components/CraneNameField';
import { DateField } from '../../components/DateField';
import { useFormatter } from '../../components/FormatterContext';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useSettingsUpdate } from '../../services/queries/moduleSettings';
import { validateCraneName, validateInstallDate } from '../../utils/crane/craneDetailsRules';
import { describeError } from '../../utils/errorText';
import { omitValidFields } from '../../utils/formErrors';
import { SettingsForm } from './SettingsForm';

export function CraneDetailsScreen({ navigation }: ScreenProps<'CraneDetails'>) {
  const { getToday } = useFormatter();
  const crane = useOpenCrane();
  const update = useSettingsUpdate(crane.serial);
  const [initialValues] = useState({ craneName: crane.craneName, installDate: crane.installDate });

  const form = useFormik({
    initialValues,
    validate: ({ craneName, installDate }) =>
      omitValidFields<typeof initialValues>({
        craneName: validateCraneName(craneName),
        installDate: validateInstallDate(installDate, getToday()),
      }),
    // An untouched field is not sent, so that it cannot undo a change made on another phone.
    onSubmit: async ({ craneName, installDate }) =>
      update.mutate({
        ...(craneName !== initialValues.craneName && { craneName: craneName.trim() }),
        ...(installDate && installDate !== initialValues.installDate && { installDate }),
      }),
  });

  // After the render in which the guard against leaving is off.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [navigation, update.isSuccess]);

  return (
    <SettingsForm
      hasChanges={form.dirty && !update.isSuccess}
      isSaving={update.isPending}
      failureText={update.error && describeError(update.error)}
      onSave={() => void form.submitForm()}
    >
      <CraneNameField
        value={form.values.craneName}
        error={form.errors.craneName}
        onChangeText={form.handleChange('craneName')}
      />
      <DateField
        label="Installation date"
        hint="The day this module was fitted."
        maximumDate={getToday()}
        value={form.values.installDate}
        error={form.errors.installDate}
        onChange={form.handleChange('installDate')}
      />
    </SettingsForm>
  );
}
