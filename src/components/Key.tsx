import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { opacity, radius, sizes } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useIsShortWindow } from './useIsShortWindow';

interface KeyProps {
  /** Shown unless there is an icon; always read by screen readers. */
  label: string;
  icon?: LucideIcon;
  onPress(): void;
  variant?: 'raised' | 'primary' | 'plain';
  disabled?: boolean;
}

/** A large key. It shares the width of its row with its siblings. */
export function Key({ label, icon, onPress, variant = 'raised', disabled }: KeyProps) {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const color = variant === 'primary' ? 'onAccent' : 'text';
  const variantStyles = {
    raised: { backgroundColor: colors.surface, borderColor: colors.border },
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
    plain: { borderColor: 'transparent' },
  };

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.key,
        { minHeight: isShortWindow ? sizes.touchTarget : 72 },
        variantStyles[variant],
        disabled && styles.disabled,
      ]}
      pressedStyle={variant === 'primary' ? undefined : { backgroundColor: colors.accentTint }}
    >
      {icon ? (
        <Icon icon={icon} size={28} color={color} />
      ) : (
        <Text variant={label.length === 1 ? 'value' : 'heading'} color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  disabled: { opacity: opacity.disabled },
});
