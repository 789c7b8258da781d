import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useNativeViews } from './NativeViewsContext';
import { Text } from './Text';
import { radius, spacing } from './theme/metrics';
import { useTheme } from './theme/useTheme';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called by the close button, a tap outside the sheet and Android's back button. */
  onClose(): void;
  /** False when the content shows the title and a way to close. */
  hasHeader?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  hasHeader = true,
  footer,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { KeyboardAvoidingView } = useNativeViews();
  const closeSheet = () => onClose();

  if (!isVisible) return null;
  return (
    // No animation: iOS refuses to present a sheet, a picker or the share dialog while the
    // previous sheet is still animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={closeSheet}
            style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
          />
          <View
            onAccessibilityEscape={closeSheet}
            style={[
              styles.sheet,
              {
                backgroundColor: colors.surface,
                paddingBottom: Math.max(insets.bottom, spacing.lg),
              },
            ]}
          >
            {hasHeader && (
              <View style={styles.header}>
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.4}
                  style={styles.fill}
                >
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label="Close"
                  tone="neutral"
                  variant="plain"
                  onPress={onClose}
                />
              </View>
            )}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, !hasHeader && styles.contentWithoutHeader]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  contentWithoutHeader: { paddingTop: spacing.xl },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
