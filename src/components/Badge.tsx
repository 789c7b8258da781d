import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** `solid` stands out on a tinted card, and `muted` marks something that is off. */
  variant?: 'tinted' | 'solid' | 'muted';
}

export function Badge({ label, tone = 'neutral', icon, variant = 'tinted' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  const contentColor = ({ tinted: foreground, solid: 'surface', muted: 'textMuted' } as const)[
    variant
  ];
  const backgroundColor = colors[variant === 'solid' ? foreground : tint];

  // The outer row keeps the pill at its own width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} size={15} color={contentColor} />}
        <Text variant="caption" weight="semibold" color={contentColor} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
