import { Platform } from 'react-native';

import type { NativeViews } from '../NativeViewsContext';
import { AndroidDatePicker } from './AndroidDatePicker';
import { ChartSurface } from './ChartSurface';
import { IosDatePicker } from './IosDatePicker';
import { FormScrollView, KeyboardAvoidingView, RootProvider } from './keyboardViews';
import { PdfView } from './PdfView';

export const nativeViews: NativeViews = {
  RootProvider,
  KeyboardAvoidingView,
  FormScrollView,
  PdfView,
  ChartSurface,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
};
