import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './theme/metrics';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  icon?: LucideIcon;
  onPress(): void;
  onClear?(): void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps) {
  const isClearable = onClear !== undefined && valueText !== null && !frameProps.disabled;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        disabled={frameProps.disabled}
        onPress={openPicker}
        style={styles.target}
      >
        <View style={styles.texts}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text weight="medium" color={valueText === null ? 'textMuted' : 'text'}>
            {valueText ?? placeholder}
          </Text>
        </View>
        {icon && !isClearable && <Icon icon={icon} size={18} color="textMuted" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          label={`Clear ${label}`}
          tone="neutral"
          variant="plain"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
