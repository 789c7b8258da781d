import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { keepCoveredScreenLayout } from './coveredScreens';
import { reportFontScale } from './fontScale';
import { createPreviewAdapters } from './previewAdapters';
import { createPreviewViews } from './previewViews';

keepCoveredScreenLayout();
reportFontScale();
const adapters = createPreviewAdapters();

registerRootComponent(createApp(adapters, createPreviewViews(adapters.files)));
