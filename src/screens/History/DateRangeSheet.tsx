import { useState } from 'react';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DateField } from '../../components/DateField';
import { Sheet } from '../../components/Sheet';
import type { DateRange } from '../../utils/history/dateRange';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps) {
  const [range, setRange] = useState(initialRange);
  const isReversed = range.endDate < range.startDate;

  function applyRange() {
    onClose();
    onApply(range);
  }

  return (
    <Sheet
      isVisible
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Show these dates" disabled={isReversed} onPress={applyRange} />}
    >
      <Columns>
        <DateField
          label="From"
          value={range.startDate}
          onChange={(startDate) => setRange({ ...range, startDate })}
        />
        <DateField
          label="To"
          value={range.endDate}
          error={isReversed ? 'Choose a day on or after the first.' : undefined}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </Columns>
    </Sheet>
  );
}
