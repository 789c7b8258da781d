import type { CalendarDate } from '../calendarDate';
import type { Formatter } from '../format/formatter';
import { omitValidFields, type FormErrors } from '../formErrors';
import {
  emptyBaselineFormValues,
  parseBaselineForm,
  validateBaselineForm,
  type BaselineFormValues,
} from '../serviceLife/baselineForm';
import {
  emptyDutyFormValues,
  parseDutyForm,
  validateDutyForm,
  type DutyFormValues,
} from '../serviceLife/dutyForm';
import { validateCraneName, validateInstallDate } from './craneDetailsRules';
import {
  createWifiFormValues,
  emptyAccessCodeFormValues,
  parseWifiForm,
  validateAccessCodeForm,
  validateWifiForm,
  type AccessCodeFormValues,
  type WifiFormValues,
} from './credentialForm';

export const setupSteps = ['access', 'installation', 'duty', 'confirmation'] as const;

export type SetupStep = (typeof setupSteps)[number];

export interface SetupFormValues
  extends WifiFormValues, AccessCodeFormValues, DutyFormValues, BaselineFormValues {
  craneName: string;
  installDate: CalendarDate;
}

export function createSetupFormValues(today: CalendarDate): SetupFormValues {
  return {
    craneName: '',
    installDate: today,
    ...createWifiFormValues(''),
    ...emptyAccessCodeFormValues,
    ...emptyDutyFormValues,
    ...emptyBaselineFormValues,
  };
}

/** The errors of the fields that `step` shows. */
export function validateSetupStep(
  step: SetupStep,
  values: SetupFormValues,
  today: CalendarDate,
): FormErrors<SetupFormValues> {
  switch (step) {
    case 'access':
      return omitValidFields<SetupFormValues>({
        craneName: validateCraneName(values.craneName),
        ...validateWifiForm(values),
        ...validateAccessCodeForm(values, { areBothRequired: true }),
      });
    case 'installation':
      return omitValidFields<SetupFormValues>({
        installDate: validateInstallDate(values.installDate, today),
      });
    case 'duty':
      return { ...validateDutyForm(values), ...validateBaselineForm(values) };
    case 'confirmation':
      return {};
  }
}

/** The body of `POST /commission`. Every step of `values` must be valid. */
export function createCommissionRequest(
  values: SetupFormValues,
  { formatter, nowMs, baselineId }: { formatter: Formatter; nowMs: number; baselineId: string },
) {
  const { operatorCode, technicianCode, installDate } = values;
  const baseline = parseBaselineForm(values, { id: baselineId, date: formatter.getToday() });
  return {
    craneName: values.craneName.trim(),
    wifi: parseWifiForm(values),
    accessCodes: { operatorCode, technicianCode },
    installDate,
    clock: new Date(nowMs).toISOString(),
    duty: { ...parseDutyForm(values, formatter), baselines: [baseline] },
  };
}
