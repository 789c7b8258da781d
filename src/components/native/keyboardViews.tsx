import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView as LibraryKeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

import type { FormScrollViewProps } from '../NativeViewsContext';

// The library measures from the keyboard; the footer and the field's error line lie between.
const focusedFieldOffset = 132;

export function RootProvider({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function KeyboardAvoidingView({ children }: PropsWithChildren) {
  // automaticOffset measures the position in the window, which accounts for the header.
  return (
    <LibraryKeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      {children}
    </LibraryKeyboardAvoidingView>
  );
}

export function FormScrollView({ children, contentContainerStyle }: FormScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={focusedFieldOffset}
      contentContainerStyle={contentContainerStyle}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
