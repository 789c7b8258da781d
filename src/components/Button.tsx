import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { radius, sizes, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** `destructive` is for deleting only: nothing may look like a stop button. */
  variant?: 'primary' | 'secondary' | 'destructive';
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const appearances = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'fault', foreground: 'onFault' },
  disabled: { background: 'surfaceMuted', foreground: 'textMuted' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabled = false,
  isBusy = false,
}: ButtonProps) {
  const { colors } = useTheme();
  // A large label wraps, which would leave the icon alone at the button's edge.
  const isLargeText = useIsLargeText();
  const { background, foreground } = appearances[disabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !isLargeText && icon && <Icon icon={icon} color={foreground} />}
      <Text weight="semibold" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { fontSize: 17 },
});
