import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { URLSearchParams } from 'node:url';

import type { CancelTimer, Clock } from '../../../src/utils/clock';
import type { SimulatedCrane } from '../crane';
import { createRequestLog, type LoggedRequest } from '../requestLog';
import { createLinkFaults } from './linkFaults';
import { createPhoneWifi } from './phoneWifi';

export function readToken(message: IncomingMessage): string {
  return /^Bearer (.+)$/.exec(message.headers.authorization ?? '')?.[1] ?? '';
}

export type LinkContext = ReturnType<typeof createLinkContext>;
export type Exchange = ReturnType<LinkContext['openExchange']>;

/** The state that the HTTP and the WebSocket side of a link share. */
export function createLinkContext(clock: Clock, cranes: readonly SimulatedCrane[]) {
  /** The connections of unanswered requests and of streams. Idle connections are not in it. */
  const activeSockets = new Set<Duplex>();
  const heldRequests = new Map<LoggedRequest, Duplex>();
  const faults = createLinkFaults();
  const requestLog = createRequestLog();
  // Closing an idle connection would race with its reuse by the client.
  const wifi = createPhoneWifi(cranes, () => activeSockets.forEach((socket) => socket.destroy()));

  function isReachable(crane: SimulatedCrane): boolean {
    return (
      wifi.getJoinedCrane() === crane && crane.hasPower() && !faults.conditions.isTrafficDropped
    );
  }

  function describeRequest(message: IncomingMessage, body: unknown): LoggedRequest {
    const [path = '', queryText] = (message.url ?? '').split('?');
    const crane = wifi.getJoinedCrane();
    return {
      requestId: message.headers['x-request-id']?.toString() ?? null,
      serial: crane?.serial ?? null,
      method: message.method ?? '',
      path,
      query: Object.fromEntries(new URLSearchParams(queryText)),
      body,
      role: crane?.module.access.findRole(readToken(message)) ?? null,
      timeMs: clock.now(),
      status: null,
      responseBody: undefined,
      wasResponseSent: false,
      bytesSent: 0,
    };
  }

  /** Tracks one request from its arrival until `finishExchange` or the end of its connection. */
  function openExchange(message: IncomingMessage, body: unknown) {
    const { socket } = message;
    const request = describeRequest(message, body);
    const crane = wifi.getJoinedCrane();
    let cancelTimer: CancelTimer | undefined;

    function finishExchange(): void {
      cancelTimer?.();
      activeSockets.delete(socket);
      heldRequests.delete(request);
      socket.off('close', finishExchange);
    }

    const holdRequest = (): void => void heldRequests.set(request, socket);

    /** Runs `step` after `delayMs`. If the crane is out of reach by then, the request stays held. */
    function continueAfter(delayMs: number, step: () => void): void {
      const runStep = () => {
        if (socket.destroyed || !crane || !isReachable(crane)) return;
        heldRequests.delete(request);
        step();
      };
      holdRequest();
      if (delayMs > 0) cancelTimer = clock.setTimeout(runStep, delayMs);
      else runStep();
    }

    function logRequest(): void {
      requestLog.addRequest(request);
      crane?.module.requestLog.addRequest(request);
    }

    activeSockets.add(socket);
    socket.on('close', finishExchange);
    return {
      request,
      crane,
      holdRequest,
      continueAfter,
      finishExchange,
      destroyConnection: (): void => void socket.destroy(),
      logRequest,
      /** For a request that reaches no module: silence on a joined network, otherwise a reset. */
      abandonRequest(): void {
        logRequest();
        if (crane) holdRequest();
        else socket.destroy();
      },
    };
  }

  function getHeldRequestIds(): Set<string> {
    const held = [...heldRequests].filter(([, socket]) => !socket.destroyed);
    return new Set(held.flatMap(([request]) => request.requestId ?? []));
  }

  return { clock, wifi, faults, requestLog, isReachable, openExchange, getHeldRequestIds };
}
