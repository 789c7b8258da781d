import { describeBits, type SignalDefinition } from '../utils/drive/signals';
import { useFormatter } from './FormatterContext';
import { Section } from './Section';
import { ValueRow } from './ValueRow';

interface SignalValuesProps {
  title?: string;
  signals: readonly SignalDefinition[];
  /** Recorded values by signal id, such as those at a trip. */
  values: Readonly<Record<string, number>>;
}

export function SignalValues({ title, signals, values }: SignalValuesProps) {
  const { formatMeasurement } = useFormatter();
  return (
    <Section title={title}>
      {signals.map(({ id, name, unit, decimals, bitLabels }) => {
        const value = values[id];
        if (value === undefined) return null;
        const text = bitLabels
          ? describeBits(bitLabels, value)
          : formatMeasurement(value, unit, decimals).text;
        return <ValueRow key={id} label={name} value={text} />;
      })}
    </Section>
  );
}
