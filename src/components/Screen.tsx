import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useNativeViews } from './NativeViewsContext';
import { spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';
import { useBottomInset } from './useBottomInset';
import { useListContentStyle } from './useListContentStyle';

interface ScreenProps extends PropsWithChildren {
  /**
   * `form` scrolls and keeps the focused field and the footer above the keyboard. `fixed` does
   * not scroll. `list` also has no margins, for a child that scrolls by itself.
   */
  layout?: 'scroll' | 'form' | 'fixed' | 'list';
  /** Stays visible above the body, such as a search field or filters. */
  toolbar?: ReactNode;
  /** Stays visible below the body, and holds the primary action. */
  footer?: ReactNode;
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?(): void;
  isRefreshing?: boolean;
}

/** The body of a screen, under the header that navigation renders. */
export function Screen({
  layout = 'scroll',
  toolbar,
  footer,
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const { FormScrollView, KeyboardAvoidingView } = useNativeViews();
  const bottomInset = useBottomInset();
  const contentStyle = [styles.content, useListContentStyle({ hasFooter: Boolean(footer) })];

  function renderBody() {
    switch (layout) {
      case 'form':
        return <FormScrollView contentContainerStyle={contentStyle}>{children}</FormScrollView>;
      case 'fixed':
        return <View style={[styles.fill, contentStyle]}>{children}</View>;
      case 'list':
        return <View style={styles.fill}>{children}</View>;
      case 'scroll':
        return (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.textMuted}
                  colors={[colors.accent]}
                  progressBackgroundColor={colors.surface}
                />
              )
            }
          >
            {children}
          </ScrollView>
        );
    }
  }

  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(bottomInset, spacing.md),
  };
  const content = (
    <>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {renderBody()}
      {footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null}
    </>
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {layout === 'form' ? <KeyboardAvoidingView>{content}</KeyboardAvoidingView> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
