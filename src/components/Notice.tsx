import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, sizes, spacing } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

interface NoticeProps {
  /** A string, or text with nested `Text` spans. */
  text: ReactNode;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

const minTextWidth = 160;
const noticePadding = 14;

const defaultIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  run: CircleCheck,
  alarm: TriangleAlert,
  fault: CircleAlert,
};

export function Notice({ text, title, tone = 'neutral', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = tone === 'neutral' ? 'textMuted' : tones[tone].foreground;

  return (
    <View style={[styles.notice, { backgroundColor: colors[tones[tone].tint] }]}>
      <View style={styles.icon}>
        <Icon icon={icon ?? defaultIcons[tone]} color={color} />
      </View>
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'fault' ? 'alert' : 'status'}
          aria-live="polite"
          style={[styles.texts, { flexBasis: minTextWidth * fontScale }]}
        >
          {title ? (
            <Text variant="label" weight="bold" color={tones[tone].foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" color={color}>
            {text}
          </Text>
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" weight="bold" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: noticePadding,
    borderRadius: radius.field,
  },
  icon: { height: sizes.touchTarget, justifyContent: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: noticePadding,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the padding, so that a wrapped action stays close to its text.
  action: {
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: -noticePadding,
    paddingVertical: noticePadding,
  },
});
