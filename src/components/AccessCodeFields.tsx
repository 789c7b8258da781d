import type { AccessCodeFormValues } from '../utils/crane/credentialForm';
import type { FormErrors } from '../utils/formErrors';
import { Stack } from './Stack';
import { TextField } from './TextField';

const fields = [
  { name: 'operatorCode', label: 'Operator code', hint: '4 digits. Views and resets faults.' },
  { name: 'repeatedOperatorCode', label: 'Repeat operator code' },
  { name: 'technicianCode', label: 'Technician code', hint: '4 digits. Also makes changes.' },
  { name: 'repeatedTechnicianCode', label: 'Repeat technician code' },
] as const;

interface AccessCodeFieldsProps {
  values: AccessCodeFormValues;
  errors: FormErrors<AccessCodeFormValues>;
  onChange(field: keyof AccessCodeFormValues, text: string): void;
}

/** A module's new access codes. A longer entry gets its error instead of being cut to 4 digits. */
export function AccessCodeFields({ values, errors, onChange }: AccessCodeFieldsProps) {
  return (
    <Stack>
      {fields.map(({ name, ...texts }) => (
        <TextField
          key={name}
          {...texts}
          isSecure
          keyboardType="number-pad"
          value={values[name]}
          error={errors[name]}
          onChangeText={(text) => onChange(name, text)}
        />
      ))}
    </Stack>
  );
}
