import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from './theme/colors';

export function Logo({ size = 44 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={12} fill={brandColors.background} />
        <Path
          d="M11 10h22M22 10v11c0 2.5 6.5 2.5 6.5 8a6.5 6.5 0 0 1-13 0"
          fill="none"
          stroke={brandColors.foreground}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
