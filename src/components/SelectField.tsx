import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { FieldProps } from './FieldFrame';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={ChevronDown}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
