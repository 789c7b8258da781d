import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackProps } from './Stack';
import { sizes, spacing } from './theme/metrics';

/** A wrapping row of chips. Its negative margin offsets their transparent padding. */
export function ChipRow({ justify, children }: PropsWithChildren<Pick<StackProps, 'justify'>>) {
  return <View style={[styles.row, { justifyContent: justify }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
