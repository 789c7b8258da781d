/** What a module's SSID starts with until it is renamed. */
export const factorySsidPrefix = 'CRANE-';

const maxSsidBytes = 32;

/** The user's text for an invalid SSID, or undefined. */
export function validateSsid(ssid: string): string | undefined {
  if (ssid.trim() === '') return 'Enter the network name';
  if (new TextEncoder().encode(ssid).length <= maxSsidBytes) return undefined;
  return 'Use 1 to 32 characters. Accented letters and symbols count as two or more.';
}

/** The user's text for an invalid WPA2 passphrase, or undefined. */
export function validateWifiPassword(password: string): string | undefined {
  if (password.length < 8 || password.length > 63) return 'Use 8 to 63 characters';
  // Anything but printable ASCII crashes the join on Android.
  if (!/^[ -~]+$/.test(password)) return 'Use only unaccented letters, digits and common symbols';
  return password.trim() === '' ? 'The password cannot be only spaces' : undefined;
}

export type SignalStrength = 'strong' | 'fair' | 'weak';

export function classifySignal(signalDbm: number): SignalStrength {
  if (signalDbm >= -60) return 'strong';
  return signalDbm >= -75 ? 'fair' : 'weak';
}
