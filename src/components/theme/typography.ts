export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = 'display' | 'title' | 'value' | 'heading' | 'body' | 'label' | 'caption';

interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  weight: FontWeight;
  /** Large styles follow the system's text size less far, so that a figure stays on one line. */
  maxScale: number;
}

export const textStyles: Record<TextVariant, TextStyleToken> = {
  display: { fontSize: 56, lineHeight: 60, letterSpacing: -1, weight: 'semibold', maxScale: 1.2 },
  title: { fontSize: 26, lineHeight: 32, letterSpacing: -0.5, weight: 'bold', maxScale: 1.5 },
  value: { fontSize: 26, lineHeight: 32, letterSpacing: -0.3, weight: 'semibold', maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: -0.15, weight: 'medium', maxScale: 2 },
};
