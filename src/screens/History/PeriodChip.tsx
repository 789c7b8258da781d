import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { useFormatter } from '../../components/FormatterContext';
import { OptionSheet } from '../../components/OptionSheet';
import { getTrailingRange } from '../../utils/history/dateRange';
import { DateRangeSheet } from './DateRangeSheet';
import {
  formatPeriod,
  periodPresets,
  resolvePeriod,
  type PeriodPreset,
  type PeriodProps,
} from './period';

const options = [
  ...(Object.keys(periodPresets) as PeriodPreset[]).map((value) => ({
    value,
    label: formatPeriod(value),
  })),
  { value: 'range' as const, label: 'Choose dates' },
];

export function PeriodChip({ period, onPeriodChange }: PeriodProps) {
  const today = useFormatter().getToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'range' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const label = formatPeriod(period);

  return (
    <>
      <Chip
        icon={Calendar}
        label={label}
        accessibilityLabel={`Dates: ${label}`}
        tone={period === 'all' ? 'neutral' : 'accent'}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        isVisible={openSheet === 'presets'}
        title="Dates"
        options={options}
        value={typeof period === 'string' ? period : 'range'}
        onSelect={(value) => (value === 'range' ? setOpenSheet('range') : onPeriodChange(value))}
        onClose={closeSheet}
      />
      {openSheet === 'range' && (
        <DateRangeSheet
          initialRange={resolvePeriod(period, today) ?? getTrailingRange(today, 7)}
          onApply={onPeriodChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
