import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Columns } from '../../components/Columns';
import { useFormatter } from '../../components/FormatterContext';
import { ProgressBar } from '../../components/ProgressBar';
import { StatCard } from '../../components/StatCard';
import { Text } from '../../components/Text';
import type { ColorName } from '../../components/theme/colors';
import { useDuty } from '../../services/queries/duty';
import { useLiveSelector } from '../../services/queries/liveSignals';
import type { SavedModule } from '../../utils/crane/savedModule';

function useVisibleValue(signalId: string): number | null {
  const isFocused = useIsFocused();
  return useLiveSelector(({ values }) => (isFocused ? (values[signalId] ?? null) : null));
}

function RatedShare(props: { percent: number; ratedText: string; color: ColorName }) {
  const { percent, ratedText, color } = props;
  const text = `${useFormatter().formatPercent(percent)} of ${ratedText}`;
  const isOverRated = Math.round(percent) > 100;
  return (
    <>
      <ProgressBar fraction={percent / 100} label={text} color={isOverRated ? 'alarm' : color} />
      <Text variant="caption" color={isOverRated ? 'alarm' : 'textMuted'} isTabular>
        {text}
      </Text>
    </>
  );
}

function CurrentCard({ ratedCurrentA, onPress }: { ratedCurrentA: number; onPress(): void }) {
  const { formatNumber } = useFormatter();
  const currentA = useVisibleValue('outputCurrent');
  return (
    <StatCard
      label="Current"
      unit="A"
      figure={currentA === null ? null : formatNumber(currentA, 1)}
      onPress={onPress}
    >
      {currentA !== null && ratedCurrentA > 0 && (
        <RatedShare
          percent={(100 * currentA) / ratedCurrentA}
          ratedText={`${formatNumber(ratedCurrentA, Number.isInteger(ratedCurrentA) ? 0 : 1)} A`}
          color="chart2"
        />
      )}
    </StatCard>
  );
}

function LoadCard({ moduleSerial, onPress }: { moduleSerial: string; onPress(): void }) {
  const { formatMass, formatNumber, massUnit } = useFormatter();
  const ratedLoadKg = useDuty(moduleSerial).data?.value.duty?.ratedLoadKg;
  const loadPct = useVisibleValue('load');

  if (ratedLoadKg === undefined) {
    const figure = loadPct === null ? null : formatNumber(loadPct);
    return (
      <StatCard label="Load" unit="%" figure={figure} onPress={onPress}>
        {loadPct !== null && <RatedShare percent={loadPct} ratedText="rated load" color="chart3" />}
      </StatCard>
    );
  }
  const figure = loadPct === null ? null : formatMass((ratedLoadKg * loadPct) / 100).figure;
  return (
    <StatCard label="Load" unit={massUnit} figure={figure} onPress={onPress}>
      {loadPct !== null && (
        <RatedShare percent={loadPct} ratedText={formatMass(ratedLoadKg).text} color="chart3" />
      )}
    </StatCard>
  );
}

export function LoadCards({ module }: { module: SavedModule }) {
  const { navigate } = useNavigation();
  const openMonitor = () => navigate('Crane', { screen: 'Monitor' });
  return (
    <Columns>
      <CurrentCard ratedCurrentA={module.ratedCurrentA} onPress={openMonitor} />
      <LoadCard moduleSerial={module.serial} onPress={openMonitor} />
    </Columns>
  );
}
