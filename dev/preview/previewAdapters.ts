import { create as createAxios } from 'axios';
import * as idb from 'idb-keyval';

import { version } from '../../package.json';
import type {
  DeviceAdapters,
  ModuleTransport,
  SystemAdapter,
} from '../../src/services/deviceAdapters';
import { systemClock } from '../../src/utils/clock';
import { createFilesStandIn } from '../standIns/files';
import { createRemoteWifi } from '../standIns/remoteWifi';
import { createStorageStandIn, type BackingStore } from '../standIns/storage';
import { sampleSupportContact } from '../standIns/supportContact';
import { browserPicker, browserShare } from './browserFiles';

function createIndexedDbStore<Value>(name: string): BackingStore<Value> {
  const store = idb.createStore(`hoistline-${name}`, name);
  return {
    get: (key) => idb.get<Value>(key, store),
    set: (key, value) => idb.set(key, value, store),
    delete: (key) => idb.del(key, store),
    keys: () => idb.keys<string>(store),
  };
}

const openSocket: ModuleTransport['openSocket'] = (url, token, handlers) => {
  // A browser cannot set headers on a WebSocket. The gateway moves the token into one.
  const socket = new WebSocket(`${url}?token=${encodeURIComponent(token)}`);
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = handlers.onClose;
  return {
    close() {
      socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};

const browserSystem: SystemAdapter = {
  createUuid: () => crypto.randomUUID(),
  copyText: (text) => navigator.clipboard.writeText(text),
  openUrl: async (url) => void window.open(url),
  // A desktop browser has no haptics, screen timeout or announcement API.
  playHaptic: () => undefined,
  announce: () => undefined,
  keepScreenAwake: () => () => undefined,
  // The preview stays in the foreground while the control page is open in another tab.
  subscribeToForeground: () => () => undefined,
};

/** `?platform=ios` shows the flow without a scan, and `?permission=denied` the one without access. */
export function createPreviewAdapters(): DeviceAdapters {
  const { origin, searchParams } = new URL(window.location.href);
  const isIos = searchParams.get('platform') === 'ios';
  const isPermitted = searchParams.get('permission') !== 'denied';
  const http = createAxios({ adapter: 'xhr' });
  const wifi = createRemoteWifi(`${origin}/control`, isIos ? 'prefixJoin' : 'scan');
  const openControlPage = async () => void window.open(`${origin}/control/`);

  return {
    config: {
      appVersion: version,
      moduleOrigin: `${origin}/module`,
      catalogOrigin: `${origin}/catalog`,
      support: sampleSupportContact,
    },
    clock: systemClock,
    wifi: isPermitted ? wifi : { ...wifi, joinNetwork: async () => 'unavailable' },
    permissions: {
      requestWifiPermission: async () => (isPermitted ? 'granted' : 'blocked'),
      openAppSettings: openControlPage,
      openWifiSettings: openControlPage,
    },
    moduleTransport: { http, openSocket },
    catalogHttp: http,
    keyValueStorage: createStorageStandIn(createIndexedDbStore('records')),
    secureStorage: createStorageStandIn(createIndexedDbStore('secrets')),
    files: createFilesStandIn(createIndexedDbStore('files'), http),
    share: browserShare,
    picker: browserPicker,
    system: browserSystem,
  };
}
