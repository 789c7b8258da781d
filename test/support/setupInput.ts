import type { renderApp } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

export const newWifi = { ssid: 'Bay 7 hoist', password: 'correct horse' };
export const newAccessCodes = { operatorCode: '0417', technicianCode: '9052' };

export async function fillWifiFields({ type }: App, { ssid, password } = newWifi) {
  await type('Wi-Fi name', ssid);
  await type('New password', password);
  await type('Repeat password', password);
}

export async function fillAccessCodeFields({ type }: App, codes = newAccessCodes) {
  await type('Operator code', codes.operatorCode);
  await type('Repeat operator code', codes.operatorCode);
  await type('Technician code', codes.technicianCode);
  await type('Repeat technician code', codes.technicianCode);
}

export async function pickInstallDate({ press, type }: App, date: string) {
  await press(/^Installation date: /);
  await type('YYYY-MM-DD', date);
  await press('Set date');
}

export async function fillAccessStep(app: App, codes = newAccessCodes) {
  await app.type('Crane name', 'Bay 7 main hoist');
  await fillWifiFields(app);
  await fillAccessCodeFields(app, codes);
}

/** From the wizard's first step to its confirmation. */
export async function fillSetupWizard(app: App, codes = newAccessCodes) {
  const { press, type } = app;
  await fillAccessStep(app, codes);
  await press('Next');
  await pickInstallDate(app, '2027-01-08');
  await press('Next');
  await press(/^Hoist class: /);
  await press(/^M4/, 'radio');
  await type('Rated load', '5000');
  await press(/^Use so far: /);
  await press(/^Logbook figure/, 'radio');
  await type('Full-load hours used', '120');
  await press('Next');
}
