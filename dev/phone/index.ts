import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { nativeViews } from '../../src/components/native/nativeViews';
import { readAppConfig } from '../../src/services/native/appConfig';
import { createNativeAdapters } from '../../src/services/native/createNativeAdapters';
import { devPorts } from '../ports';
import { createRemoteWifi } from '../standIns/remoteWifi';
import { sampleSupportContact } from '../standIns/supportContact';

// The iOS Simulator shares the machine's loopback, and Android reaches it through `adb reverse`.
const gatewayOrigin = `http://127.0.0.1:${devPorts.gateway}`;

const adapters = createNativeAdapters({
  ...readAppConfig(),
  moduleOrigin: `https://127.0.0.1:${devPorts.simulator}`,
  catalogOrigin: `${gatewayOrigin}/catalog`,
  support: sampleSupportContact,
});
const wifi = createRemoteWifi(`${gatewayOrigin}/control`, adapters.wifi.discovery);

registerRootComponent(createApp({ ...adapters, wifi }, nativeViews));
