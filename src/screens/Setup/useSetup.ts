import { useFormik } from 'formik';
import { useState } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { createCommissionChange } from '../../services/module/moduleSettings';
import { useCredentialChange } from '../../services/queries/moduleSettings';
import { useServices } from '../../services/ServicesContext';
import { hasErrorCode } from '../../utils/appError';
import {
  createCommissionRequest,
  createSetupFormValues,
  setupSteps,
  validateSetupStep,
  type SetupFormValues,
  type SetupStep,
} from '../../utils/crane/setupForm';

export type Setup = ReturnType<typeof useSetup>;

/** The wizard's state. Submitting the form opens the next step, or commissions the module. */
export function useSetup(moduleSerial: string) {
  const { clock, system } = useServices().adapters;
  const formatter = useFormatter();
  const change = useCredentialChange(moduleSerial);
  const [step, setStep] = useState<SetupStep>('access');
  const [initialValues] = useState(createSetupFormValues(formatter.getToday()));
  const stepIndex = setupSteps.indexOf(step);

  const form = useFormik({
    initialValues,
    validate: (values) => validateSetupStep(step, values, formatter.getToday()),
    async onSubmit(values) {
      const nextStep = setupSteps[stepIndex + 1];
      if (!nextStep) return commissionModule(values);
      change.reset();
      openStep(nextStep);
    },
  });

  /** A step shows its errors only once the user has tried to continue from it. */
  function openStep(nextStep: SetupStep) {
    setStep(nextStep);
    form.setFormikState((state) => ({ ...state, submitCount: 0, errors: {} }));
  }

  function commissionModule(values: SetupFormValues) {
    const context = { formatter, nowMs: clock.now(), baselineId: system.createUuid() };
    change.mutate(createCommissionChange(createCommissionRequest(values, context)), {
      onError(error) {
        // Only the module knows its factory codes.
        if (hasErrorCode(error, 'FACTORY_ACCESS_CODE')) openStep('access');
      },
    });
  }

  return {
    form,
    change,
    step,
    stepIndex,
    openPreviousStep: () => openStep(setupSteps[stepIndex - 1] ?? step),
  };
}
