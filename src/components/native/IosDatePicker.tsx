import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { toCalendarDate } from '../../utils/calendarDate';
import { Button } from '../Button';
import type { DatePickerProps } from '../NativeViewsContext';
import { Sheet } from '../Sheet';
import { useTheme } from '../theme/useTheme';
import { convertToInstants } from './datePickerInstants';

export function IosDatePicker({ title, onConfirm, onCancel, ...dates }: DatePickerProps) {
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(dates.value);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={colors.accent}
        {...convertToInstants({ ...dates, value: selectedDate })}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date.getTime()))}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
