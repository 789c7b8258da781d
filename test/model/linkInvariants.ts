import type { PhoneLink } from '../../dev/simulator';
import { createWifiStandIn } from '../../dev/standIns/wifi';
import type { ModuleTransport, WifiAdapter } from '../../src/services/deviceAdapters';
import { waitForDelay } from '../../src/utils/clock';
import type { ModelPhone, ModelState, UserState } from './modelState';

const maxReadingAgeMs = 1000;
const joinDurationMs = 600;

interface DeliveredSample {
  value: number;
  sampledAtMs: number;
  serial: string | undefined;
}

/** A join that takes time, so that other actions can overlap it. */
export function createObservedWifi(model: ModelState, link: PhoneLink, user: UserState) {
  const wifi = createWifiStandIn(link, 'scan');
  let launchCount = 0;

  const adapter: WifiAdapter = {
    ...wifi,
    async joinNetwork(...parameters) {
      const launchCountAtStart = launchCount;
      user.activeJoinCount += 1;
      if (user.activeJoinCount > 1) model.reportViolation(6, 'A second join started');
      await waitForDelay(model.site.clock, joinDurationMs);
      if (launchCount !== launchCountAtStart) return 'failed';
      user.activeJoinCount -= 1;
      return wifi.joinNetwork(...parameters);
    },
  };

  /** The operating system cancels the joins of a process that ends. */
  function cancelJoins() {
    launchCount += 1;
    user.activeJoinCount = 0;
  }

  return { adapter, cancelJoins };
}

/** Observes one launch of the app. The returned function checks invariants 4 and 6. */
export function observeLink(model: ModelState, phone: ModelPhone): () => void {
  const { site, countEvent, reportViolation } = model;
  const { clock } = site;
  const { link, user } = phone;
  const { transport, services, store } = phone.app;
  const openSockets = new Set<object>();
  const samplesBySignal = new Map<string, DeliveredSample[]>();
  const { openSocket } = transport;

  function recordSample(text: string, serial: string | undefined) {
    const { signal, value, ts } = JSON.parse(text);
    const recentSamples = (samplesBySignal.get(signal) ?? []).slice(-4);
    samplesBySignal.set(signal, [...recentSamples, { value, sampledAtMs: ts, serial }]);
  }

  const openObservedSocket: ModuleTransport['openSocket'] = (url, token, handlers) => {
    const serial = link.getJoinedCrane()?.serial;
    let firstMessageAtMs = Infinity;
    let lastDeliveryAtMs = -Infinity;

    function deliverMessage(text: string) {
      if (!openSockets.has(socket)) return;
      recordSample(text, serial);
      handlers.onMessage(text);
    }

    const socket = openSocket(url, token, {
      onMessage(text) {
        const nowMs = clock.now();
        firstMessageAtMs = Math.min(firstMessageAtMs, nowMs);
        // The first tick is the app's only reference for the delay of later ones.
        const delayMs = nowMs === firstMessageAtMs ? 0 : user.streamDelayMs;
        if (delayMs === 0 && nowMs > lastDeliveryAtMs) return deliverMessage(text);
        lastDeliveryAtMs = Math.max(lastDeliveryAtMs, nowMs + delayMs);
        clock.setTimeout(() => deliverMessage(text), lastDeliveryAtMs - nowMs);
      },
      onClose() {
        openSockets.delete(socket);
        handlers.onClose();
      },
    });
    openSockets.add(socket);
    if (openSockets.size > 1) reportViolation(6, 'A second socket opened');
    return {
      close() {
        openSockets.delete(socket);
        socket.close();
      },
    };
  };
  transport.openSocket = openObservedSocket;

  function checkReadings() {
    const { state, moduleSerial } = store.getState().session;
    const { values } = services.liveSignals.getSnapshot();
    const isCurrent = ({ sampledAtMs, serial }: DeliveredSample) =>
      clock.now() - sampledAtMs < maxReadingAgeMs && serial === moduleSerial;
    const listCurrent = (signal: string) => (samplesBySignal.get(signal) ?? []).filter(isCurrent);

    for (const [signal, value] of Object.entries(values)) {
      if (state === 'connected' && listCurrent(signal).some((sample) => sample.value === value)) {
        continue;
      }
      reportViolation(4, `${signal} = ${value} is shown in the state ${state}`);
      return;
    }
    const hasStatus = services.liveSignals.getDriveStatus() !== null;
    if (hasStatus && listCurrent('status').length === 0) {
      reportViolation(4, `The drive status is current in the state ${state}`);
    }
    if (state === 'connected' && !hasStatus) countEvent('stale while connected');
  }

  function checkResources() {
    const socketCount = Math.max(openSockets.size, link.getOpenSocketCount());
    if (socketCount > 1) reportViolation(6, `${socketCount} sockets are open`);
    if (!user.isDisconnected) return;
    if (socketCount > 0) reportViolation(6, 'A socket remains');
    if (user.activeJoinCount > 0 || link.getJoinedCrane()) reportViolation(6, 'A join remains');
  }

  return () => {
    checkReadings();
    checkResources();
  };
}
