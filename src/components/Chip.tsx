import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from './Badge';
import { opacity } from './theme/metrics';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<BadgeProps, 'variant'> {
  onPress(): void;
  /** When set, the chip is a checkbox. */
  isSelected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A pressable pill. Its transparent padding completes the touch target. */
export function Chip({
  label,
  icon,
  isSelected,
  tone = isSelected === false ? 'neutral' : 'accent',
  onPress,
  disabled,
  accessibilityLabel = label,
}: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <Badge label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
});
