import { loadSpectra, type LoadSpectrum } from '../utils/serviceLife/duty';
import { formatLoadSpectrum } from '../utils/serviceLife/dutyText';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

const descriptions: Record<LoadSpectrum, string> = {
  L1: 'Mostly small loads, rarely the rated load',
  L2: 'Mostly moderate loads, fairly often the rated load',
  L3: 'Mostly medium loads, often the rated load',
  L4: 'Regularly at or near the rated load',
};

const options = loadSpectra.map((value) => ({
  value,
  label: formatLoadSpectrum(value),
  description: descriptions[value],
}));

interface LoadSpectrumFieldProps extends FieldProps {
  value: LoadSpectrum | null;
  onChange(value: LoadSpectrum): void;
}

export function LoadSpectrumField(props: LoadSpectrumFieldProps) {
  return <SelectField {...props} options={options} />;
}
