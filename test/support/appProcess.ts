import { createHash } from 'node:crypto';

import type { PhoneLink } from '../../dev/simulator';
import { createFilesStandIn } from '../../dev/standIns/files';
import { createStorageStandIn, type BackingStore } from '../../dev/standIns/storage';
import { sampleSupportContact } from '../../dev/standIns/supportContact';
import { createRuntime } from '../../src/createRuntime';
import type { DeviceAdapters, WifiAdapter } from '../../src/services/deviceAdapters';
import { waitForDelay, type Clock } from '../../src/utils/clock';
import { createNodeHttp, createNodeTransport } from './nodeTransport';
import { assertDiskHasSpace, createSystemStandIns, type TestDevice } from './testDevice';

interface AppProcessOptions {
  clock: Clock;
  link: PhoneLink;
  device: TestDevice;
  wifi: WifiAdapter;
  catalogOrigin: string;
}

/** One launch of the app's real services and store. After `kill` it affects nothing any more. */
export function startAppProcess({ clock, link, device, wifi, catalogOrigin }: AppProcessOptions) {
  const transport = createNodeTransport(link);
  const catalogHttp = createNodeHttp();
  let isKilled = false;
  const processClock: Clock = {
    now: clock.now,
    setTimeout: (callback, delayMs) => clock.setTimeout(() => isKilled || callback(), delayMs),
  };

  async function runIfAlive<Result>(action: () => Result | Promise<Result>): Promise<Result> {
    return isKilled ? new Promise<never>(() => undefined) : action();
  }

  async function writeToDisk(write: () => void): Promise<void> {
    await runIfAlive(write);
    if (device.diskLatencyMs > 0) await waitForDelay(processClock, device.diskLatencyMs);
  }

  function createStore<Value>(entries: Map<string, Value>): BackingStore<Value> {
    return {
      get: (key) => runIfAlive(() => entries.get(key)),
      keys: () => runIfAlive(() => [...entries.keys()]),
      delete: (key) => writeToDisk(() => void entries.delete(key)),
      set: (key, value) =>
        writeToDisk(() => {
          assertDiskHasSpace(device);
          entries.set(key, value);
        }),
    };
  }

  const files = createFilesStandIn(createStore(device.files), catalogHttp);
  const adapters: DeviceAdapters = {
    ...createSystemStandIns(device),
    config: {
      appVersion: '1.0.0',
      moduleOrigin: link.origin,
      catalogOrigin,
      support: sampleSupportContact,
    },
    clock: processClock,
    wifi: {
      ...wifi,
      joinNetwork: (...parameters) => runIfAlive(() => wifi.joinNetwork(...parameters)),
      releaseNetwork: () => runIfAlive(() => wifi.releaseNetwork()),
    },
    moduleTransport: transport,
    catalogHttp,
    keyValueStorage: createStorageStandIn(createStore(device.records)),
    secureStorage: createStorageStandIn(createStore(device.secrets)),
    files: {
      ...files,
      // Web Crypto hashes on another thread, for which `waitUntilIdle` would not wait.
      calculateSha256: async (path) =>
        createHash('sha256')
          .update(await files.readBytes(path))
          .digest('hex'),
    },
  };

  const runtime = createRuntime(adapters);
  // react-query's garbage collection uses real timers, which would keep the test process alive.
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  return {
    ...runtime,
    transport,
    kill() {
      isKilled = true;
      device.foregroundListeners.clear();
      // A mutation that never settles would reschedule its garbage collection timer forever.
      runtime.queryClient.getMutationCache().clear();
      transport.destroy();
      link.leaveNetwork();
    },
  };
}
