import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';

import { Key } from './Key';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface CodePadProps {
  value: string;
  onChange(code: string): void;
  length?: number;
  error?: string;
  disabled?: boolean;
}

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function CodePad({ value, onChange, length = 4, error, disabled }: CodePadProps) {
  const { colors } = useTheme();
  const emptyDotStyle = { borderColor: error ? colors.fault : colors.textMuted };
  const filledDotStyle = { borderColor: colors.accent, backgroundColor: colors.accent };

  function appendDigit(digit: string) {
    if (value.length < length) onChange(value + digit);
  }

  function renderDigitKey(digit: string) {
    return <Key key={digit} label={digit} disabled={disabled} onPress={() => appendDigit(digit)} />;
  }

  return (
    <Stack gap="sm">
      <Stack
        accessible
        role="img"
        aria-label={`${value.length} of ${length} digits entered`}
        direction="row"
        justify="center"
        gap="lg"
      >
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < value.length ? filledDotStyle : emptyDotStyle]}
          />
        ))}
      </Stack>
      <View aria-live="polite" style={styles.message}>
        {error ? (
          <Text role="alert" variant="label" color="fault" align="center">
            {error}
          </Text>
        ) : null}
      </View>
      {digitRows.map((digits) => (
        <Stack key={digits[0]} direction="row" gap="sm">
          {digits.map(renderDigitKey)}
        </Stack>
      ))}
      <Stack direction="row" gap="sm">
        <View style={styles.emptyKey} />
        {renderDigitKey('0')}
        <Key
          label="Delete digit"
          icon={Delete}
          variant="plain"
          disabled={disabled}
          onPress={() => onChange(value.slice(0, -1))}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: radius.pill },
  // Reserves a line, so that the keys do not move under the thumb when an error appears.
  message: { minHeight: 24, justifyContent: 'center' },
  emptyKey: { flex: 1, borderWidth: 1, borderColor: 'transparent' },
});
