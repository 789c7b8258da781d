import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { nativeViews } from './src/components/native/nativeViews';
import { readAppConfig } from './src/services/native/appConfig';
import { createNativeAdapters } from './src/services/native/createNativeAdapters';

registerRootComponent(createApp(createNativeAdapters(readAppConfig()), nativeViews));
