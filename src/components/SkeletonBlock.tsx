import { View, type DimensionValue } from 'react-native';

import { radius } from './theme/metrics';
import { useTheme } from './theme/useTheme';

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radius.field, backgroundColor: colors.surfaceMuted }}
    />
  );
}
