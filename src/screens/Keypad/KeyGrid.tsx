import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';

import { Key } from '../../components/Key';
import { Stack } from '../../components/Stack';
import { spacing } from '../../components/theme/metrics';
import type { KeypadKey } from '../../utils/drive/keypad';

interface KeyGridProps {
  disabled: boolean;
  onPress(key: KeypadKey): void;
}

/** Anchored to the bottom, so that a notice above never moves a key under the thumb. */
export function KeyGrid({ disabled, onPress }: KeyGridProps) {
  const getKeyProps = (key: KeypadKey) => ({ disabled, onPress: () => onPress(key) });
  return (
    <Stack gap="sm" justify="flex-end" style={styles.grid}>
      <Stack direction="row" gap="sm">
        <Stack isFlexible />
        <Key label="Up" icon={ChevronUp} {...getKeyProps('up')} />
        <Stack isFlexible />
      </Stack>
      <Stack direction="row" gap="sm">
        <Key label="Left" icon={ChevronLeft} {...getKeyProps('left')} />
        <Stack isFlexible />
        <Key label="Right" icon={ChevronRight} {...getKeyProps('right')} />
      </Stack>
      <Stack direction="row" gap="sm">
        <Stack isFlexible />
        <Key label="Down" icon={ChevronDown} {...getKeyProps('down')} />
        <Stack isFlexible />
      </Stack>
      <Stack direction="row" gap="sm" style={styles.commandRow}>
        <Key label="ESC" {...getKeyProps('escape')} />
        <Key label="ENTER" variant="primary" {...getKeyProps('enter')} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  // A gloved thumb that aims for Down must not store a value.
  commandRow: { marginTop: spacing.lg },
});
