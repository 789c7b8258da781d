import { spacing } from './theme/metrics';
import { useBottomInset } from './useBottomInset';

/** The screen margins, for the `contentContainerStyle` of a list in `<Screen layout="list">`. */
export function useListContentStyle({ hasFooter = false } = {}) {
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
  };
}
