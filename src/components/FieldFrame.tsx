import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { radius, sizes, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  disabled?: boolean;
}

type FieldFrameProps = PropsWithChildren<Omit<FieldProps, 'label'> & { isFocused?: boolean }>;

/** The border of a form field, with its hint or error below. */
export function FieldFrame({ hint, error, disabled, isFocused, children }: FieldFrameProps) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const message = error || hint;

  return (
    <Stack gap="xs">
      <View
        style={[
          styles.frame,
          {
            backgroundColor: disabled ? colors.surfaceMuted : colors.surface,
            borderColor: error ? colors.fault : validBorderColor,
          },
        ]}
      >
        {children}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'fault' : 'textMuted'}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
  message: { paddingHorizontal: spacing.xs },
});
