import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';

import type { CancelTimer } from '../../../src/utils/clock';
import { invalidTokenRefusal } from '../api/handleRequest';
import { getRefusalStatus, type Schemas } from '../contract';
import type { SimulatedCrane } from '../crane';
import { signalDefinitions } from '../data/signalDefinitions';
import type { LoggedRequest } from '../requestLog';
import { readToken, type Exchange, type LinkContext } from './linkContext';

const tickIntervalMs = 250;
const closeCodePolicyViolation = 1008;

interface Stream {
  webSocket: WebSocket;
  socket: Duplex;
  crane: SimulatedCrane;
  token: string;
  request: LoggedRequest;
}

function createTick(crane: SimulatedCrane): Schemas['MonitorSample'][] {
  const values = crane.getSignals();
  const ts = crane.module.getModuleTimeMs();
  return signalDefinitions.map(({ id, unit }) => ({ signal: id, value: values[id], unit, ts }));
}

function findUpgradeRefusal({ path, role }: LoggedRequest): Schemas['Refusal'] | null {
  if (path !== '/monitor') return { code: 'NOT_FOUND', message: `No stream has path ${path}` };
  return role ? null : invalidTokenRefusal;
}

function refuseUpgrade({ request }: Exchange, socket: Duplex): void {
  const body = JSON.stringify(request.responseBody);
  request.bytesSent = Buffer.byteLength(body);
  const headerLines = [
    `HTTP/1.1 ${request.status} Refused`,
    'Connection: close',
    'Cache-Control: no-store',
    'Content-Type: application/json',
    `Content-Length: ${request.bytesSent}`,
  ];
  socket.end(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
}

export function createMonitorStreams(context: LinkContext) {
  // `ws` answers pings by itself, also while the link is silent.
  const server = new WebSocketServer({ noServer: true, clientTracking: false });
  const streams = new Set<Stream>();
  let isPaused = false;

  const isOpen = ({ webSocket, socket }: Stream) =>
    webSocket.readyState === webSocket.OPEN && !socket.destroyed;
  const canDeliver = (stream: Stream) => isOpen(stream) && context.isReachable(stream.crane);

  function sendMessages(stream: Stream, texts: string[]): void {
    if (!canDeliver(stream)) return;
    // One TLS record, so that the samples of a tick arrive together.
    stream.socket.cork();
    for (const text of texts) {
      stream.webSocket.send(text);
      stream.request.bytesSent += Buffer.byteLength(text);
    }
    stream.socket.uncork();
  }

  function closeIfExpired(stream: Stream): void {
    if (!canDeliver(stream) || stream.crane.module.access.findRole(stream.token)) return;
    stream.webSocket.close(closeCodePolicyViolation, 'INVALID_TOKEN');
  }

  function startStream(stream: Stream): void {
    let cancelTimer: CancelTimer | undefined;
    function sendTick(): void {
      closeIfExpired(stream);
      if (!isOpen(stream)) return;
      if (!isPaused) {
        sendMessages(
          stream,
          createTick(stream.crane).map((sample) => JSON.stringify(sample)),
        );
      }
      cancelTimer = context.clock.setTimeout(sendTick, tickIntervalMs);
    }
    streams.add(stream);
    stream.webSocket.on('error', () => stream.socket.destroy());
    stream.socket.on('close', () => {
      cancelTimer?.();
      streams.delete(stream);
    });
    sendTick();
  }

  function serveUpgrade(message: IncomingMessage, socket: Duplex, head: Buffer): void {
    const exchange = context.openExchange(message, undefined);
    const { crane, request } = exchange;
    // The HTTP server no longer reads this socket, so it would miss a client that disconnects.
    socket.on('error', exchange.destroyConnection).on('end', exchange.destroyConnection).resume();
    if (!crane || !context.isReachable(crane)) {
      exchange.abandonRequest();
      return;
    }
    const refusal = findUpgradeRefusal(request);
    request.status = refusal ? getRefusalStatus(refusal.code) : 101;
    request.responseBody = refusal ?? undefined;
    exchange.logRequest();
    exchange.continueAfter(context.faults.conditions.latencyMs, () => {
      request.wasResponseSent = true;
      if (refusal) return refuseUpgrade(exchange, socket);
      socket.off('end', exchange.destroyConnection);
      server.handleUpgrade(message, socket, head, (webSocket) =>
        startStream({ webSocket, socket, crane, token: readToken(message), request }),
      );
    });
  }

  return {
    serveUpgrade,
    closeExpiredStreams: () => streams.forEach(closeIfExpired),
    controls: {
      /** The open WebSockets. HTTP connections are not counted. */
      getOpenSocketCount: () => [...streams].filter(isOpen).length,
      /** Sends any text on every stream. The default is not JSON. */
      sendStreamMessage: (text = '{"signal":') =>
        streams.forEach((stream) => sendMessages(stream, [text])),
      /** Stops the samples while HTTP keeps working. */
      setStreamPaused(shouldPause: boolean): void {
        isPaused = shouldPause;
      },
      /** Resets the connection of every stream. */
      closeStreams: () => streams.forEach((stream) => stream.socket.destroy()),
    },
  };
}
