import Calculator from 'lucide-react-native/icons/calculator';

import {
  calculateBaselineHours,
  estimateFactor,
  type BaselineFormErrors,
  type BaselineFormValues,
} from '../utils/serviceLife/baselineForm';
import { baselineKinds, type BaselineKind } from '../utils/serviceLife/duty';
import { baselineKindLabels, formatFullLoadHours } from '../utils/serviceLife/dutyText';
import { LoadSpectrumField } from './LoadSpectrumField';
import { Notice } from './Notice';
import { SelectField } from './SelectField';
import { Stack } from './Stack';
import { TextField } from './TextField';

const kindDescriptions: Record<BaselineKind, string> = {
  new: 'It has not been used yet.',
  logbook: 'Its logbook states the full-load hours used.',
  estimate: 'Only its run hours and its kind of work are known.',
  overhaul: 'It has just been overhauled, and starts a new design life.',
};

const kindOptions = baselineKinds.map((value) => ({
  value,
  label: baselineKindLabels[value],
  description: kindDescriptions[value],
}));

interface BaselineFieldsProps {
  values: BaselineFormValues;
  /** The errors to show, from `validateBaselineForm`. */
  errors: BaselineFormErrors;
  onChange(values: BaselineFormValues): void;
  disabled?: boolean;
}

function EstimateFields({ values, errors, onChange, disabled }: BaselineFieldsProps) {
  const fullLoadH = calculateBaselineHours(values);
  return (
    <>
      <TextField
        label="Past run hours"
        hint="Since it was new or last overhauled, up to today."
        unit="h"
        keyboardType="number-pad"
        value={values.pastRunH}
        error={errors.pastRunH}
        disabled={disabled}
        onChangeText={(pastRunH) => onChange({ ...values, pastRunH })}
      />
      <LoadSpectrumField
        label="Actual load spectrum"
        hint="How the hoist really worked, whatever its design."
        value={values.actualSpectrum}
        error={errors.actualSpectrum}
        disabled={disabled}
        onChange={(actualSpectrum) => onChange({ ...values, actualSpectrum })}
      />
      {fullLoadH !== null && (
        <Notice
          icon={Calculator}
          text={`Counts as ${formatFullLoadHours(fullLoadH)}, including the factor of ${estimateFactor} for estimates.`}
        />
      )}
    </>
  );
}

/** The use of the hoist up to today. */
export function BaselineFields(props: BaselineFieldsProps) {
  const { values, errors, onChange, disabled } = props;
  return (
    <Stack>
      <SelectField
        label="Use so far"
        hint={values.kind ? kindDescriptions[values.kind] : undefined}
        options={kindOptions}
        value={values.kind}
        error={errors.kind}
        disabled={disabled}
        onChange={(kind) => onChange({ ...values, kind })}
      />
      {values.kind === 'logbook' && (
        <TextField
          label="Full-load hours used"
          hint="The total up to today. These are not run hours."
          unit="h"
          keyboardType="number-pad"
          value={values.logbookFullLoadH}
          error={errors.logbookFullLoadH}
          disabled={disabled}
          onChangeText={(logbookFullLoadH) => onChange({ ...values, logbookFullLoadH })}
        />
      )}
      {values.kind === 'estimate' && <EstimateFields {...props} />}
    </Stack>
  );
}
