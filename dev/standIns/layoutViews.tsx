import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { FormScrollViewProps } from '../../src/components/NativeViewsContext';

// Without an on-screen keyboard, the keyboard views are plain containers.

export function FillView({ children }: PropsWithChildren) {
  return <View style={styles.fill}>{children}</View>;
}

export function PlainFormScrollView(props: FormScrollViewProps) {
  return <ScrollView {...props} style={styles.fill} keyboardShouldPersistTaps="handled" />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
