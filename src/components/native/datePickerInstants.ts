import { addDays, getStartOfDayMs } from '../../utils/calendarDate';
import type { DatePickerProps } from '../NativeViewsContext';

type CalendarDates = Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate'>;

/** The library takes instants, and shows their days in the phone's time zone. */
export function convertToInstants({ value, minimumDate, maximumDate }: CalendarDates) {
  return {
    value: new Date(getStartOfDayMs(value)),
    minimumDate: minimumDate ? new Date(getStartOfDayMs(minimumDate)) : undefined,
    maximumDate: maximumDate ? new Date(getStartOfDayMs(addDays(maximumDate, 1)) - 1) : undefined,
  };
}
