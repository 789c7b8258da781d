import { useFormik } from 'formik';
import { useState } from 'react';

import { DutyFields } from '../../components/DutyFields';
import { useFormatter } from '../../components/FormatterContext';
import { useOpenCrane } from '../../redux/hooks';
import {
  createDutyFormValues,
  parseDutyForm,
  validateDutyForm,
} from '../../utils/serviceLife/dutyForm';
import { DutyFormLayout } from './DutyFormLayout';
import { ServiceLifeLoader, type LoadedServiceLife } from './ServiceLifeLoader';
import { useDutyFormSave } from './useDutyFormSave';

function DutyDataForm({ life }: { life: LoadedServiceLife }) {
  const { canWrite } = useOpenCrane();
  const formatter = useFormatter();
  const save = useDutyFormSave(life);
  const { duty } = life.assessment;
  const [initialDuty] = useState(duty);

  const form = useFormik({
    initialValues: createDutyFormValues(initialDuty, formatter),
    validate: validateDutyForm,
    onSubmit: async (values) =>
      save.saveDuty({ ...duty, ...parseDutyForm(values, formatter, initialDuty.ratedLoadKg) }),
  });

  return (
    <DutyFormLayout
      assessment={life.assessment}
      save={save}
      savedChange="dutyData"
      hasChanges={form.dirty}
      canSubmit={form.dirty}
      onSubmit={form.submitForm}
    >
      <DutyFields
        values={form.values}
        errors={form.errors}
        disabled={!canWrite || save.write.isPending}
        onChange={(values) => void form.setValues(values)}
      />
    </DutyFormLayout>
  );
}

export function DutyDataScreen() {
  return <ServiceLifeLoader>{(life) => <DutyDataForm life={life} />}</ServiceLifeLoader>;
}
