import type { Clock } from '../../src/utils/clock';
import type { Schemas } from './contract';
import type { CraneSettings } from './craneOptions';

export type RadioEvent = 'networkRestarted' | 'tokensRevoked';

/** The power and Wi-Fi state of a module, which phone links observe. */
export function createRadio(clock: Clock, settings: CraneSettings, revokeTokens: () => void) {
  const listeners = new Set<(event: RadioEvent) => void>();
  let wifi: Schemas['WifiSettings'] = { ssid: settings.ssid, password: settings.wifiPassword };
  let networkRestartMs = settings.networkRestartMs;
  let networkUpAtMs = -Infinity;
  let poweredSinceMs: number | null = clock.now();
  let earlierPoweredMs = 0;

  function emitEvent(event: RadioEvent): void {
    for (const listener of [...listeners]) listener(event);
  }

  function restartNetwork(): void {
    revokeTokens();
    networkUpAtMs = clock.now() + networkRestartMs;
    emitEvent('networkRestarted');
  }

  const getPoweredMs = () =>
    earlierPoweredMs + (poweredSinceMs === null ? 0 : clock.now() - poweredSinceMs);

  return {
    signalDbm: settings.signalDbm,
    hasPower: () => poweredSinceMs !== null,
    isNetworkUp: () => poweredSinceMs !== null && clock.now() >= networkUpAtMs,
    getPoweredMs,
    getWifi: () => wifi,
    /** Phones that have joined stay joined until `restartNetwork`. */
    setWifi(newWifi: Schemas['WifiSettings']): void {
      wifi = newWifi;
    },
    setNetworkRestartMs(durationMs: number): void {
      networkRestartMs = durationMs;
    },
    restartNetwork,
    expireTokens(): void {
      revokeTokens();
      emitEvent('tokensRevoked');
    },
    powerOff(): void {
      earlierPoweredMs = getPoweredMs();
      poweredSinceMs = null;
    },
    powerOn(): void {
      if (poweredSinceMs !== null) return;
      poweredSinceMs = clock.now();
      restartNetwork();
    },
    subscribeToEvents(listener: (event: RadioEvent) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hasSubscribers: () => listeners.size > 0,
  };
}
