import { AccessCodeFields } from '../../components/AccessCodeFields';
import { BaselineFields } from '../../components/BaselineFields';
import { CraneNameField } from '../../components/CraneNameField';
import { DateField } from '../../components/DateField';
import { DutyFields } from '../../components/DutyFields';
import { useFormatter } from '../../components/FormatterContext';
import { Section } from '../../components/Section';
import { SectionTitle } from '../../components/SectionTitle';
import { UnitsRow } from '../../components/UnitsRow';
import { WifiFields } from '../../components/WifiFields';
import { useUnitSystemSave } from '../../redux/useUnitSystemSave';
import type { SetupFormValues, SetupStep } from '../../utils/crane/setupForm';
import type { FormErrors } from '../../utils/formErrors';
import { SetupSummary } from './SetupSummary';

interface SetupFieldsProps {
  step: SetupStep;
  values: SetupFormValues;
  errors: FormErrors<SetupFormValues>;
  onChange(changes: Partial<SetupFormValues>): void;
}

export function SetupFields({ step, values, errors, onChange }: SetupFieldsProps) {
  const { getToday } = useFormatter();
  const unitSystemSave = useUnitSystemSave();
  const changeText = (field: keyof SetupFormValues, text: string) => onChange({ [field]: text });

  switch (step) {
    case 'access':
      return (
        <>
          <CraneNameField
            value={values.craneName}
            error={errors.craneName}
            onChangeText={(craneName) => onChange({ craneName })}
          />
          <SectionTitle title="The module’s Wi-Fi" />
          <WifiFields values={values} errors={errors} onChange={changeText} />
          <SectionTitle title="New access codes, unlike the factory ones" />
          <AccessCodeFields values={values} errors={errors} onChange={changeText} />
        </>
      );
    case 'installation':
      return (
        <DateField
          label="Installation date"
          hint="The day this module was fitted. An older hoist’s earlier use comes in the next step."
          maximumDate={getToday()}
          value={values.installDate}
          error={errors.installDate}
          onChange={(installDate) => onChange({ installDate })}
        />
      );
    case 'duty':
      return (
        <>
          <Section>
            <UnitsRow error={unitSystemSave.error} onChange={unitSystemSave.mutate} />
          </Section>
          <DutyFields values={values} errors={errors} onChange={onChange} />
          <SectionTitle title="Earlier use" />
          <BaselineFields values={values} errors={errors} onChange={onChange} />
        </>
      );
    case 'confirmation':
      return <SetupSummary values={values} />;
  }
}
