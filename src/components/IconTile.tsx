import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radius } from './theme/metrics';
import { tones, type Tone } from './theme/tones';
import { useTheme } from './theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'neutral', size = 'regular' }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} color={foreground} size={size === 'large' ? 30 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: radius.field },
  large: { width: 64, height: 64, borderRadius: 20 },
});
