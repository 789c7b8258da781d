import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';
import { sizes, spacing } from './theme/metrics';

/** A wrapping row of chips. Its negative margin offsets their transparent padding. */
export function ChipRow({ justify, children }: PropsWithChildren<Pick<StackProps, 'justify'>>) {
  return (
    <Stack direction="row" gap="none" justify={justify} isWrapping style={styles.row}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
