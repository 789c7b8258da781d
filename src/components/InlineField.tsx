import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import { fontFamilies, textStyles } from './theme/typography';
import { useTheme } from './theme/useTheme';
import { useInputFocus } from './useInputFocus';

interface InlineFieldProps extends Omit<InputProps, 'style'> {
  /** Read by screen readers. The row around the field shows the name and the error. */
  label: string;
  unit?: string;
  status?: 'unchanged' | 'changed' | 'invalid';
  disabled?: boolean;
}

const FIELD_WIDTH = 124;

/** A compact number field for the end of a `ListRow`. */
export function InlineField({ label, unit, status, disabled, ...inputProps }: InlineFieldProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const validBorderColor = isFocused || status === 'changed' ? colors.accent : colors.border;

  return (
    <View
      style={[
        styles.frame,
        { width: FIELD_WIDTH * fontScale },
        !disabled && {
          backgroundColor: colors.background,
          borderColor: status === 'invalid' ? colors.fault : validBorderColor,
        },
      ]}
    >
      <Input
        aria-label={label}
        readOnly={disabled}
        autoCorrect={false}
        selectTextOnFocus
        {...inputProps}
        {...focusHandlers}
        style={styles.input}
      />
      {unit ? (
        <Text variant="label" color="textMuted">
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  input: {
    flex: 1,
    textAlign: 'right',
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.heading.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
