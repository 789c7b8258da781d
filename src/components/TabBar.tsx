import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export interface TabBarItem {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress(): void;
}

/** Labels keep their size, as in the system's tab bar; iOS enlarges one on a long press. */
export function TabBar({ items }: { items: readonly TabBarItem[] }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const labelStyle = { fontSize: useIsNarrowWindow() ? 11 : 12, letterSpacing: -0.1 };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {items.map(({ label, icon, isSelected, onPress }) => {
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onPress()}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={labelStyle}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
  },
});
