import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  text: string;
  /** Replaces the chevron. */
  actionLabel?: string;
  onPress?(): void;
}

// A banner does not scroll, so very large text would leave no room for the screen.
const maxTextScale = 1.3;

/** A full-width strip under the header, for a state that must be visible from every screen. */
export function Banner({ tone, icon, text, actionLabel, onPress }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  const textProps = {
    variant: 'label',
    color: foreground,
    maxFontSizeMultiplier: maxTextScale,
  } as const;

  const content = (
    <View style={styles.content}>
      <Icon icon={icon} color={foreground} />
      <Text {...textProps} weight="semibold" style={styles.text}>
        {text}
      </Text>
      {actionLabel ? (
        <Text {...textProps} weight="bold" style={styles.action}>
          {actionLabel}
        </Text>
      ) : (
        onPress && <Icon icon={ChevronRight} color={foreground} />
      )}
    </View>
  );

  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[tint], borderColor: colors.background }]}
    >
      {onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  // Separates two stacked banners of one tone.
  banner: { borderBottomWidth: 1 },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  action: { flexShrink: 0, textDecorationLine: 'underline' },
});
