import type { EChartsCoreOption } from 'echarts/core';
import { createContext, useContext, type ComponentType, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  uri: string;
  /** Counted from 1. The view scrolls to it whenever it changes. */
  page: number;
  width: number;
  height: number;
  onPageChange(page: number, pageCount: number): void;
  onError(): void;
}

/** Draws an ECharts option, replacing the previous one. It handles no touches. */
export interface ChartSurfaceProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}

/** The platform's date picker, shown while mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export type FormScrollViewProps = PropsWithChildren<{
  contentContainerStyle?: StyleProp<ViewStyle>;
}>;

/** The views that need native code. The entry point supplies them. */
export interface NativeViews {
  /** The gesture and keyboard providers around the whole app. */
  RootProvider: ComponentType<PropsWithChildren>;
  /** Fills its parent and shrinks while the keyboard is open, which keeps a footer above it. */
  KeyboardAvoidingView: ComponentType<PropsWithChildren>;
  /** Keeps the focused field visible inside a `KeyboardAvoidingView`. */
  FormScrollView: ComponentType<FormScrollViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  ChartSurface: ComponentType<ChartSurfaceProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = useContext(NativeViewsContext);
  if (!nativeViews) throw new Error('useNativeViews requires a NativeViewsContext provider');
  return nativeViews;
}
