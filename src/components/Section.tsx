import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/metrics';

interface SectionProps extends PropsWithChildren {
  title?: string;
  /** A note below the card. */
  footnote?: string;
}

/** A card in which each child is a row. */
export function Section({ title, footnote, children }: SectionProps) {
  return (
    <Stack gap="sm">
      {title ? <SectionTitle title={title} /> : null}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(
            children,
            (child) =>
              child && (
                <View>
                  {child}
                  <Divider />
                </View>
              ),
          )}
        </View>
      </Card>
      {footnote ? (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Clips the divider of the first visible row, also when earlier children render nothing.
  rows: { marginTop: -1 },
  footnote: { paddingHorizontal: spacing.xs },
});
