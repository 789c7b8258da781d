import type { Linking, PlatformOSType } from 'react-native';
import type * as Permissions from 'react-native-permissions';

import type { PermissionsAdapter } from '../deviceAdapters';

export type PermissionsLibrary = Pick<typeof Permissions, 'requestMultiple' | 'openSettings'>;

const fineLocation = 'android.permission.ACCESS_FINE_LOCATION';
const coarseLocation = 'android.permission.ACCESS_COARSE_LOCATION';
const nearbyWifiDevices = 'android.permission.NEARBY_WIFI_DEVICES';
const nearbyWifiDevicesApiLevel = 33;

export function createPermissionsAdapter(
  library: PermissionsLibrary,
  linking: Pick<typeof Linking, 'sendIntent'>,
  platform: { OS: PlatformOSType; Version: number | string },
): PermissionsAdapter {
  const openAppSettings = () => library.openSettings('application');

  if (platform.OS === 'ios') {
    return {
      async requestWifiPermission() {
        // Location only helps the library to read the current SSID. A join works without it.
        await library.requestMultiple(['ios.permission.LOCATION_WHEN_IN_USE']);
        return 'granted';
      },
      openAppSettings,
      // iOS has no public link to its Wi-Fi settings.
      openWifiSettings: openAppSettings,
    };
  }

  return {
    async requestWifiPermission() {
      const permissions: Permissions.Permission[] = [fineLocation, coarseLocation];
      if (Number(platform.Version) >= nearbyWifiDevicesApiLevel) {
        permissions.push(nearbyWifiDevices);
      }
      // Precise location is the only one that the Wi-Fi library checks.
      const status = (await library.requestMultiple(permissions))[fineLocation];
      return status === 'granted' || status === 'blocked' ? status : 'denied';
    },
    openAppSettings,
    openWifiSettings: () => linking.sendIntent('android.settings.WIFI_SETTINGS'),
  };
}
