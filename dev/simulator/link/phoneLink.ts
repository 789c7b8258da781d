import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

import type { Clock } from '../../../src/utils/clock';
import type { SimulatedCrane } from '../crane';
import { readJsonBody } from '../readJsonBody';
import {
  loadDevelopmentAuthority,
  loadDevelopmentCertificate,
  type CertificateWithKey,
} from './certificates';
import { createLinkContext } from './linkContext';
import { createMonitorStreams } from './monitorStreams';
import { serveRequest } from './serveRequest';

export interface PhoneLinkOptions {
  clock: Clock;
  cranes: readonly SimulatedCrane[];
  /** A free port by default. */
  port?: number;
  /** The development certificate by default. */
  certificate?: CertificateWithKey;
}

export type PhoneLink = Awaited<ReturnType<typeof startPhoneLink>>;

const host = '127.0.0.1';

const waitForClose = (socket: Duplex) => new Promise((resolve) => socket.once('close', resolve));

/** The module address as one phone sees it. It starts without a joined network. */
export async function startPhoneLink({
  clock,
  cranes,
  port = 0,
  certificate = loadDevelopmentCertificate(),
}: PhoneLinkOptions) {
  const context = createLinkContext(clock, cranes);
  const { faults, requestLog } = context;
  const { handleNetworkRestart, ...wifi } = context.wifi;
  const streams = createMonitorStreams(context);
  const subscriptions = new Map<SimulatedCrane, () => void>();
  const sockets = new Set<Duplex>();

  function observeCrane(crane: SimulatedCrane): void {
    if (subscriptions.has(crane)) return;
    const unsubscribe = crane.module.radio.subscribeToEvents((event) => {
      if (event === 'networkRestarted') handleNetworkRestart(crane);
      else streams.closeExpiredStreams();
    });
    subscriptions.set(crane, unsubscribe);
  }

  function trackSocket(socket: Duplex): void {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  }

  const server = createServer({ cert: certificate.certificate, key: certificate.privateKey });
  // Node's own timeouts run on the system time, and would end connections that a test holds.
  server.keepAliveTimeout = server.requestTimeout = server.headersTimeout = 0;
  server.on('connection', trackSocket).on('secureConnection', trackSocket);
  server.on('upgrade', streams.serveUpgrade);
  server.on('request', (message, response) =>
    readJsonBody(message, (body) => serveRequest(context, message, body, response)),
  );
  await new Promise<void>((resolve, reject) =>
    server.once('error', reject).listen(port, host, resolve),
  );
  cranes.forEach(observeCrane);

  return {
    origin: `https://${host}:${(server.address() as AddressInfo).port}`,
    /** The development CA as PEM, also when `certificate` comes from another. */
    caCertificate: loadDevelopmentAuthority().certificate,
    ...wifi,
    /**
     * `crane` answers behind the SSID of the last join, now and after a rejoin.
     * A stream from the earlier crane falls silent without closing.
     */
    roamTo(crane: SimulatedCrane): void {
      wifi.roamTo(crane);
      observeCrane(crane);
    },
    ...faults.controls,
    ...streams.controls,
    clearFaults(): void {
      faults.controls.clearFaults();
      streams.controls.setStreamPaused(false);
    },
    /** The requests that get no answer, or whose answer waits for the clock. */
    getHeldRequestIds: context.getHeldRequestIds,
    /** Every request of this phone, also those that reached no crane. */
    getRequests: requestLog.getRequests,
    clearRequests: requestLog.clearRequests,
    /** Ends the server and its connections, and the timers of cranes that no other link serves. */
    async close(): Promise<void> {
      for (const [crane, unsubscribe] of subscriptions) {
        unsubscribe();
        if (!crane.module.radio.hasSubscribers()) crane.module.cancelTimers();
      }
      const closings = [...sockets].map(waitForClose);
      // A TLS socket goes before the TCP socket that it wraps.
      for (const socket of [...sockets].reverse()) socket.destroy();
      await Promise.all([...closings, new Promise((resolve) => server.close(resolve))]);
    },
  };
}
