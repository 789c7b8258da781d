import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { sizes, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  size?: 'large' | 'regular';
  onBack?(): void;
  /** Shown before the title, such as the logo. */
  left?: ReactNode;
  right?: ReactNode;
}

// The header does not scroll, so very large text would leave no room for the screen.
const maxTextScale = 1.3;

// With less room than this for the title, `right` moves below it.
const unscaledMinTitleWidth = 120;

// A large title needs this much window width for each character, beside a badge.
const widthPerLargeCharacter = 22;

export function Header({ title, subtitle, size = 'regular', onBack, left, right }: HeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, maxTextScale);
  const isLarge = size === 'large' && title.length * widthPerLargeCharacter * textScale <= width;
  const minTitleWidth = unscaledMinTitleWidth * textScale;

  return (
    <View style={{ backgroundColor: colors.background, paddingTop: insets.top }}>
      <View style={styles.bar}>
        {onBack && (
          <View style={styles.back}>
            <IconButton icon={ChevronLeft} label="Back" variant="plain" onPress={onBack} />
          </View>
        )}
        {left}
        <View style={styles.body}>
          <View style={[styles.titles, { flexBasis: minTitleWidth }]}>
            <Text
              role="heading"
              variant={isLarge ? 'title' : 'heading'}
              numberOfLines={3}
              maxFontSizeMultiplier={maxTextScale}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={3}
                maxFontSizeMultiplier={maxTextScale}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {right ? (
            <Stack direction="row" gap="sm">
              {right}
            </Stack>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
