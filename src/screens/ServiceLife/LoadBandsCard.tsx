import { useMemo } from 'react';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { BarChart } from '../../components/charts/BarChart';
import type { Bar } from '../../components/charts/barChartOption';
import { Text } from '../../components/Text';
import { formatDuration } from '../../utils/format/numberFormat';
import { groupLoadBins, type LoadBand } from '../../utils/serviceLife/loadBands';
import type { LoadBin } from '../../utils/serviceLife/serviceLife';

function describeBand({ rangeText, runHours }: LoadBand): string {
  return `${rangeText}: ${formatDuration(runHours * 3600)}`;
}

function createChart(loadBins: readonly LoadBin[]) {
  const bands = groupLoadBins(loadBins);
  const isUnderOneHour = bands.every((band) => band.runHours < 1);
  const bars = bands.map(({ label, runHours, isOverload }): Bar => ({
    label,
    value: isUnderOneHour ? runHours * 60 : runHours,
    color: isOverload ? 'alarm' : 'chart1',
  }));
  return {
    bars,
    unit: isUnderOneHour ? 'min' : 'h',
    summary: ['Run time by load', ...bands.map(describeBand)].join('. '),
    overloadBand: bands.find((band) => band.isOverload),
  };
}

export function LoadBandsCard({ loadBins }: { loadBins: readonly LoadBin[] }) {
  const { bars, unit, summary, overloadBand } = useMemo(() => createChart(loadBins), [loadBins]);
  return (
    <Card>
      <CardHeader title="Run time by load" detail="% of rated load" />
      {loadBins.length === 0 ? (
        <Text color="textMuted">No runs recorded yet.</Text>
      ) : (
        <BarChart bars={bars} unit={unit} summary={summary} height={140} />
      )}
      {overloadBand && (
        <Text variant="caption" color="alarm">
          {formatDuration(overloadBand.runHours * 3600)} above the rated load
        </Text>
      )}
    </Card>
  );
}
