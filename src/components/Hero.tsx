import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme/tones';

export interface HeroProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  /** A string, or text with nested `Text` spans. */
  message?: ReactNode;
  size?: 'regular' | 'large';
}

/** A centred icon, title and message. */
export function Hero({ icon, tone = 'accent', title, message, size = 'large' }: HeroProps) {
  return (
    <Stack align="center">
      {icon && <IconTile icon={icon} tone={tone} size="large" />}
      <Stack gap="sm">
        <Text role="heading" variant={size === 'large' ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}
