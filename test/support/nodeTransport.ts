import type { AxiosAdapter, AxiosStatic } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { createSecureContext } from 'node:tls';
import { WebSocket } from 'ws';

import type { PhoneLink } from '../../dev/simulator';
import type { ModuleTransport } from '../../src/services/deviceAdapters';

// Under the native presets `axios` resolves to its browser build, which has no HTTP adapter.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const axios: AxiosStatic = require('axios/dist/node/axios.cjs');

export const createNodeHttp = () => axios.create({ adapter: 'http', proxy: false });

/** The module transport over real TLS. It knows what is in flight, so that no test needs a sleep. */
export function createNodeTransport(link: Pick<PhoneLink, 'caCertificate' | 'getHeldRequestIds'>) {
  const secureContext = createSecureContext({ ca: link.caCertificate });
  const httpsAgent = new Agent({ secureContext, keepAlive: true });
  const socketAgent = new Agent({ secureContext });
  const pendingIds = new Set<string>();
  const sockets = new Set<WebSocket>();
  let isDestroyed = false;

  const sendTrackedRequest: AxiosAdapter = async (config) => {
    if (isDestroyed) throw new Error('The transport is destroyed');
    const requestId = randomUUID();
    config.headers.set('X-Request-Id', requestId);
    pendingIds.add(requestId);
    return axios
      .getAdapter('http')(config)
      .finally(() => pendingIds.delete(requestId));
  };

  const openSocket: ModuleTransport['openSocket'] = (url, token, handlers) => {
    const requestId = randomUUID();
    const headers = { Authorization: `Bearer ${token}`, 'X-Request-Id': requestId };
    const socket = new WebSocket(url, { agent: socketAgent, headers });
    let isClosedByApp = false;
    pendingIds.add(requestId);
    sockets.add(socket);
    socket.on('open', () => pendingIds.delete(requestId));
    socket.on('message', (data) => isClosedByApp || handlers.onMessage(String(data)));
    // `close` follows every error.
    socket.on('error', () => undefined);
    socket.on('close', () => {
      pendingIds.delete(requestId);
      sockets.delete(socket);
      if (!isClosedByApp && !isDestroyed) handlers.onClose();
    });
    return {
      close() {
        isClosedByApp = true;
        socket.close();
      },
    };
  };

  /** A pong arrives after every message that was sent before it. */
  function flushSocket(socket: WebSocket): Promise<void> {
    return new Promise((resolve) => {
      function finish() {
        socket.off('pong', finish).off('close', finish);
        resolve();
      }
      if (socket.readyState === WebSocket.CONNECTING) return resolve();
      socket.on('pong', finish).on('close', finish);
      if (socket.readyState === WebSocket.OPEN) socket.ping();
    });
  }

  return {
    http: axios.create({ adapter: sendTrackedRequest, httpsAgent, proxy: false, maxRedirects: 0 }),
    openSocket,
    flushSockets: () => Promise.all([...sockets].map(flushSocket)),

    /** True when every pending request waits for the clock, rather than for input or output. */
    isIdle() {
      const heldIds = link.getHeldRequestIds();
      return [...pendingIds].every((requestId) => heldIds.has(requestId));
    },

    destroy() {
      isDestroyed = true;
      sockets.forEach((socket) => socket.terminate());
      httpsAgent.destroy();
    },
  };
}
