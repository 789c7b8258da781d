import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row, type RowProps } from './Row';
import { Text } from './Text';
import { TextSlot } from './TextSlot';
import type { ColorName } from './theme/colors';
import { spacing } from './theme/metrics';
import type { Tone } from './theme/tones';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps extends Omit<RowProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  /** A string, or text with nested `Text` spans. */
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  /** The tone of the icon's tile. */
  tone?: Tone;
  leading?: ReactNode;
  /** A string or a view. It moves below the title when the two do not fit side by side. */
  trailing?: ReactNode;
  /** Shown on a pressable row unless this is false. */
  hasChevron?: boolean;
}

const minTitleWidth = 100;

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  tone,
  leading,
  trailing,
  hasChevron = true,
  ...rowProps
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  // With large text the leading view can move above the title, so that long words stay whole.
  const isLargeText = useIsLargeText();
  const leadingView = icon ? <IconTile icon={icon} tone={tone} /> : leading;

  return (
    <Row {...rowProps}>
      {!isLargeText && leadingView}
      <View style={styles.body}>
        {isLargeText && leadingView}
        <View style={[styles.texts, { flexBasis: minTitleWidth * fontScale }]}>
          <Text weight="semibold" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? (
          <View style={styles.trailing}>
            <TextSlot variant="caption" color="textMuted" isTabular>
              {trailing}
            </TextSlot>
          </View>
        ) : null}
      </View>
      {rowProps.onPress && hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textMuted" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 6,
  },
  // The texts take the free space of a shared line; a wrapped trailing view fills its own line.
  texts: { flexGrow: 1000, flexShrink: 1 },
  trailing: { flexGrow: 1, maxWidth: '100%' },
  chevron: { marginHorizontal: -spacing.xs },
});
