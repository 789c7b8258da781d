import type { WifiFormValues } from '../utils/crane/credentialForm';
import { factorySsidPrefix } from '../utils/crane/wifiRules';
import type { FormErrors } from '../utils/formErrors';
import { Stack } from './Stack';
import { TextField } from './TextField';

interface WifiFieldsProps {
  values: WifiFormValues;
  errors: FormErrors<WifiFormValues>;
  onChange(field: keyof WifiFormValues, text: string): void;
}

/** A module's new network name and password. */
export function WifiFields({ values, errors, onChange }: WifiFieldsProps) {
  const getFieldProps = (field: keyof WifiFormValues) => ({
    value: values[field],
    error: errors[field],
    onChangeText: (text: string) => onChange(field, text),
  });

  return (
    <Stack>
      <TextField
        label="Wi-Fi name"
        hint={`1 to 32 characters, unique to this crane. Start with “${factorySsidPrefix}” so that other phones find it.`}
        autoCapitalize="none"
        autoCorrect={false}
        {...getFieldProps('ssid')}
      />
      <TextField
        label="New password"
        hint="8 to 63 characters."
        isSecure
        {...getFieldProps('password')}
      />
      <TextField label="Repeat password" isSecure {...getFieldProps('repeatedPassword')} />
    </Stack>
  );
}
