import { useFormik } from 'formik';
import { useState } from 'react';

import { Notice } from '../../components/Notice';
import { WifiFields } from '../../components/WifiFields';
import { useOpenCrane } from '../../redux/hooks';
import { createWifiChange } from '../../services/module/moduleSettings';
import { useCredentialChange } from '../../services/queries/moduleSettings';
import {
  createWifiFormValues,
  parseWifiForm,
  validateWifiForm,
} from '../../utils/crane/credentialForm';
import { CredentialChangeForm } from './CredentialChangeForm';

export function WifiSettingsScreen() {
  const { serial, craneName, ssid } = useOpenCrane();
  const change = useCredentialChange(serial);
  const [initialValues] = useState(createWifiFormValues(ssid));
  const form = useFormik({
    initialValues,
    validate: validateWifiForm,
    onSubmit: async (values) => change.mutate(createWifiChange(parseWifiForm(values))),
  });

  return (
    <CredentialChangeForm
      change={change}
      texts={{
        appliedTitle: 'Wi-Fi changed',
        appliedMessage: `${craneName} now uses the network “${ssid}”. Other phones need the new name and password.`,
        reconnectAdvice: 'The phone keeps the new and the previous Wi-Fi password, and tries both.',
        reconnectedMessage: `${craneName} uses the network “${ssid}”. If the new password does not work on another phone, change it again.`,
      }}
      ssid={parseWifiForm(form.values).ssid}
      hasChanges={form.dirty}
      onSave={() => void form.submitForm()}
    >
      <WifiFields
        values={form.values}
        errors={form.submitCount > 0 ? form.errors : {}}
        onChange={(field, text) => void form.setFieldValue(field, text)}
      />
      <Notice text="Saving restarts the module’s Wi-Fi and disconnects every phone. This one rejoins by itself." />
    </CredentialChangeForm>
  );
}
