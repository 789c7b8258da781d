import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { opacity, radius, spacing } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value | null;
  onChange(value: Value): void;
  disabled?: boolean;
}

const segmentInset = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();

  function getSelectedStyle(tone: Tone) {
    if (tone === 'neutral') return { backgroundColor: colors.surface, borderColor: colors.border };
    return {
      backgroundColor: colors[tones[tone].tint],
      borderColor: colors[tones[tone].foreground],
    };
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, disabled && styles.disabled]}
    >
      {options.map(({ tone = 'neutral', ...option }) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && getSelectedStyle(tone)]}>
              <Text
                variant="label"
                weight="semibold"
                align="center"
                color={isSelected ? tones[tone].foreground : 'textMuted'}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { maxWidth: '100%', flexDirection: 'row', borderRadius: radius.field },
  target: { flexGrow: 1, flexShrink: 1, minWidth: 54, padding: segmentInset },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.field - segmentInset,
  },
  disabled: { opacity: opacity.disabled },
});
