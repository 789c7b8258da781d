import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './theme/metrics';

export interface StackProps extends ViewProps {
  direction?: 'column' | 'row';
  gap?: keyof typeof spacing | 'none';
  /** A row centres its children unless this is set. */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Stack({
  direction = 'column',
  gap = 'md',
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  isWrapping,
  isFlexible,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        {
          flexDirection: direction,
          gap: gap === 'none' ? 0 : spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isWrapping && { flexWrap: 'wrap' },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}
