import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { missingValue } from '../utils/format/numberFormat';
import { Text } from './Text';
import { TextSlot } from './TextSlot';
import type { ColorName } from './theme/colors';
import { sizes, spacing } from './theme/metrics';

interface ValueRowProps {
  label: string;
  /** A string or a view. Null shows a dash. */
  value: ReactNode;
  valueColor?: ColorName;
}

export function ValueRow({ label, value, valueColor }: ValueRowProps) {
  return (
    <View style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <TextSlot weight="semibold" color={valueColor}>
        {value ?? missingValue}
      </TextSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
