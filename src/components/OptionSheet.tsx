import { View } from 'react-native';

import { CheckRow } from './CheckRow';
import { Section } from './Section';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  disabled?: boolean;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  options: readonly Option<Value>[];
  value: Value | null;
  /** Called after `onClose`, so that it can open another sheet. */
  onSelect(value: Value): void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <Section>
          {options.map((option) => (
            <CheckRow
              key={option.value}
              role="radio"
              title={option.label}
              subtitle={option.description}
              disabled={option.disabled}
              isChecked={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Section>
      </View>
    </Sheet>
  );
}
