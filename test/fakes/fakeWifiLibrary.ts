import type { PlatformOSType } from 'react-native';

import type { WifiCredentials, WifiNetwork } from '../../src/services/deviceAdapters';
import type { AndroidWifiLibrary } from '../../src/services/native/androidWifi';
import type { IosWifiLibrary } from '../../src/services/native/iosWifi';
import type { WifiLibrary } from '../../src/services/native/wifi';
import { createNativeError } from './nativeError';

/** The networks around the phone. */
export interface NetworkBackend {
  scanNetworks(): WifiNetwork[];
  joinNetwork(credentials: WifiCredentials): boolean;
  joinNetworkByPrefix(ssidPrefix: string, password: string): boolean;
  leaveNetwork(): void;
}

/** A test sets the first group of fields and reads the second. */
function createPhoneState() {
  return {
    hasLocationPermission: true,
    isLocationOn: true,
    isScanThrottled: false,
    /** The system's join dialog, which stays open until this resolves. */
    answerJoinDialog: async (): Promise<'accept' | 'cancel'> => 'accept',
    /** The library rejects a join that succeeded, because it could not read the SSID. */
    isSsidCheckFailing: false,

    /** The SSID or prefix of the network that the phone is on. */
    currentNetwork: null as string | null,
    /** Android: where the app's traffic goes. `stale` is a network that no longer exists. */
    binding: 'none' as 'none' | 'wifi' | 'stale',
    /** iOS: the stored passwords, by SSID or prefix. */
    hotspotConfigurations: new Map<string, string>(),
    joinRequests: [] as { name: string; timeoutS?: number }[],
  };
}

type PhoneState = ReturnType<typeof createPhoneState>;

export interface FakeWifi {
  library: WifiLibrary;
  phone: PhoneState;
  joinInSystemSettings(credentials: WifiCredentials): void;
  /** The access point disappears. Neither platform sends the app an event. */
  dropNetwork(): void;
}

function leaveNetwork(phone: PhoneState, backend: NetworkBackend): void {
  phone.currentNetwork = null;
  backend.leaveNetwork();
}

function createAndroidFake(phone: PhoneState, backend: NetworkBackend): FakeWifi {
  // The `joinedNetwork` field of RNWifiModule.java.
  let joinedNetwork: 'none' | 'wifi' | 'stale' = 'none';
  const pendingBindings: (() => void)[] = [];

  function assertLocation() {
    if (!phone.hasLocationPermission) throw createNativeError('locationPermissionMissing');
    if (!phone.isLocationOn) throw createNativeError('locationServicesOff');
  }

  function cancelNetworkRequest() {
    if (joinedNetwork !== 'wifi') return;
    joinedNetwork = 'stale';
    phone.binding = 'none';
    leaveNetwork(phone, backend);
  }

  async function loadWifiList() {
    assertLocation();
    // Each network has two access points.
    return backend.scanNetworks().flatMap(({ ssid, signalDbm }) =>
      [signalDbm - 9, signalDbm].map((level, index) => ({
        SSID: ssid || '(hidden SSID)',
        BSSID: `02:00:00:00:00:0${index}`,
        capabilities: '[WPA2-PSK-CCMP][ESS]',
        frequency: 2437,
        level,
        timestamp: 0,
      })),
    );
  }

  const library: AndroidWifiLibrary = {
    loadWifiList,
    async reScanAndLoadWifiList() {
      assertLocation();
      return phone.isScanThrottled ? 'Only 4 scans are allowed in 2 minutes.' : loadWifiList();
    },
    async connectToProtectedWifiSSID({ ssid, password, timeout }) {
      assertLocation();
      phone.joinRequests.push({ name: ssid, timeoutS: timeout });
      cancelNetworkRequest();
      joinedNetwork = 'none';
      const isAccepted = (await phone.answerJoinDialog()) === 'accept';
      if (!isAccepted || !backend.joinNetwork({ ssid, password: password ?? '' })) {
        throw createNativeError('didNotFindNetwork');
      }
      // The library binds here too, but phones have still used mobile data until the next binding.
      joinedNetwork = 'wifi';
      phone.currentNetwork = ssid;
      if (phone.isSsidCheckFailing) {
        throw createNativeError('android10ImmediatelyDroppedConnection');
      }
    },
    async forceWifiUsageWithOptions(useWifi) {
      if (!useWifi) {
        phone.binding = 'none';
      } else if (joinedNetwork !== 'none') {
        phone.binding = joinedNetwork;
      } else {
        if (!phone.currentNetwork) {
          await new Promise<void>((resume) => pendingBindings.push(resume));
        }
        phone.binding = 'wifi';
      }
    },
    async disconnect() {
      cancelNetworkRequest();
      return true;
    },
    async isRemoveWifiNetwork() {
      cancelNetworkRequest();
      joinedNetwork = 'none';
      return true;
    },
  };

  return {
    library: library as WifiLibrary,
    phone,
    joinInSystemSettings(credentials) {
      if (!backend.joinNetwork(credentials)) return;
      phone.currentNetwork = credentials.ssid;
      pendingBindings.splice(0).forEach((resume) => resume());
    },
    dropNetwork() {
      phone.binding = joinedNetwork === 'none' && phone.binding === 'wifi' ? 'stale' : 'none';
      joinedNetwork = 'none';
      leaveNetwork(phone, backend);
    },
  };
}

function createIosFake(phone: PhoneState, backend: NetworkBackend): FakeWifi {
  async function applyConfiguration(name: string, password: string, join: () => boolean) {
    phone.joinRequests.push({ name });
    if ((await phone.answerJoinDialog()) === 'cancel') throw createNativeError('userDenied');
    phone.hotspotConfigurations.set(name, password);
    if (!join()) throw createNativeError('unableToConnect');
    phone.currentNetwork = name;
    if (phone.isSsidCheckFailing) throw createNativeError('unableToConnect');
  }

  const library: IosWifiLibrary = {
    async connectToProtectedWifiSSID(options) {
      if (phone.currentNetwork === options.ssid) return;
      const { ssid } = options;
      const password = options.password ?? '';
      await applyConfiguration(ssid, password, () => backend.joinNetwork({ ssid, password }));
    },
    connectToProtectedSSIDPrefix: (prefix, password) =>
      applyConfiguration(prefix, password, () => backend.joinNetworkByPrefix(prefix, password)),
    async disconnectFromSSID(name) {
      const wasConfigured = phone.hotspotConfigurations.delete(name);
      if (wasConfigured && phone.currentNetwork === name) leaveNetwork(phone, backend);
    },
  };

  return {
    library: library as WifiLibrary,
    phone,
    joinInSystemSettings(credentials) {
      if (backend.joinNetwork(credentials)) phone.currentNetwork = credentials.ssid;
    },
    dropNetwork: () => leaveNetwork(phone, backend),
  };
}

/** react-native-wifi-reborn on one platform. As on a phone, the other's methods are undefined. */
export function createFakeWifi(platform: PlatformOSType, backend: NetworkBackend): FakeWifi {
  const createFake = platform === 'android' ? createAndroidFake : createIosFake;
  return createFake(createPhoneState(), backend);
}
