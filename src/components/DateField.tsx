import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '../utils/calendarDate';
import type { FieldProps } from './FieldFrame';
import { useFormatter } from './FormatterContext';
import { useNativeViews } from './NativeViewsContext';
import { PickerField } from './PickerField';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
  /** Makes the date optional, with a button that removes it. */
  onClear?(): void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  placeholder?: string;
}

function clampDate(date: CalendarDate, minimumDate = date, maximumDate = date): CalendarDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useNativeViews();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: CalendarDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon={isNarrow && value ? undefined : Calendar}
        valueText={value ? formatter.formatCalendarDate(value, 'short') : null}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={clampDate(value || formatter.getToday(), minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
