import { StyleSheet, View } from 'react-native';

import { getFractionAtTime, type TimeRange } from '../../utils/trends/timeRange';
import type { TrendLogEntry } from '../../utils/trends/trendEntry';
import { findTripTimeS, getRunDurationS, getTrendRange } from '../../utils/trends/trendTime';
import { Text } from '../Text';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { maxChartFontScale, type TrendChartLayout } from './trendChartLayout';

interface TrendMarksProps {
  entry: TrendLogEntry;
  range: TimeRange;
  layout: TrendChartLayout;
}

const unscaledPeriodLabelWidth = 48;
const unscaledTripLabelWidth = 72;

const labelProps = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxChartFontScale,
} as const;

/** Behind the lines: the shaded periods before and after the run, and the trip. */
export function TrendMarks({ entry, range, layout }: TrendMarksProps) {
  const { colors } = useTheme();
  const { plotWidth, markerRowHeight, lanesBottom, fontScale } = layout;
  const getX = (timeS: number) => getFractionAtTime(range, timeS) * plotWidth;
  const getClampedX = (timeS: number) => Math.max(0, Math.min(plotWidth, getX(timeS)));
  const lanesStyle = { top: markerRowHeight, height: lanesBottom - markerRowHeight };

  const { startS, endS } = getTrendRange(entry);
  const tripTimeS = findTripTimeS(entry);
  const tripX = tripTimeS === null ? -1 : getX(tripTimeS);
  const isTripVisible = tripX >= 0 && tripX <= plotWidth;
  const tripLabelWidth = unscaledTripLabelWidth * fontScale;
  const periodLabelWidth = unscaledPeriodLabelWidth * fontScale;
  const getLabelLeft = (centerX: number, width: number) =>
    Math.max(0, Math.min(plotWidth - width, centerX - width / 2));
  const tripLabelLeft = getLabelLeft(tripX, tripLabelWidth);

  const periods = [
    { label: 'Before', left: getClampedX(startS), right: getClampedX(0) },
    { label: 'After', left: getClampedX(getRunDurationS(entry)), right: getClampedX(endS) },
  ].filter(({ left, right }) => right > left);

  function renderPeriodShading({ label, left, right }: (typeof periods)[number]) {
    return (
      <View
        key={label}
        testID={`trend-period-${label}`}
        style={[styles.period, { left, width: right - left }]}
      >
        {Array.from({ length: layout.laneCount }, (_, laneIndex) => (
          <View
            key={laneIndex}
            style={[
              styles.shading,
              { top: layout.getPlotTop(laneIndex), height: layout.plotHeight },
              { backgroundColor: colors.surfaceMuted },
            ]}
          />
        ))}
      </View>
    );
  }

  function renderPeriodLabel({ label, left, right }: (typeof periods)[number]) {
    const labelLeft = getLabelLeft((left + right) / 2, periodLabelWidth);
    const overlapsTripLabel =
      labelLeft < tripLabelLeft + tripLabelWidth && tripLabelLeft < labelLeft + periodLabelWidth;
    if (isTripVisible && overlapsTripLabel) return null;
    const style = [styles.periodLabel, { left: labelLeft, width: periodLabelWidth }];
    return (
      <Text key={label} {...labelProps} color="textMuted" align="center" style={style}>
        {label}
      </Text>
    );
  }

  return (
    <>
      {periods.map(renderPeriodShading)}
      {periods.map(renderPeriodLabel)}
      {isTripVisible && (
        <>
          <View
            testID="trend-trip-line"
            style={[styles.tripLine, lanesStyle, { left: tripX, backgroundColor: colors.fault }]}
          />
          <View
            style={[
              styles.tripLabel,
              { left: tripLabelLeft, width: tripLabelWidth, height: markerRowHeight },
              { backgroundColor: colors.faultTint },
            ]}
          >
            <Text {...labelProps} color="fault" weight="semibold" align="center">
              Trip {entry.tripCode}
            </Text>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  periodLabel: { position: 'absolute' },
  period: { position: 'absolute', top: 0, bottom: 0 },
  shading: { position: 'absolute', left: 0, right: 0 },
  tripLine: { position: 'absolute', width: 2, marginLeft: -1 },
  tripLabel: { position: 'absolute', justifyContent: 'center', borderRadius: radius.pill },
});
