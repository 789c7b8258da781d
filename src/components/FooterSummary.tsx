import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/colors';

interface FooterSummaryProps {
  title: string;
  detail?: string;
  detailColor?: ColorName;
  action: ButtonProps;
}

/** A form's state beside its primary button. */
export function FooterSummary({
  title,
  detail,
  detailColor = 'textMuted',
  action,
}: FooterSummaryProps) {
  return (
    <Stack direction="row">
      <View aria-live="polite" style={styles.summary}>
        <Text weight="semibold" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={detailColor} maxFontSizeMultiplier={1.4}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>
        <Button {...action} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  action: { minWidth: '42%', maxWidth: '60%' },
});
