import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/colors';

interface ValueChangeProps {
  from: string;
  to: string;
  color?: ColorName;
}

/** An old and a new value, with an arrow between them. */
export function ValueChange({ from, to, color = 'accent' }: ValueChangeProps) {
  return (
    <Stack
      accessible
      role="group"
      aria-label={`From ${from} to ${to}`}
      direction="row"
      gap="sm"
      style={styles.change}
    >
      <Text color="textMuted">{from}</Text>
      <Icon icon={ArrowRight} size={16} color="textMuted" />
      <Text weight="semibold" color={color}>
        {to}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ change: { maxWidth: '100%' } });
