import { parseWifiForm, validateAccessCodeForm, validateWifiForm } from './credentialForm';

const createCodeValues = (operatorCode, technicianCode) => ({
  operatorCode,
  repeatedOperatorCode: operatorCode,
  technicianCode,
  repeatedTechnicianCode: technicianCode,
});

describe('the Wi-Fi form', () => {
  const values = { ssid: ' Bay 7 ', password: ' password ', repeatedPassword: ' password ' };

  it('trims the SSID, but not the password', () => {
    expect(parseWifiForm(values)).toEqual({ ssid: 'Bay 7', password: ' password ' });
  });

  it('refuses a repetition that differs', () => {
    const errors = validateWifiForm({ ...values, repeatedPassword: 'password' });
    expect(Object.keys(errors)).toEqual(['repeatedPassword']);
  });
});

describe('the access code form', () => {
  it.each([
    ['0001', '0002', true, []],
    ['123', '12345', true, ['operatorCode', 'technicianCode']],
    ['12a4', '١٢٣٤', true, ['operatorCode', 'technicianCode']],
    ['4711', '4711', true, ['technicianCode']],
    ['', '4711', true, ['operatorCode']],
    ['', '4711', false, []],
    ['4711', '', false, []],
    ['', '', false, ['operatorCode', 'technicianCode']],
  ])(
    'given "%s" and "%s" with areBothRequired %s, refuses %j',
    (operatorCode, technicianCode, areBothRequired, expectedFields) => {
      const values = createCodeValues(operatorCode, technicianCode);
      expect(Object.keys(validateAccessCodeForm(values, { areBothRequired }))).toEqual(
        expectedFields,
      );
    },
  );

  it.each(['repeatedOperatorCode', 'repeatedTechnicianCode'])(
    'refuses a %s that differs',
    (field) => {
      const values = { ...createCodeValues('0001', '0002'), [field]: '0003' };
      expect(Object.keys(validateAccessCodeForm(values, { areBothRequired: true }))).toEqual([
        field,
      ]);
    },
  );
});
