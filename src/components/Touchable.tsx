import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, sizes } from './theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const targetStyle = { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget };
const dimmedStyle = { opacity: opacity.pressed };

/** The base of every control: a role, a pressed state and a target that suits a gloved thumb. */
export function Touchable({
  style,
  pressedStyle = dimmedStyle,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [targetStyle, style, pressed && pressedStyle]}
    />
  );
}
