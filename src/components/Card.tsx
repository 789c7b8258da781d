import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface CardProps extends PropsWithChildren {
  /** Tints the card and colours its border. */
  tone?: Tone;
  onPress?(): void;
  /** Replaces the card's text as the name of a pressable card. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  tone = 'neutral',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  const colorStyle =
    tone === 'neutral'
      ? { backgroundColor: colors.surface, borderColor: colors.border }
      : { backgroundColor: colors[tint], borderColor: colors[foreground] };
  const cardStyle = [styles.card, colorStyle, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});
