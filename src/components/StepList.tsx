import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from './ChipRow';
import { Row } from './Row';
import { Section } from './Section';
import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';

interface StepListProps {
  title?: string;
  /** `trailing` holds chips, which move below a long text. */
  steps: readonly { text: string; trailing?: ReactNode }[];
}

export function StepList({ title, steps }: StepListProps) {
  const { colors } = useTheme();

  return (
    <Section title={title}>
      {steps.map(({ text, trailing }, index) => (
        <Row key={index}>
          <View style={[styles.number, { backgroundColor: colors.surfaceMuted }]}>
            <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </Text>
          </View>
          <View style={styles.body}>
            <Text>{text}</Text>
            {trailing ? <ChipRow>{trailing}</ChipRow> : null}
          </View>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
