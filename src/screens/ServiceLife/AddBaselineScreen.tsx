import { useFormik } from 'formik';

import { BaselineFields } from '../../components/BaselineFields';
import { DesignLifeField } from '../../components/DesignLifeField';
import { useFormatter } from '../../components/FormatterContext';
import { Text } from '../../components/Text';
import { useOpenCrane } from '../../redux/hooks';
import { useServices } from '../../services/ServicesContext';
import {
  emptyBaselineFormValues,
  parseBaselineForm,
  validateBaselineForm,
} from '../../utils/serviceLife/baselineForm';
import { appendBaseline } from '../../utils/serviceLife/dutyChange';
import { validateDesignLife } from '../../utils/serviceLife/dutyForm';
import { DutyFormLayout } from './DutyFormLayout';
import { ServiceLifeLoader, type LoadedServiceLife } from './ServiceLifeLoader';
import { useDutyFormSave } from './useDutyFormSave';

function BaselineForm({ life }: { life: LoadedServiceLife }) {
  const { system } = useServices().adapters;
  const { canWrite } = useOpenCrane();
  const { getToday } = useFormatter();
  const save = useDutyFormSave(life);
  const { duty, usage } = life.assessment;

  const form = useFormik({
    // The table cell would silently undo a design life that was lowered for this hoist.
    initialValues: {
      ...emptyBaselineFormValues,
      designLifeH: String(Math.floor(duty.designLifeH)),
    },
    validate(values) {
      const designLifeH =
        values.kind === 'overhaul' && validateDesignLife(values.designLifeH, duty);
      return { ...validateBaselineForm(values), ...(designLifeH && { designLifeH }) };
    },
    async onSubmit(values) {
      const baseline = parseBaselineForm(values, { id: system.createUuid(), date: getToday() });
      const designLifeH =
        values.kind === 'overhaul' ? Number(values.designLifeH) : duty.designLifeH;
      save.saveDuty({ ...appendBaseline(duty, baseline, usage.loadBins), designLifeH });
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};
  const isDisabled = !canWrite || save.write.isPending;

  return (
    <DutyFormLayout
      assessment={life.assessment}
      save={save}
      savedChange="baseline"
      hasChanges={form.dirty}
      canSubmit
      onSubmit={form.submitForm}
    >
      <Text color="textMuted">
        A baseline states how much of its life the hoist has used up to today. Runs from now on are
        added to it.
      </Text>
      <BaselineFields
        values={form.values}
        errors={errors}
        disabled={isDisabled}
        onChange={(values) => void form.setValues({ ...form.values, ...values })}
      />
      {form.values.kind === 'overhaul' && (
        <DesignLifeField
          label="New design life"
          classification={duty}
          value={form.values.designLifeH}
          error={errors.designLifeH}
          disabled={isDisabled}
          onChangeText={form.handleChange('designLifeH')}
        />
      )}
    </DutyFormLayout>
  );
}

export function AddBaselineScreen() {
  return <ServiceLifeLoader>{(life) => <BaselineForm life={life} />}</ServiceLifeLoader>;
}
