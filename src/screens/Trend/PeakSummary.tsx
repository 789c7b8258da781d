import { useFormatter } from '../../components/FormatterContext';
import { StatRow } from '../../components/StatRow';
import type { TrendLane } from '../../utils/trends/trendLanes';

const summaryPeaks = [
  { signalId: 'load', label: 'Peak load' },
  { signalId: 'outputCurrent', label: 'Peak current' },
  { signalId: 'dcBusVoltage', label: 'Peak DC bus' },
];

export function PeakSummary({ lanes }: { lanes: readonly TrendLane[] }) {
  const { formatMeasurement } = useFormatter();
  const stats = summaryPeaks.flatMap(({ signalId, label }) => {
    const lane = lanes.find(({ signal }) => signal.id === signalId);
    if (!lane) return [];
    const { unit, decimals } = lane.signal;
    const measurement = formatMeasurement(lane.trace.highest.value, unit, decimals);
    return { label, figure: measurement.figure, unit: measurement.unit };
  });
  return stats.length > 0 && <StatRow stats={stats} />;
}
