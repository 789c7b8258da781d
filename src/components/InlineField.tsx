import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import { fontFamilies, textStyles } from './theme/typography';
import { useTheme } from './theme/useTheme';
import { useInputFocus } from './useInputFocus';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface InlineFieldProps extends Omit<InputProps, 'style'> {
  /** Read by screen readers. The row around the field shows the name and the error. */
  label: string;
  unit?: string;
  status?: 'unchanged' | 'changed' | 'invalid';
  disabled?: boolean;
}

const fieldWidth = 124;
const narrowFieldWidth = 108;
const characterWidth = 11;
const horizontalInsets = 24;

/** A compact number field for the end of a `ListRow`. */
export function InlineField({ label, unit, status, disabled, ...inputProps }: InlineFieldProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minWidth = useIsNarrowWindow() ? narrowFieldWidth : fieldWidth;
  // The field grows with its text, because a clipped digit would show a wrong value.
  const characterCount = (inputProps.value?.length ?? 0) + (unit?.length ?? 0);
  const width = Math.max(minWidth, characterCount * characterWidth + horizontalInsets);
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const validBorderColor = isFocused || status === 'changed' ? colors.accent : colors.border;

  return (
    <View
      style={[
        styles.frame,
        { width: width * fontScale },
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
    alignSelf: 'flex-end',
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
