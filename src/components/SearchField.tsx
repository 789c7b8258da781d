import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { radius, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { useInputFocus } from './useInputFocus';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
}

// The placeholder cannot wrap, and is cut off above this scale.
const maxTextScale = 1.3;

export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  const { colors } = useTheme();
  const { isFocused, focusHandlers } = useInputFocus({});
  const borderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
      <Icon icon={Search} color="textMuted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={maxTextScale}
        {...focusHandlers}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="neutral"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: { flex: 1 },
});
