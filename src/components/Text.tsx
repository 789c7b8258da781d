import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { fontFamilies, textStyles, type FontWeight, type TextVariant } from './theme/typography';
import { useTheme } from './theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that a changing figure does not shift. */
  isTabular?: boolean;
}

const IsNestedContext = createContext(false);

/** A `Text` inside another inherits whatever it does not set. */
export function Text({ variant, color, weight, align, isTabular, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
  const variantName = variant ?? (isNested ? undefined : 'body');
  const colorName = color ?? (isNested ? undefined : 'text');
  const token = variantName && textStyles[variantName];
  const fontWeight = weight ?? token?.weight;

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={token?.maxScale}
        {...textProps}
        style={[
          token && {
            fontSize: token.fontSize,
            lineHeight: token.lineHeight,
            letterSpacing: token.letterSpacing ?? 0,
            flexShrink: 1,
          },
          fontWeight && { fontFamily: fontFamilies[fontWeight] },
          colorName && { color: colors[colorName] },
          align && { textAlign: align },
          isTabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
