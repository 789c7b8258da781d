import { useState } from 'react';

import { Button } from '../../src/components/Button';
import type { DatePickerProps } from '../../src/components/NativeViewsContext';
import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';
import { isCalendarDate } from '../../src/utils/calendarDate';

/** Takes the date as text. It ignores the limits, so that the forms' own rules can be tried. */
export function TypedDatePicker({ title, value, onConfirm, onCancel }: DatePickerProps) {
  const [text, setText] = useState(value);
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Set date" disabled={!isCalendarDate(text)} onPress={() => onConfirm(text)} />
      }
    >
      <TextField label="YYYY-MM-DD" value={text} onChangeText={setText} />
    </Sheet>
  );
}
