import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Card } from '../../components/Card';
import { Reading } from '../../components/Reading';
import { serviceLifeColors } from '../../components/serviceLifeColors';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/useTheme';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { formatNumber, formatPercent } from '../../utils/format/numberFormat';
import type { ServiceLifeAssessment } from '../../utils/serviceLife/serviceLifeAssessment';
import { formatRemainingPercent, roundServiceLife } from '../../utils/serviceLife/serviceLifeText';

const ringWidth = 14;

// The ring has a fixed size, and the readings beside it repeat its figure at full scale.
const ringTextMaxScale = 1.15;

export function LifeRingCard({ assessment }: { assessment: ServiceLifeAssessment }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const { remainingH, remainingPct, usedHours, usedPct } = roundServiceLife(assessment);
  const percentText = formatRemainingPercent(assessment);
  const levelColor = serviceLifeColors[assessment.level];
  const figureColor = assessment.level === 'normal' ? 'text' : levelColor;

  return (
    <Card>
      <Stack direction="row" gap={isNarrow ? 'lg' : 'xl'} isWrapping>
        <View
          accessible
          role="progressbar"
          aria-label={`${percentText} of the service life remaining`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={remainingPct}
        >
          <CircularProgress
            size={isNarrow ? 120 : 140}
            width={ringWidth}
            fill={assessment.remainingPct}
            rotation={0}
            lineCap="round"
            tintColor={colors[levelColor]}
            backgroundColor={colors.surfaceMuted}
          >
            {() => (
              <>
                <Text
                  variant="title"
                  color={figureColor}
                  maxFontSizeMultiplier={ringTextMaxScale}
                  isTabular
                >
                  {percentText}
                </Text>
                <Text variant="caption" color="textMuted" maxFontSizeMultiplier={ringTextMaxScale}>
                  remaining
                </Text>
              </>
            )}
          </CircularProgress>
        </View>
        <Stack style={styles.readings}>
          <Reading
            label="Remaining"
            figure={formatNumber(remainingH)}
            unit="h"
            color={figureColor}
          />
          <Reading
            label={`Used · ${formatPercent(usedPct)}`}
            figure={formatNumber(usedHours)}
            unit="h"
          />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ readings: { maxWidth: '100%' } });
