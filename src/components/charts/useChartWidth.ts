import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../theme/metrics';

// The screen margin, and a card's border and padding, on both sides.
const cardInsets = 2 * (spacing.lg + 1 + spacing.lg);

/** The measured width of a chart's container. Until it is measured, that of a full-width card. */
export function useChartWidth() {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setMeasuredWidth(nativeEvent.layout.width);
  }

  return { width: measuredWidth ?? windowWidth - cardInsets, onLayout };
}
