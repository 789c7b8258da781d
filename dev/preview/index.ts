import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { createPreviewAdapters } from './previewAdapters';
import { createPreviewViews } from './previewViews';

const adapters = createPreviewAdapters();

registerRootComponent(createApp(adapters, createPreviewViews(adapters.files)));
