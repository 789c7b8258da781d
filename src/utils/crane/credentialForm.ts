import { omitValidFields, type FormErrors } from '../formErrors';
import { validateSsid, validateWifiPassword } from './wifiRules';

export interface WifiFormValues {
  ssid: string;
  password: string;
  repeatedPassword: string;
}

export interface AccessCodeFormValues {
  operatorCode: string;
  repeatedOperatorCode: string;
  technicianCode: string;
  repeatedTechnicianCode: string;
}

export const emptyAccessCodeFormValues: AccessCodeFormValues = {
  operatorCode: '',
  repeatedOperatorCode: '',
  technicianCode: '',
  repeatedTechnicianCode: '',
};

export const equalCodesText = 'The operator code and the technician code must differ';

export function createWifiFormValues(ssid: string): WifiFormValues {
  return { ssid, password: '', repeatedPassword: '' };
}

/** Keyboards append a space, which nobody would see in the network's name. A password is verbatim. */
export function parseWifiForm({ ssid, password }: WifiFormValues) {
  return { ssid: ssid.trim(), password };
}

export function validateWifiForm(values: WifiFormValues): FormErrors<WifiFormValues> {
  const { ssid, password } = parseWifiForm(values);
  return omitValidFields<WifiFormValues>({
    ssid: validateSsid(ssid),
    password: validateWifiPassword(password),
    repeatedPassword: values.repeatedPassword === password ? undefined : 'The passwords differ',
  });
}

/** Unless `areBothRequired`, one of the codes may be empty, which keeps its current value. */
export function validateAccessCodeForm(
  values: AccessCodeFormValues,
  { areBothRequired }: { areBothRequired: boolean },
): FormErrors<AccessCodeFormValues> {
  const { operatorCode, technicianCode } = values;

  function validateCode(code: string, otherCode: string) {
    const isKept = !areBothRequired && code === '' && otherCode !== '';
    return isKept || /^[0-9]{4}$/.test(code) ? undefined : 'Use exactly 4 digits';
  }
  const validateRepetition = (code: string, repeatedCode: string) =>
    code === repeatedCode ? undefined : 'The two entries differ';

  return omitValidFields<AccessCodeFormValues>({
    operatorCode: validateCode(operatorCode, technicianCode),
    repeatedOperatorCode: validateRepetition(operatorCode, values.repeatedOperatorCode),
    technicianCode:
      validateCode(technicianCode, operatorCode) ??
      (technicianCode === operatorCode ? equalCodesText : undefined),
    repeatedTechnicianCode: validateRepetition(technicianCode, values.repeatedTechnicianCode),
  });
}

/** Omits an empty code. */
export function parseAccessCodeForm({ operatorCode, technicianCode }: AccessCodeFormValues) {
  return { ...(operatorCode && { operatorCode }), ...(technicianCode && { technicianCode }) };
}
