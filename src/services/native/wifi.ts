import type { PlatformOSType } from 'react-native';

import type { Clock } from '../../utils/clock';
import { validateSsid, validateWifiPassword } from '../../utils/crane/wifiRules';
import { createMutex } from '../../utils/mutex';
import type { JoinOutcome, WifiAdapter } from '../deviceAdapters';
import { createAndroidWifi, type AndroidWifiLibrary } from './androidWifi';
import { createIosWifi, type IosWifiLibrary } from './iosWifi';

/** As the library declares it. At run time each platform has only its own methods. */
export type WifiLibrary = AndroidWifiLibrary & IosWifiLibrary;

const unavailableWifi: WifiAdapter = {
  discovery: 'none',
  scanNetworks: () => Promise.reject(new Error('The WifiManager native module is missing')),
  joinNetwork: async () => 'unavailable',
  joinNetworkByPrefix: async () => 'unavailable',
  bindToCurrentNetwork: () => Promise.resolve(),
  releaseNetwork: () => Promise.resolve(),
};

/** Android throws outside the promise for other credentials, which ends the app. */
function areCredentialsValid(ssid: string, password: string): boolean {
  return !validateSsid(ssid) && !validateWifiPassword(password);
}

/**
 * Runs joins, bindings and releases one at a time. An Android join that is interrupted keeps its
 * native timer, which later disconnects whichever network the app has joined since.
 */
function serializeOperations(wifi: WifiAdapter): WifiAdapter {
  const runExclusive = createMutex();
  let pendingJoinCount = 0;

  async function enqueueJoin(ssid: string, password: string, join: () => Promise<JoinOutcome>) {
    if (!areCredentialsValid(ssid, password)) return 'failed';
    pendingJoinCount += 1;
    return runExclusive(join).finally(() => (pendingJoinCount -= 1));
  }

  return {
    ...wifi,
    joinNetwork: (credentials, timeoutMs) =>
      enqueueJoin(credentials.ssid, credentials.password, () =>
        wifi.joinNetwork(credentials, timeoutMs),
      ),
    joinNetworkByPrefix: (ssidPrefix, password) =>
      enqueueJoin(ssidPrefix, password, () => wifi.joinNetworkByPrefix(ssidPrefix, password)),
    bindToCurrentNetwork: () => runExclusive(wifi.bindToCurrentNetwork),
    async releaseNetwork() {
      const release = runExclusive(wifi.releaseNetwork);
      // A join can take a minute, for which a disconnect must not wait.
      if (pendingJoinCount === 0) await release;
    },
  };
}

export function createWifiAdapter(
  library: WifiLibrary | null | undefined,
  platform: PlatformOSType,
  clock: Clock,
): WifiAdapter {
  if (!library) return unavailableWifi;
  const createPlatformWifi = platform === 'android' ? createAndroidWifi : createIosWifi;
  return serializeOperations(createPlatformWifi(library, clock));
}
