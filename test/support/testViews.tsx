import { View } from 'react-native';

import { FillView, PlainFormScrollView } from '../../dev/standIns/layoutViews';
import { TypedDatePicker } from '../../dev/standIns/TypedDatePicker';
import type { NativeViews } from '../../src/components/NativeViewsContext';

/** The PDF view and the chart surface draw nothing. A test reads their props by test id. */
export const testViews: NativeViews = {
  RootProvider: FillView,
  KeyboardAvoidingView: FillView,
  FormScrollView: PlainFormScrollView,
  DatePicker: TypedDatePicker,
  PdfView: (props) => <View testID="pdf-view" {...props} />,
  ChartSurface: (props) => <View testID="chart-surface" {...props} />,
};
