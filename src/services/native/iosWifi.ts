import type WifiManager from 'react-native-wifi-reborn';

import { waitForDelay, type Clock } from '../../utils/clock';
import { factorySsidPrefix } from '../../utils/crane/wifiRules';
import type { JoinOutcome, WifiAdapter } from '../deviceAdapters';
import { getErrorCode, ignoreFailure, resolveWithin } from './nativeCalls';

export type IosWifiLibrary = Pick<
  typeof WifiManager,
  'connectToProtectedSSIDPrefix' | 'connectToProtectedWifiSSID' | 'disconnectFromSSID'
>;

const prefixJoinTimeoutMs = 60_000;
// iOS gives no signal when it has left a network whose configuration was removed.
const disassociationDelayMs = 1000;

/** `unableToConnect` covers a wrong password, "already associated" and a slow join alike. */
function classifyJoinError(error: unknown): JoinOutcome {
  return getErrorCode(error) === 'unableToConnect' ? 'uncertain' : 'failed';
}

export function createIosWifi(library: IosWifiLibrary, clock: Clock): WifiAdapter {
  // The hotspot configurations that the app has applied, by SSID or SSID prefix.
  const passwordByConfiguration = new Map<string, string>();
  let removedAtMs = -Infinity;

  async function removeConfiguration(name: string): Promise<void> {
    passwordByConfiguration.delete(name);
    await ignoreFailure(library.disconnectFromSSID(name));
    removedAtMs = clock.now();
  }

  async function removeConfigurations(otherNames: string[] = []): Promise<void> {
    const names = new Set([...passwordByConfiguration.keys(), ...otherNames]);
    await Promise.all([...names].map(removeConfiguration));
  }

  async function applyConfiguration(
    name: string,
    password: string,
    timeoutMs: number,
    startJoin: () => Promise<void>,
  ): Promise<JoinOutcome> {
    // While the phone is on that SSID, the library resolves without trying the password, and a
    // configuration outlives the app's process. A rejoin with the same pair keeps its configuration,
    // because iOS asks the user again after a removal.
    if (passwordByConfiguration.get(name) !== password) {
      await removeConfigurations([name, factorySsidPrefix]);
    }
    const wasJustRemoved = Math.abs(clock.now() - removedAtMs) < disassociationDelayMs;
    if (wasJustRemoved) await waitForDelay(clock, disassociationDelayMs);

    passwordByConfiguration.set(name, password);
    const join = startJoin().then((): JoinOutcome => 'joined', classifyJoinError);
    // The library ignores its `timeout` option on iOS.
    const outcome = await resolveWithin(clock, timeoutMs, join, 'uncertain');
    if (outcome === 'failed') await removeConfiguration(name);
    return outcome;
  }

  return {
    discovery: 'prefixJoin',
    scanNetworks: () => Promise.reject(new Error('iOS has no Wi-Fi scan API')),
    joinNetwork: ({ ssid, password }, timeoutMs) =>
      applyConfiguration(ssid, password, timeoutMs, () =>
        library.connectToProtectedWifiSSID({ ssid, password }),
      ),
    joinNetworkByPrefix: (ssidPrefix, password) =>
      applyConfiguration(ssidPrefix, password, prefixJoinTimeoutMs, () =>
        library.connectToProtectedSSIDPrefix(ssidPrefix, password, false),
      ),
    // iOS routes the module's subnet over Wi-Fi by itself.
    bindToCurrentNetwork: () => Promise.resolve(),
    releaseNetwork: () => removeConfigurations(),
  };
}
