import type { IncomingHttpHeaders } from 'node:http';
import { request as sendHttpsRequest } from 'node:https';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { WebSocket } from 'ws';

import { createManualClock } from '../standIns/manualClock';
import { testLogins } from '../testLogins';
import type { Schemas } from './contract';
import { createCrane, startPhoneLink, type CraneOptions, type PhoneLink } from './index';

export const startTimeMs = Date.parse('2027-01-13T14:00:00Z');

interface TestResponse {
  status: number | undefined;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  body: unknown;
}

export async function waitUntil(condition: () => boolean): Promise<void> {
  while (!condition()) await yieldToEventLoop();
}

/** A minimal client for the simulator's own tests, independent of the app's. */
export function createTestClient(link: PhoneLink) {
  let token = '';
  const createHeaders = (requestId: string) => ({
    Authorization: `Bearer ${token}`,
    'X-Request-Id': requestId,
  });

  function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    requestId = 'request',
  ): Promise<TestResponse> {
    return new Promise((resolve, reject) => {
      const options = { method, ca: link.caCertificate, headers: createHeaders(requestId) };
      const request = sendHttpsRequest(link.origin + path, options, (response) => {
        const chunks: Buffer[] = [];
        response.on('data', (chunk: Buffer) => chunks.push(chunk)).on('error', reject);
        response.on('end', () => {
          const bytes = Buffer.concat(chunks);
          const { statusCode: status, headers } = response;
          resolve({
            status,
            headers,
            bytes,
            get body() {
              return bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
            },
          });
        });
      });
      request.on('error', reject).end(JSON.stringify(body));
    });
  }

  return {
    sendRequest,
    async authenticate(accessCode: string, expectedSerial = link.getJoinedCrane()?.serial) {
      const response = await sendRequest('POST', '/auth', { accessCode, expectedSerial });
      if (response.status === 200) token = (response.body as Schemas['AuthResult']).token;
      return response;
    },
    openMonitor() {
      const socket = new WebSocket(`${link.origin}/monitor`, {
        ca: link.caCertificate,
        headers: createHeaders('monitor'),
      });
      const messages: string[] = [];
      socket.on('message', (data) => messages.push(String(data)));
      const opened = new Promise<void>((resolve, reject) =>
        socket.on('open', resolve).on('error', reject),
      );
      return {
        messages,
        opened,
        closed: new Promise<number>((resolve) => socket.on('close', resolve)),
        /** Resolves once every message that was sent before the call has arrived. */
        async flushMessages() {
          await opened;
          await new Promise((resolve) => socket.once('pong', resolve).ping());
        },
        terminate: () => socket.terminate(),
      };
    },
  };
}

/** Call at the top of a test file. The returned functions start links that close after each test. */
export function setUpSimulatorTests() {
  const links: PhoneLink[] = [];
  afterEach(() => Promise.all(links.splice(0).map((link) => link.close())));

  const startLink: typeof startPhoneLink = async (options) => {
    const link = await startPhoneLink(options);
    links.push(link);
    return link;
  };

  async function connectToCrane(
    options: CraneOptions = {},
    accessCode = testLogins.technicianCode,
  ) {
    const clock = createManualClock(startTimeMs);
    const crane = createCrane({ clock, ...options });
    const link = await startLink({ clock, cranes: [crane] });
    link.joinNetwork(crane.getWifi());
    const client = createTestClient(link);
    await client.authenticate(accessCode);
    return { clock, crane, link, ...client };
  }

  return { startLink, connectToCrane };
}
