import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { createControlHandler } from '../index';
import { setUpSimulatorTests } from '../testClient';

const { connectToCrane } = setUpSimulatorTests();
let server;

afterEach(() => new Promise((resolve) => server.close(resolve)));

async function startControlServer() {
  const { crane, link } = await connectToCrane();
  server = createServer(createControlHandler({ cranes: [crane], link }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  async function sendControlRequest(method, path, body) {
    const options = { host: '127.0.0.1', port: server.address().port, method, path, agent: false };
    const response = await new Promise((resolve) =>
      request(options, resolve).end(JSON.stringify(body)),
    );
    return { status: response.statusCode, text: await text(response) };
  }
  return { crane, link, sendControlRequest };
}

test('wifi/networks lists what a scan finds', async () => {
  const { sendControlRequest } = await startControlServer();
  const response = await sendControlRequest('GET', '/wifi/networks');
  expect(JSON.parse(response.text)).toEqual([{ ssid: 'CRANE-0931', signalDbm: -48 }]);
});

test('wifi/leave ends the join', async () => {
  const { link, sendControlRequest } = await startControlServer();
  await sendControlRequest('POST', '/wifi/leave');
  expect(link.getJoinedCrane()).toBeNull();
});

test('wifi/join joins the crane', async () => {
  const { crane, link, sendControlRequest } = await startControlServer();
  link.leaveNetwork();
  const response = await sendControlRequest('POST', '/wifi/join', crane.getWifi());
  expect(JSON.parse(response.text)).toEqual({ joined: true });
  expect(link.getJoinedCrane()).toBe(crane);
});

test('wifi/join-prefix reports a wrong password', async () => {
  const { sendControlRequest } = await startControlServer();
  const response = await sendControlRequest('POST', '/wifi/join-prefix', {
    ssidPrefix: 'CRANE-',
    password: 'wrong password',
  });
  expect(JSON.parse(response.text)).toEqual({ joined: false });
});

test('a crane action shows in the state', async () => {
  const { crane, sendControlRequest } = await startControlServer();
  await sendControlRequest('POST', `/cranes/${crane.serial}/raise-fault`, { code: 'oC' });
  const state = JSON.parse((await sendControlRequest('GET', '/state')).text);
  expect(state.cranes[0].faultCode).toBe('oC');
});

test('invalid input is refused with the name of the field', async () => {
  const { crane, sendControlRequest } = await startControlServer();
  const response = await sendControlRequest('POST', `/cranes/${crane.serial}/start-run`, {
    direction: 'up',
    loadPct: 'heavy',
  });
  expect(response).toEqual({ status: 400, text: expect.stringContaining('loadPct') });
});

test('every button of the page names an existing action', async () => {
  const { crane, sendControlRequest } = await startControlServer();
  const [linkHtml, craneHtml] = (await sendControlRequest('GET', '/')).text.split('<template');
  const listPaths = (html, prefix) =>
    [...html.matchAll(/data-action="(.+?)"/g)].map((match) => prefix + match[1]);
  const paths = [
    ...listPaths(linkHtml, '/link/'),
    ...listPaths(craneHtml, `/cranes/${crane.serial}/`),
  ];
  expect(paths.length).toBeGreaterThan(20);
  for (const path of paths) {
    expect({ path, ...(await sendControlRequest('POST', path)) }).not.toMatchObject({
      status: 404,
    });
  }
});
