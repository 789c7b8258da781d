import { useIsFocused } from '@react-navigation/native';
import { Activity, useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Pauses a FlashList while its navigator has collapsed the screen. Every row measures 0 there, so
 * the list would mount all of them to fill its viewport, and lose its scroll position.
 */
export function ListContainer({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);

  // A covered screen that keeps its size stays visible, for the transition and the back gesture.
  // `measure` can answer in a later task, and a render of the list before that would mount every row.
  useLayoutEffect(() => {
    setIsCollapsed(viewRef.current?.offsetHeight === 0);
  }, [isFocused]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.fill}>
      <Activity mode={isCollapsed && !isFocused ? 'hidden' : 'visible'}>{children}</Activity>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
