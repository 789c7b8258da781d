import { inspect } from 'node:util';

import { cranePresets } from '../../dev/simulator';
import { testLogins } from '../../dev/testLogins';
import { savedModules } from '../../src/redux/savedModules';
import { openSetList } from '../support/parameterSetScreens';
import { renderApp } from '../support/renderApp';
import {
  fillAccessCodeFields,
  fillSetupWizard,
  fillWifiFields,
  newWifi,
} from '../support/setupInput';

const setupCodes = { operatorCode: '8417', technicianCode: '9052' };
const laterCodes = { operatorCode: '6203', technicianCode: '7741' };
const laterWifi = { ssid: 'Bay 8 hoist', password: 'battery staple' };
const wrongCode = '5093';
const consoleMethods = ['debug', 'log', 'info', 'warn', 'error'] as const;

function findSecrets(content: unknown, secrets: string[]): string[] {
  const text = inspect(content, { depth: null, maxArrayLength: null, maxStringLength: null });
  // The boundaries keep a code from matching inside a longer number or a UUID.
  return secrets.filter((secret) => new RegExp(`(?<![\\w.-])${secret}(?![\\w-])`).test(text));
}

async function commissionCrane(app) {
  await app.press(/CRANE-4107/);
  await app.type('Wi-Fi password', testLogins.wifiPassword);
  await app.press('Join');
  await app.enterCode(wrongCode);
  await app.enterCode(testLogins.technicianCode);
  await app.advanceTime(250);
  await fillSetupWizard(app, setupCodes);
  await app.press('Finish setup');
  await app.advanceTime(3000);
}

async function changeCredentials(app) {
  await app.press('Settings');
  await app.press(/Wi-Fi name/);
  await fillWifiFields(app, laterWifi);
  // A failed request must not keep its body or its headers in the error.
  app.phone.link.refuseNextRequest({ pathPrefix: '/wifi' }, 'INVALID_REQUEST');
  await app.press('Save');
  app.phone.link.loseNextResponse({ pathPrefix: '/wifi' });
  await app.press('Save');
  await app.advanceTime(10_000);
  await app.press('Done');
  await app.press(/Access codes/);
  await fillAccessCodeFields(app, laterCodes);
  await app.press('Save');
  await app.advanceTime(3000);
  await app.press('Done');
  await app.press('Back');
}

async function exportData(app) {
  await app.press('Support');
  await app.press('Copy diagnostics summary');
  await app.press('Back');
  await app.openTab('More');
  await app.press(/^Service life/);
  await app.press('Share service report');
  await app.press('Back');
  await openSetList(app);
  await app.press('New set');
  await app.type('Name', 'Hoist A');
  await app.press('Read and save');
  await app.press(/Hoist A/);
  await app.press('Export');
}

afterEach(() => jest.restoreAllMocks());

it('keeps passwords, access codes and tokens out of storage, state, logs and exports', async () => {
  const consoleSpies = consoleMethods.map((method) => jest.spyOn(console, method));
  // Every action reaches every reducer.
  const reducerSpy = jest.spyOn(savedModules, 'reducer');
  const app = await renderApp({ crane: cranePresets.uncommissioned });
  const { device, link } = app.phone;
  const { store, queryClient, services } = app.phone.app;
  const recordSpy = jest.spyOn(services.adapters.keyValueStorage, 'setItem');
  const fileSpy = jest.spyOn(services.adapters.files, 'writeText');
  const states = new Set();
  const queryStates = new Set();
  const mutationStates = new Set();
  store.subscribe(() => states.add(store.getState()));
  queryClient
    .getQueryCache()
    .subscribe(({ query }) => queryStates.add(query.queryKey).add(query.state));
  queryClient.getMutationCache().subscribe(({ mutation }) => mutationStates.add(mutation?.state));

  await commissionCrane(app);
  await changeCredentials(app);
  await exportData(app);

  const tokens = link.getRequests().flatMap(({ responseBody }) => responseBody?.token ?? []);
  const secrets = [
    ...tokens,
    ...[testLogins, setupCodes, laterCodes].flatMap(Object.values),
    ...[newWifi.password, laterWifi.password, wrongCode],
  ];
  const contents = {
    records: recordSpy.mock.calls,
    files: fileSpy.mock.calls,
    actions: reducerSpy.mock.calls.map(([, action]) => action),
    states: [...states],
    queryCache: [...queryStates],
    mutationCache: [...mutationStates],
    sharedFiles: device.sharedFiles,
    sharedPdfs: device.sharedPdfs,
    clipboard: device.clipboardText,
  };
  const logs = consoleSpies.flatMap((spy) => spy.mock.calls);
  const leaks = Object.entries({ ...contents, logs }).flatMap(([name, content]) =>
    findSecrets(content, secrets).map((secret) => `${secret} in ${name}`),
  );
  expect(leaks).toEqual([]);
  expect(Object.keys(contents).filter((name) => contents[name].length === 0)).toEqual([]);
  expect(tokens).toHaveLength(4);
  expect(findSecrets(device.secrets, secrets)).toEqual([laterWifi.password]);
});
