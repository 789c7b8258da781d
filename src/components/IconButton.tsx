import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { opacity, radius } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  tone?: Tone;
  variant?: 'tinted' | 'plain';
  disabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  variant = 'tinted',
  disabled = false,
  isBusy = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'tinted' && { backgroundColor: colors[tint] },
        disabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} size={22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  disabled: { opacity: opacity.disabled },
});
