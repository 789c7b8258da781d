import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Hero, type HeroProps } from './Hero';
import { spacing } from './theme/metrics';

interface StateViewProps extends Omit<HeroProps, 'size'> {
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** `page` centres the view in the free space; `card` stands among other cards. */
  variant?: 'page' | 'card';
}

/** An empty, error, offline or success state, with its next step. */
export function StateView({ action, secondaryAction, variant, ...heroProps }: StateViewProps) {
  const content = (
    <>
      <Hero {...heroProps} size="regular" />
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </>
  );

  if (variant === 'card') return <Card style={styles.card}>{content}</Card>;
  return <View style={styles.page}>{content}</View>;
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  card: { gap: spacing.lg, paddingTop: spacing.xl },
  actions: { gap: spacing.md },
});
