import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** A quiet, centred line below a card or above a footer's button. */
export function Footnote({ text, icon }: { text: string; icon?: LucideIcon }) {
  return (
    <Stack direction="row" gap="sm" justify="center">
      {icon && <Icon icon={icon} size={16} color="textMuted" />}
      <Text variant="caption" color="textMuted" align="center">
        {text}
      </Text>
    </Stack>
  );
}
