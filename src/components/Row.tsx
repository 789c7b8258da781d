import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity, sizes, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps
  extends PropsWithChildren, Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  onPress?(): void;
  disabled?: boolean;
}

/** The height, padding and pressed state of a row in a `Section` or a `CardRow`. */
export function Row({ onPress, disabled, children, ...accessibilityProps }: RowProps) {
  const { colors } = useTheme();

  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
      pressedStyle={{ backgroundColor: colors.surfaceMuted }}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  disabled: { opacity: opacity.disabled },
});
