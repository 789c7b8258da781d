import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { missingValue } from '../utils/format/numberFormat';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { spacing } from './theme/metrics';

export interface ReadingProps {
  label: string;
  /** Null shows a dash, so that an old value never looks live. */
  figure: string | null;
  unit?: string;
  /** A line below the figure. */
  caption?: string;
  size?: 'regular' | 'large';
  color?: ColorName;
  /** Centres the reading, with its label below the figure. */
  isCentered?: boolean;
}

// A live reading renders four times a second, mostly with the same label, unit and caption.
const MemoizedText = memo(Text);

export function Reading({ label, figure, unit, caption, size, color, isCentered }: ReadingProps) {
  const isLarge = size === 'large';
  const spokenValue = figure === null ? 'no reading' : [figure, unit].filter(Boolean).join(' ');

  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${spokenValue}`, caption].filter(Boolean).join(', ')}
      style={isCentered && styles.centered}
    >
      <MemoizedText variant="caption" color="textMuted" align={isCentered ? 'center' : undefined}>
        {label}
      </MemoizedText>
      <View style={[styles.figure, isCentered && styles.centeredFigure]}>
        <MemoizedText variant={isLarge ? 'display' : 'value'} color={color} isTabular>
          {figure ?? missingValue}
        </MemoizedText>
        {unit ? (
          <MemoizedText variant={isLarge ? 'heading' : 'label'} weight="medium" color="textMuted">
            {unit}
          </MemoizedText>
        ) : null}
      </View>
      {caption ? (
        <MemoizedText variant="caption" color="textMuted" isTabular>
          {caption}
        </MemoizedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexDirection: 'column-reverse', justifyContent: 'flex-end', alignItems: 'center' },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  centeredFigure: { justifyContent: 'center' },
});
