import { createProxyServer } from 'http-proxy-3';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import { Agent } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';

import { createControlHandler, type PhoneLink, type SimulatedCrane } from '../simulator';

interface GatewayOptions {
  port: number;
  cranes: SimulatedCrane[];
  link: PhoneLink;
  /** Null while no catalogue server runs. */
  getCatalogOrigin(): string | null;
  /** Metro's origin, or a handler that serves the exported preview. */
  preview: string | RequestListener;
}

/** Removes `prefix` from the request's URL, if it starts with it. */
function stripPrefix(request: IncomingMessage, prefix: string): boolean {
  if (!request.url?.startsWith(`${prefix}/`)) return false;
  request.url = request.url.slice(prefix.length);
  return true;
}

/**
 * Gives the preview one loopback origin for everything. A browser does not trust the development
 * CA, so the gateway verifies the simulator's certificate for it.
 */
export async function startGateway(options: GatewayOptions) {
  const { port, cranes, link, getCatalogOrigin, preview } = options;
  const handleControl = createControlHandler({ cranes, link });
  const agent = new Agent({ ca: link.caCertificate, keepAlive: true });
  const moduleTarget = { target: link.origin, agent, secure: true, changeOrigin: true };
  const proxy = createProxyServer();
  // The app must see a transport failure, as on a phone, rather than an error page.
  proxy.on('error', (_error, _request, response) => response.destroy());
  proxy.on('proxyRes', (upstream, _request, response) =>
    upstream.on('error', () => response.destroy()),
  );

  const server = createServer((request, response) => {
    if (stripPrefix(request, '/module')) return proxy.web(request, response, moduleTarget);
    if (stripPrefix(request, '/control')) return handleControl(request, response);
    if (stripPrefix(request, '/catalog')) {
      const target = getCatalogOrigin();
      return target ? proxy.web(request, response, { target }) : response.destroy();
    }
    if (typeof preview === 'string') return proxy.web(request, response, { target: preview });
    return preview(request, response);
  });

  server.on('upgrade', (request, socket, head) => {
    if (stripPrefix(request, '/module')) {
      const url = new URL(request.url ?? '', link.origin);
      request.url = url.pathname;
      request.headers.authorization = `Bearer ${url.searchParams.get('token')}`;
      proxy.ws(request, socket, head, moduleTarget);
    } else if (typeof preview === 'string') {
      proxy.ws(request, socket, head, { target: preview });
    } else {
      socket.destroy();
    }
  });

  // `closeAllConnections` does not end upgraded sockets.
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      agent.destroy();
      await once(server.close(), 'close');
    },
  };
}
