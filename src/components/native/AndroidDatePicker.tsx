import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate } from '../../utils/calendarDate';
import type { DatePickerProps } from '../NativeViewsContext';
import { convertToInstants } from './datePickerInstants';

export function AndroidDatePicker(props: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(toCalendarDate(date.getTime())),
  );
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const getInstants = useEffectEvent(() => convertToInstants(props));

  // The library's own component resets the selection whenever a callback prop changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...getInstants(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
