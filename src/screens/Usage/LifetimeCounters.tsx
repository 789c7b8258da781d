import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import type { CalendarDate } from '../../utils/calendarDate';
import { formatCalendarDate } from '../../utils/format/dateFormat';
import { formatQuantity } from '../../utils/format/measurementFormat';
import { formatNumber } from '../../utils/format/numberFormat';
import type { UsageCounters } from '../../utils/history/usageCounters';

interface LifetimeCountersProps {
  counters: UsageCounters;
  installDate: CalendarDate | null;
}

function formatHours(durationS: number): string {
  const hours = durationS / 3600;
  return formatQuantity(hours, 'h', hours < 1000 ? 1 : 0).text;
}

export function LifetimeCounters({ counters, installDate }: LifetimeCountersProps) {
  const dateText = installDate ? ` on ${formatCalendarDate(installDate)}` : '';
  return (
    <Section title={`Since installation${dateText}`}>
      <ValueRow label="Run time" value={formatHours(counters.runSeconds)} />
      <ValueRow label="Runs" value={formatNumber(counters.runCount)} />
      <ValueRow label="Power-on time" value={formatHours(counters.powerOnSeconds)} />
    </Section>
  );
}
