import * as fileSystem from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as documentPicker from '@react-native-documents/picker';
import axios from 'axios';
import * as clipboard from 'expo-clipboard';
import { randomUUID as createUuid } from 'expo-crypto';
import * as haptics from 'expo-haptics';
import * as keepAwake from 'expo-keep-awake';
import * as print from 'expo-print';
import * as secureStore from 'expo-secure-store';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';
import * as permissions from 'react-native-permissions';
import Share from 'react-native-share';
import WifiManager from 'react-native-wifi-reborn';

import { systemClock } from '../../utils/clock';
import type { AppConfig, DeviceAdapters } from '../deviceAdapters';
import { createFilesAdapter } from './files';
import { createModuleTransport } from './moduleTransport';
import { createPermissionsAdapter } from './permissions';
import { createPickerAdapter } from './picker';
import { createSecureStorage } from './secureStorage';
import { createShareAdapter } from './share';
import { createSystemAdapter } from './system';
import { createWifiAdapter } from './wifi';

export function createNativeAdapters(config: AppConfig): DeviceAdapters {
  // On iOS only XMLHttpRequest trusts the module CA; Expo's fetch has its own URL session.
  const createHttpClient = () => axios.create({ adapter: 'xhr' });

  return {
    config,
    clock: systemClock,
    wifi: createWifiAdapter(WifiManager, Platform.OS, systemClock),
    permissions: createPermissionsAdapter(permissions, Linking, Platform),
    moduleTransport: createModuleTransport(createHttpClient(), WebSocket),
    catalogHttp: createHttpClient(),
    keyValueStorage: AsyncStorage,
    secureStorage: createSecureStorage(secureStore),
    files: createFilesAdapter(fileSystem),
    share: createShareAdapter({ share: Share, print, fileSystem, createUuid }),
    picker: createPickerAdapter(documentPicker, fileSystem),
    system: createSystemAdapter({
      accessibilityInfo: AccessibilityInfo,
      appState: AppState,
      clipboard,
      haptics,
      keepAwake,
      linking: Linking,
      createUuid,
    }),
  };
}
