import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';

export const codeTileWidth = 48;

/** A fault or alarm code at the start of a row. */
export function CodeTile({ code, tone }: { code: string; tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Text variant="caption" weight="bold" color={foreground} maxFontSizeMultiplier={1.4}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: codeTileWidth,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
