import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { testLogins } from '../../testLogins';
import { cranePresets } from '../index';
import { setUpSimulatorTests } from '../testClient';
import {
  commissionRequest,
  dutyInput,
  inspectionContent,
  parameterSetWrite,
} from '../testRequests';
import { routes } from './routes';

// The native presets resolve `yaml` to its browser build, which Jest cannot load.
const yaml = jest.requireActual('../../../node_modules/yaml/dist/index.js');

const contract = yaml.parse(
  readFileSync(join(__dirname, '../../../api/module.openapi.yaml'), 'utf8'),
);
const ajv = addFormats(new Ajv({ strict: false })).addSchema(contract, 'contract');
const { connectToCrane } = setUpSimulatorTests();

const operations = Object.fromEntries(
  Object.entries(contract.paths).flatMap(([path, item]) =>
    Object.entries(item)
      .filter(([method]) => method !== 'parameters' && path !== '/monitor')
      .map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
  ),
);

function findSchemaErrors(definition, value) {
  const validate = ajv.getSchema(`contract${definition.content['application/json'].schema.$ref}`);
  return validate(value) ? [] : validate.errors;
}

const storeId = `${cranePresets.empty.serial}-inspections-1`;
const incompleteWrite = {
  setName: 'Hoist A',
  backupSetId: 'set-1',
  startedAt: '2027-01-13T14:00:00Z',
};

const craneOptions = {
  ...cranePresets.working,
  runCount: 200,
  faultCount: 20,
  alarmCount: 20,
  activeFault: { code: 'oV', run: { durationS: 9 } },
  activeAlarmCodes: ['BE6'],
  incompleteWrite: { ...incompleteWrite, backupSetId: 'other' },
  sets: [{ ...parameterSetWrite, id: 'set-1' }],
};

/** A request that succeeds, for each call that needs more than its path. */
const examples = {
  'POST /auth': {
    body: { accessCode: testLogins.operatorCode, expectedSerial: cranePresets.empty.serial },
  },
  'GET /params/{code}': { path: '/params/A01-03' },
  'PUT /params/{code}': { path: '/params/B01-02', body: { value: 35, expectedValue: 30 } },
  'POST /fault/reset': { body: { code: 'oV' } },
  'POST /keypad': { body: { key: 'enter', expectedDisplay: '0:' } },
  'GET /trend/{id}': { path: '/trend/1' },
  'PUT /duty': { options: { commissioned: false }, body: { revision: 0, duty: dutyInput } },
  'PUT /inspections/{id}': {
    path: '/inspections/a',
    body: { storeId, revision: 0, inspection: inspectionContent },
  },
  'DELETE /inspections/{id}': { path: `/inspections/a?storeId=${storeId}&revision=0` },
  'GET /sets/{id}': { path: '/sets/set-1' },
  'PUT /sets/{id}': { path: '/sets/set-1', body: parameterSetWrite },
  'PATCH /sets/{id}': { path: '/sets/set-1', body: { name: 'Renamed' } },
  'DELETE /sets/{id}': { path: '/sets/set-1' },
  'PATCH /settings': { body: { craneName: 'Renamed', incompleteWrite } },
  'PUT /wifi': { body: commissionRequest.wifi },
  'PUT /access-codes': { body: { operatorCode: '7001' } },
  'POST /commission': { options: { commissioned: false }, body: commissionRequest },
};

async function prepareCall(name, accessCode) {
  const [method, template] = name.split(' ');
  const { path = template, body, options } = examples[name] ?? {};
  const { crane, sendRequest } = await connectToCrane({ ...craneOptions, ...options }, accessCode);
  return { crane, body, sendCall: (requestBody = body) => sendRequest(method, path, requestBody) };
}

function expectRefusal(response, status, code) {
  expect(findSchemaErrors(contract.components.responses.Refused, response.body)).toEqual([]);
  expect([response.status, response.body.code]).toEqual([status, code]);
}

const listCalls = (predicate) =>
  Object.keys(operations).filter((name) => predicate(operations[name]));

test('the simulator serves exactly the calls of the contract', () => {
  expect(Object.keys(routes).sort()).toEqual(Object.keys(operations).sort());
});

test.each(Object.keys(operations))('%s answers as the contract states', async (name) => {
  const { requestBody, responses } = operations[name];
  const { body, sendCall } = await prepareCall(
    name,
    operations[name]['x-role'] ? testLogins.technicianCode : testLogins.operatorCode,
  );
  const response = await sendCall();
  expect(Object.keys(responses)).toContain(String(response.status));
  const definition = responses[response.status];
  expect(response.headers['content-type']).toBe(Object.keys(definition.content ?? {})[0]);
  expect(response.headers['cache-control']).toBe('no-store');
  if (requestBody) expect(findSchemaErrors(requestBody, body)).toEqual([]);
  if (definition.content?.['application/json']) {
    expect(findSchemaErrors(definition, response.body)).toEqual([]);
  }
});

test.each(['/status', '/duty', '/fault', '/usage', '/log/faults', '/trend', '/inspections'])(
  'GET %s of an uncommissioned module answers as the contract states',
  async (path) => {
    const { sendRequest } = await connectToCrane(cranePresets.uncommissioned);
    const { body } = await sendRequest('GET', path);
    expect(findSchemaErrors(operations[`GET ${path}`].responses[200], body)).toEqual([]);
  },
);

test('a keypad with a pending write answers as the contract states', async () => {
  const { crane, sendRequest } = await connectToCrane();
  for (const key of ['down', 'enter', 'enter', 'enter', 'up']) crane.pressKey(key);
  const { body } = await sendRequest('GET', '/keypad');
  expect(body.pendingWrite).not.toBeNull();
  expect(findSchemaErrors(operations['GET /keypad'].responses[200], body)).toEqual([]);
});

test('every stream message is a MonitorSample', async () => {
  const monitor = (await connectToCrane()).openMonitor();
  await monitor.flushMessages();
  const definition = contract.paths['/monitor'].get.responses[101];
  expect(
    monitor.messages.map((message) => findSchemaErrors(definition, JSON.parse(message))),
  ).toEqual(Array(13).fill([]));
});

test.each(listCalls((operation) => !operation.security))(
  '%s refuses an expired token',
  async (name) => {
    const { crane, sendCall } = await prepareCall(name);
    crane.expireTokens();
    expectRefusal(await sendCall(), 401, 'INVALID_TOKEN');
  },
);

test.each(listCalls((operation) => operation['x-role']))('%s refuses an operator', async (name) => {
  const { sendCall } = await prepareCall(name, testLogins.operatorCode);
  expectRefusal(await sendCall(), 403, 'FORBIDDEN');
});

test.each(listCalls((operation) => operation.requestBody))(
  '%s refuses a body of the wrong type',
  async (name) => {
    const { sendCall } = await prepareCall(name);
    expectRefusal(await sendCall('text'), 400, 'INVALID_REQUEST');
  },
);
