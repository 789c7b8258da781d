import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { StateView } from './StateView';
import { spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';

/** Needs no provider, because a provider may be what failed. */
export function CrashView({ onRestart }: { onRestart(): void }) {
  const { colors } = useTheme();
  const insets = useContext(SafeAreaInsetsContext);
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets?.top, paddingBottom: insets?.bottom },
      ]}
    >
      <StateView
        icon={TriangleAlert}
        tone="alarm"
        title="Something went wrong"
        message="Restart Hoistline to continue. If you were changing parameters, check their values before the hoist is operated."
        action={{ label: 'Restart', icon: RotateCcw, onPress: onRestart }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.lg } });
