import { hoistClasses } from '../utils/serviceLife/duty';
import {
  changeClassification,
  type DutyFormErrors,
  type DutyFormValues,
} from '../utils/serviceLife/dutyForm';
import { formatHoistClass } from '../utils/serviceLife/dutyText';
import { DesignLifeField } from './DesignLifeField';
import { useFormatter } from './FormatterContext';
import { LoadSpectrumField } from './LoadSpectrumField';
import { SelectField } from './SelectField';
import { Stack } from './Stack';
import { TextField } from './TextField';

const classOptions = hoistClasses.map((value) => ({ value, label: formatHoistClass(value) }));

interface DutyFieldsProps {
  values: DutyFormValues;
  /** The errors to show, from `validateDutyForm`. */
  errors: DutyFormErrors;
  onChange(values: DutyFormValues): void;
  disabled?: boolean;
}

/** The hoist's rating, as its nameplate states it. */
export function DutyFields({ values, errors, onChange, disabled }: DutyFieldsProps) {
  const { massUnit } = useFormatter();
  return (
    <Stack>
      <SelectField
        label="Hoist class"
        hint="On the hoist’s nameplate, as an ISO or FEM group."
        options={classOptions}
        value={values.hoistClass}
        error={errors.hoistClass}
        disabled={disabled}
        onChange={(hoistClass) => onChange(changeClassification(values, { hoistClass }))}
      />
      <LoadSpectrumField
        label="Design load spectrum"
        hint="The spectrum for which the design life is stated."
        value={values.designSpectrum}
        disabled={disabled}
        onChange={(designSpectrum) => onChange(changeClassification(values, { designSpectrum }))}
      />
      <TextField
        label="Rated load"
        unit={massUnit}
        keyboardType="number-pad"
        value={values.ratedLoad}
        error={errors.ratedLoad}
        disabled={disabled}
        onChangeText={(ratedLoad) => onChange({ ...values, ratedLoad })}
      />
      <DesignLifeField
        label="Design life"
        classification={values}
        value={values.designLifeH}
        error={errors.designLifeH}
        disabled={disabled}
        onChangeText={(designLifeH) => onChange({ ...values, designLifeH })}
      />
    </Stack>
  );
}
