import type WifiManager from 'react-native-wifi-reborn';
import type { WifiEntry } from 'react-native-wifi-reborn';

import type { Clock } from '../../utils/clock';
import type { JoinOutcome, WifiAdapter, WifiNetwork } from '../deviceAdapters';
import { getErrorCode, ignoreFailure, resolveWithin } from './nativeCalls';

export type AndroidWifiLibrary = Pick<
  typeof WifiManager,
  | 'connectToProtectedWifiSSID'
  | 'disconnect'
  | 'forceWifiUsageWithOptions'
  | 'isRemoveWifiNetwork'
  | 'loadWifiList'
> & {
  /** Resolves with a message when Android throttles the scan. */
  reScanAndLoadWifiList(): Promise<WifiEntry[] | string>;
};

const scanTimeoutMs = 10_000;
const bindTimeoutMs = 3000;
const hiddenNetworkSsid = '(hidden SSID)';

function classifyJoinError(error: unknown): JoinOutcome {
  switch (getErrorCode(error)) {
    case 'locationPermissionMissing':
    case 'locationServicesOff':
    case 'couldNotEnableWifi':
      return 'unavailable';
    // The library's own SSID check raises these, and it can fail on a joined network.
    case 'android10ImmediatelyDroppedConnection':
    case 'unableToConnect':
      return 'uncertain';
    default:
      return 'failed';
  }
}

/** A scan has one entry per access point; the strongest stands for its SSID. */
function mergeScanEntries(entries: WifiEntry[]): WifiNetwork[] {
  const signalDbmBySsid = new Map<string, number>();
  for (const { SSID, level } of entries) {
    signalDbmBySsid.set(SSID, Math.max(level, signalDbmBySsid.get(SSID) ?? -Infinity));
  }
  signalDbmBySsid.delete(hiddenNetworkSsid);
  return [...signalDbmBySsid].map(([ssid, signalDbm]) => ({ ssid, signalDbm }));
}

export function createAndroidWifi(library: AndroidWifiLibrary, clock: Clock): WifiAdapter {
  let requestedSsid: string | null = null;
  let isBindingRequired = false;

  function unbindProcess(): Promise<void> {
    return ignoreFailure(library.forceWifiUsageWithOptions(false, { noInternet: true }));
  }

  async function bindToCurrentNetwork(): Promise<void> {
    isBindingRequired = true;
    // Without Wi-Fi the request stays pending and binds to whichever network appears later.
    const binding = library
      .forceWifiUsageWithOptions(true, { noInternet: true })
      .then(() => (isBindingRequired ? undefined : unbindProcess()));
    await ignoreFailure(resolveWithin(clock, bindTimeoutMs, binding, undefined));
  }

  async function releaseNetwork(): Promise<void> {
    isBindingRequired = false;
    await unbindProcess();
    // Before Android 10, disconnect() also leaves a network that the app did not join.
    if (requestedSsid === null) return;
    await ignoreFailure(library.disconnect());
    // disconnect() keeps the library's reference to the network, to which it would bind again.
    await ignoreFailure(library.isRemoveWifiNetwork(requestedSsid));
    requestedSsid = null;
  }

  return {
    discovery: 'scan',
    async scanNetworks() {
      const scan = library.reScanAndLoadWifiList();
      const result = await resolveWithin(clock, scanTimeoutMs, scan, 'timeout');
      return mergeScanEntries(typeof result === 'string' ? await library.loadWifiList() : result);
    },
    async joinNetwork({ ssid, password }, timeoutMs) {
      // If this join is unavailable, the next binding must not use the previous network.
      await releaseNetwork();
      const timeoutS = Math.ceil(timeoutMs / 1000);
      const outcome = await library
        .connectToProtectedWifiSSID({ ssid, password, timeout: timeoutS })
        .then((): JoinOutcome => 'joined', classifyJoinError);
      if (outcome === 'unavailable') return outcome;

      requestedSsid = ssid;
      await (outcome === 'failed' ? releaseNetwork() : bindToCurrentNetwork());
      return outcome;
    },
    joinNetworkByPrefix: async () => 'unavailable',
    bindToCurrentNetwork,
    releaseNetwork,
  };
}
