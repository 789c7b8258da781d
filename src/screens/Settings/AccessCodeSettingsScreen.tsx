import { useFormik } from 'formik';

import { AccessCodeFields } from '../../components/AccessCodeFields';
import { Notice } from '../../components/Notice';
import { useOpenCrane } from '../../redux/hooks';
import { createAccessCodeChange } from '../../services/module/moduleSettings';
import { useCredentialChange } from '../../services/queries/moduleSettings';
import { hasErrorCode } from '../../utils/appError';
import {
  emptyAccessCodeFormValues,
  equalCodesText,
  parseAccessCodeForm,
  validateAccessCodeForm,
} from '../../utils/crane/credentialForm';
import { describeError } from '../../utils/errorText';
import { CredentialChangeForm } from './CredentialChangeForm';

/** Only the module can tell that a new code equals the one that is kept. */
function describeRefusal(error: unknown): string {
  return hasErrorCode(error, 'INVALID_REQUEST') ? `${equalCodesText}.` : describeError(error);
}

export function AccessCodeSettingsScreen() {
  const { serial, craneName, ssid } = useOpenCrane();
  const change = useCredentialChange(serial);
  const form = useFormik({
    initialValues: emptyAccessCodeFormValues,
    validate: (values) => validateAccessCodeForm(values, { areBothRequired: false }),
    onSubmit: async (values) => change.mutate(createAccessCodeChange(parseAccessCodeForm(values))),
  });

  return (
    <CredentialChangeForm
      change={change}
      texts={{
        appliedTitle: 'Access codes changed',
        appliedMessage: `Tell everyone who works with ${craneName}. The app does not store codes, so keep a note of them.`,
        reconnectAdvice: 'Enter the new code. If the crane refuses it, enter the previous one.',
        reconnectedMessage: 'If the crane refused a new code, change the codes again.',
      }}
      ssid={ssid}
      hasChanges={form.dirty}
      describeRefusal={describeRefusal}
      onSave={() => void form.submitForm()}
    >
      <Notice text="Leave a code empty to keep it. Saving restarts the module’s Wi-Fi and disconnects other phones." />
      <AccessCodeFields
        values={form.values}
        errors={form.submitCount > 0 ? form.errors : {}}
        onChange={(field, text) => void form.setFieldValue(field, text)}
      />
    </CredentialChangeForm>
  );
}
