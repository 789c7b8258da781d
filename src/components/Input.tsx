import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { sizes } from './theme/metrics';
import { fontFamilies, textStyles } from './theme/typography';
import { useTheme } from './theme/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the theme's font and colours. The field around it draws the border and focus. */
export function Input({ style, ...inputProps }: InputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={textStyles.body.maxScale}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
