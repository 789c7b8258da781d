import { useState } from 'react';
import { Keyboard, Platform, type KeyboardTypeOptions } from 'react-native';

import { InlineField } from '../../components/InlineField';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { ParameterCaption } from '../../components/ParameterCaption';
import { Text } from '../../components/Text';
import {
  formatParameterValue,
  formatRange,
  type Parameter,
} from '../../utils/parameters/parameter';
import { formatParameterInput, type FieldState } from '../../utils/parameters/parameterInput';

interface ParameterFieldProps {
  field: FieldState;
  /** Default: the parameter's name. */
  title?: string;
  isEditable: boolean;
  onChangeText(parameter: Parameter, text: string): void;
}

/** The decimal pad has no minus. On iOS `numeric` is that pad too. */
function getKeyboardType({ min }: Parameter): KeyboardTypeOptions {
  if (min >= 0) return 'decimal-pad';
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

function getSubtitleProps(field: FieldState): Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
  const { parameter } = field;
  if ('error' in field) {
    return { subtitle: <Text role="alert">{field.error}</Text>, subtitleColor: 'fault' };
  }
  if (field.status === 'changed') {
    const detail = `was ${formatParameterValue(parameter, parameter.value)}`;
    const subtitle = <ParameterCaption parameter={parameter} detail={detail} />;
    return { subtitle, subtitleColor: 'accent' };
  }
  const detail = parameter.options ? undefined : formatRange(parameter);
  return { subtitle: <ParameterCaption parameter={parameter} detail={detail} /> };
}

function NumberField({ field, title, isEditable, onChangeText }: Required<ParameterFieldProps>) {
  const { parameter, text, status } = field;
  return (
    <ListRow
      title={title}
      {...getSubtitleProps(field)}
      trailing={
        <InlineField
          label={parameter.name}
          unit={parameter.unit}
          value={text}
          status={status === 'blockedByRun' ? 'invalid' : status}
          disabled={!isEditable}
          keyboardType={getKeyboardType(parameter)}
          returnKeyType="done"
          onChangeText={(newText) => onChangeText(parameter, newText)}
        />
      }
    />
  );
}

function OptionField({ field, title, isEditable, onChangeText }: Required<ParameterFieldProps>) {
  const { parameter, text, status } = field;
  const [isOpen, setIsOpen] = useState(false);
  const value = Number(text);

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        title={title}
        {...getSubtitleProps(field)}
        trailing={
          <Text weight="semibold" color={status === 'changed' ? 'accent' : 'text'}>
            {formatParameterValue(parameter, value)}
          </Text>
        }
        onPress={isEditable ? openOptions : undefined}
      />
      <OptionSheet
        isVisible={isOpen && isEditable}
        title={parameter.name}
        options={parameter.options ?? []}
        value={value}
        onSelect={(newValue) => onChangeText(parameter, formatParameterInput(parameter, newValue))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** One row of a `Section`: a typed number, or the options of an enumeration. */
export function ParameterField({ field, title, isEditable, onChangeText }: ParameterFieldProps) {
  const { name, options, isReadOnly } = field.parameter;
  const Field = options ? OptionField : NumberField;
  return (
    <Field
      field={field}
      title={title ?? name}
      isEditable={isEditable && !isReadOnly}
      onChangeText={onChangeText}
    />
  );
}
