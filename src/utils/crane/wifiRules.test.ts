import { validateSsid, validateWifiPassword } from './wifiRules';

describe('validateSsid', () => {
  it.each(['A', 'x'.repeat(32), 'ü'.repeat(16)])('accepts %j', (ssid) => {
    expect(validateSsid(ssid)).toBeUndefined();
  });

  it.each(['', '   ', 'x'.repeat(33), 'ü'.repeat(17)])('refuses %j', (ssid) => {
    expect(validateSsid(ssid)).toEqual(expect.any(String));
  });
});

describe('validateWifiPassword', () => {
  it.each(['12345678', '~'.repeat(63), ' spaces count '])('accepts %j', (password) => {
    expect(validateWifiPassword(password)).toBeUndefined();
  });

  it.each(['1234567', 'x'.repeat(64), 'kranführer', ' '.repeat(8), 'tab\tinside'])(
    'refuses %j',
    (password) => {
      expect(validateWifiPassword(password)).toEqual(expect.any(String));
    },
  );
});
