import { getTableDesignLifeH } from '../utils/serviceLife/duty';
import type { DutyClassification } from '../utils/serviceLife/dutyForm';
import { formatHours } from '../utils/serviceLife/dutyText';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

interface DesignLifeFieldProps extends Omit<FieldProps, 'hint'> {
  classification: DutyClassification;
  value: string;
  onChangeText(text: string): void;
}

export function DesignLifeField({ classification, ...fieldProps }: DesignLifeFieldProps) {
  const { hoistClass, designSpectrum } = classification;
  const hint = hoistClass
    ? `At most ${formatHours(getTableDesignLifeH(hoistClass, designSpectrum))}. Lower it if the hoist’s maker states less.`
    : 'Filled in when you choose the hoist class.';
  return <TextField {...fieldProps} unit="h" keyboardType="number-pad" hint={hint} />;
}
