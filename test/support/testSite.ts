import { setTimeout as yieldToTimers } from 'node:timers/promises';

import {
  cranePresets,
  createCrane,
  startPhoneLink,
  type CertificateWithKey,
  type CraneOptions,
  type PhoneLink,
  type SimulatedCrane,
} from '../../dev/simulator';
import { createManualClock } from '../../dev/standIns/manualClock';
import { createWifiStandIn } from '../../dev/standIns/wifi';
import { testLogins } from '../../dev/testLogins';
import { loadStoredRecords } from '../../src/redux/store';
import type { WifiAdapter } from '../../src/services/deviceAdapters';
import type { Role } from '../../src/utils/crane/sessionState';
import { startAppProcess } from './appProcess';
import { createTestDevice } from './testDevice';

/** A Wednesday, 14:30 local time. */
const testStartAtMs = new Date(2027, 0, 13, 14, 30).getTime();

export interface PhoneOptions {
  /** Default: a stand-in that scans, as Android does. */
  createWifi?(link: PhoneLink): WifiAdapter;
  /** Default: the module's own address, where no catalogue answers. */
  catalogOrigin?: string;
  /** What the module presents. Default: the development certificate. */
  certificate?: CertificateWithKey;
}

export interface SiteOptions {
  /** Default: one crane with the `empty` preset. */
  cranes?: Partial<CraneOptions>[];
  /** Wraps each step that can change state. Screen tests pass React's `act`. */
  runStep?(step: () => Promise<void>): Promise<void>;
  /** Default: a timer of 0 ms, which React and react-query need in order to notify. */
  yieldToEventLoop?(): Promise<void>;
}

export type TestSite = ReturnType<typeof createTestSite>;
export type TestPhone = Awaited<ReturnType<TestSite['addPhone']>>;

function getAccessCode(role: Role): string {
  return role === 'operator' ? testLogins.operatorCode : testLogins.technicianCode;
}

/** Simulated cranes and the phones near them, on one manual clock and real TLS on loopback. */
export function createTestSite(options: SiteOptions = {}) {
  const { cranes: craneOptions = [{}], runStep = (step) => step() } = options;
  const { yieldToEventLoop = () => yieldToTimers(0) } = options;
  const clock = createManualClock(testStartAtMs);
  const cranes = craneOptions.map((options) =>
    createCrane({ clock, ...cranePresets.empty, ...options }),
  );
  const phones: { link: PhoneLink; app: ReturnType<typeof startAppProcess> }[] = [];

  /** Resolves when nothing more can happen until the clock moves. */
  async function waitUntilIdle(): Promise<void> {
    // A response causes a render, whose effects can send the next request.
    for (let idleRoundCount = 0; idleRoundCount < 2;) {
      await runStep(async () => {
        await Promise.all(phones.map(({ app }) => app.transport.flushSockets()));
        const wasIdle = phones.every(({ app }) => app.transport.isIdle());
        await yieldToEventLoop();
        idleRoundCount = wasIdle ? idleRoundCount + 1 : 0;
      });
      if (!phones.every(({ app }) => app.transport.isIdle())) idleRoundCount = 0;
    }
  }

  async function advanceToNextTimer(limitAtMs: number) {
    const stepMs = Math.min(clock.getNextDueAtMs(), limitAtMs) - clock.now();
    await runStep(async () => clock.advanceBy(Math.max(0, stepMs)));
    await waitUntilIdle();
  }

  /** Moves the clock timer by timer, and lets the traffic that each one causes finish. */
  async function advanceTime(durationMs: number): Promise<void> {
    const endAtMs = clock.now() + durationMs;
    await waitUntilIdle();
    while (clock.now() < endAtMs) await advanceToNextTimer(endAtMs);
  }

  /** Moves the clock until `isDone` returns true. */
  async function advanceUntil(isDone: () => boolean, timeoutMs = 120_000): Promise<void> {
    const endAtMs = clock.now() + timeoutMs;
    await waitUntilIdle();
    while (!isDone()) {
      if (clock.now() >= endAtMs) throw new Error(`Not done after ${timeoutMs} ms on the clock`);
      await advanceToNextTimer(endAtMs);
    }
  }

  /** Starts `task`, and moves the clock until it settles. */
  async function runToCompletion<Value>(task: () => Promise<Value>): Promise<Value> {
    let isSettled = false;
    let result!: Promise<Value>;
    await runStep(async () => {
      result = task();
      result.catch(() => undefined).then(() => (isSettled = true));
    });
    await advanceUntil(() => isSettled);
    return result;
  }

  async function addPhone(options: PhoneOptions = {}) {
    const link = await startPhoneLink({ clock, cranes, certificate: options.certificate });
    const device = createTestDevice();
    const wifi = options.createWifi?.(link) ?? createWifiStandIn(link, 'scan');
    const catalogOrigin = options.catalogOrigin ?? link.origin;
    const launchApp = () => startAppProcess({ clock, link, device, wifi, catalogOrigin });

    const phone = {
      link,
      device,
      /** The running app: `services`, `store` and `queryClient`. */
      app: launchApp(),

      /** Connects through the services, and waits for the first readings. */
      async connect(role: Role, crane = cranes[0] as SimulatedCrane) {
        const { session } = phone.app.services;
        const credentials = { ssid: crane.getStatus().ssid, password: testLogins.wifiPassword };
        await runToCompletion(() => session.join({ kind: 'network', credentials }));
        await runToCompletion(() => session.authenticate(getAccessCode(role)));
        await advanceTime(50);
      },

      /** Kills the app wherever it is, and starts it again on what it had stored. */
      async restartApp() {
        phone.app.kill();
        phone.app = launchApp();
        await phone.app.store.dispatch(loadStoredRecords());
      },

      async setForeground(isForeground: boolean) {
        await runStep(async () =>
          device.foregroundListeners.forEach((notify) => notify(isForeground)),
        );
        await waitUntilIdle();
      },
    };
    phones.push(phone);
    return phone;
  }

  async function close() {
    phones.forEach(({ app }) => app.kill());
    await Promise.all(phones.map(({ link }) => link.close()));
  }

  return {
    clock,
    cranes,
    crane: cranes[0] as SimulatedCrane,
    addPhone,
    waitUntilIdle,
    advanceTime,
    advanceUntil,
    runToCompletion,
    close,
  };
}
