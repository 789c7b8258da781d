import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { sizes, spacing } from './theme/metrics';
import { useInputFocus } from './useInputFocus';

interface TextFieldProps extends FieldProps, Omit<InputProps, 'style' | 'secureTextEntry'> {
  unit?: string;
  /** Hides the text, with a button that reveals it, and turns off autocorrection. */
  isSecure?: boolean;
}

const verbatimInputProps = { autoCapitalize: 'none', autoCorrect: false } as const;

// The input extends this far under its label, so that the whole frame is its touch target.
const labelOverlap = 28;

export function TextField({
  label,
  hint,
  error,
  disabled,
  unit,
  isSecure,
  ...inputProps
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const { isFocused, focusHandlers } = useInputFocus(inputProps);

  return (
    <FieldFrame hint={hint} error={error} disabled={disabled} isFocused={isFocused}>
      <View style={styles.body}>
        <Text variant="caption" color={isFocused ? 'accent' : 'textMuted'} style={styles.label}>
          {label}
        </Text>
        <Input
          aria-label={label}
          accessibilityHint={error || hint}
          readOnly={disabled}
          secureTextEntry={isSecure && !isRevealed}
          {...(isSecure && verbatimInputProps)}
          {...inputProps}
          {...focusHandlers}
          style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
        />
      </View>
      {unit ? (
        <Text color="textMuted" weight="medium" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {isSecure && (
        <View style={styles.toggle}>
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={`${isRevealed ? 'Hide' : 'Show'} ${label}`}
            tone="neutral"
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  label: { paddingHorizontal: spacing.lg, paddingTop: 10 },
  input: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  singleLine: { minHeight: sizes.row, marginTop: -labelOverlap, paddingTop: labelOverlap - 2 },
  multiline: { minHeight: 96, maxHeight: 200, paddingTop: 2, textAlignVertical: 'top' },
  unit: { alignSelf: 'flex-end', paddingRight: spacing.lg, paddingBottom: 10 },
  toggle: { paddingRight: spacing.xs },
});
