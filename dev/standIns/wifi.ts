import type { WifiAdapter, WifiCredentials, WifiNetwork } from '../../src/services/deviceAdapters';

type MaybePromise<Value> = Value | Promise<Value>;

/** The simulator's Wi-Fi, in this process or behind its control endpoints. */
export interface SimulatedWifi {
  scanNetworks(): MaybePromise<WifiNetwork[]>;
  joinNetwork(credentials: WifiCredentials): MaybePromise<boolean>;
  joinNetworkByPrefix(ssidPrefix: string, password: string): MaybePromise<boolean>;
  leaveNetwork(): MaybePromise<unknown>;
}

export function createWifiStandIn(
  simulatedWifi: SimulatedWifi,
  discovery: WifiAdapter['discovery'],
): WifiAdapter {
  const getOutcome = (isJoined: boolean) => (isJoined ? 'joined' : 'failed');
  return {
    discovery,
    scanNetworks: async () => simulatedWifi.scanNetworks(),
    joinNetwork: async (credentials) => getOutcome(await simulatedWifi.joinNetwork(credentials)),
    joinNetworkByPrefix: async (ssidPrefix, password) =>
      getOutcome(await simulatedWifi.joinNetworkByPrefix(ssidPrefix, password)),
    bindToCurrentNetwork: () => Promise.resolve(),
    releaseNetwork: async () => void (await simulatedWifi.leaveNetwork()),
  };
}
