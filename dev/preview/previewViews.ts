import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { NativeViews } from '../../src/components/NativeViewsContext';
import type { FilesAdapter } from '../../src/services/deviceAdapters';
import { FillView, PlainFormScrollView } from '../standIns/layoutViews';
import { TypedDatePicker } from '../standIns/TypedDatePicker';
import { BrowserChartSurface } from './BrowserChartSurface';
import { createBrowserPdfView } from './BrowserPdfView';

export function createPreviewViews(files: FilesAdapter): NativeViews {
  return {
    RootProvider: GestureHandlerRootView,
    KeyboardAvoidingView: FillView,
    FormScrollView: PlainFormScrollView,
    PdfView: createBrowserPdfView(files),
    ChartSurface: BrowserChartSurface,
    DatePicker: TypedDatePicker,
  };
}
