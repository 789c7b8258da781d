import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Stack } from './Stack';

/** Equal columns, which wrap when the screen is narrow or the text is large. */
export function Columns({
  minColumnWidth = 132,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };

  return (
    <Stack direction="row" align="stretch" isWrapping>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </Stack>
  );
}
