import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the text or the control around it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
}
