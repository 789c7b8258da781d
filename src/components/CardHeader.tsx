import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextSlot } from './TextSlot';

interface CardHeaderProps {
  /** A string, or a view such as a badge. */
  title: ReactNode;
  detail?: string;
  hasChevron?: boolean;
}

export function CardHeader({ title, detail, hasChevron }: CardHeaderProps) {
  return (
    <Stack direction="row" gap="sm">
      <Stack direction="row" gap="xs" justify="space-between" isWrapping isFlexible>
        <TextSlot weight="semibold">{title}</TextSlot>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </Stack>
  );
}
