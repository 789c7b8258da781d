import Ruler from 'lucide-react-native/icons/ruler';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../utils/errorText';
import type { UnitSystem } from '../utils/format/formatter';
import { useFormatter } from './FormatterContext';
import { ListRow } from './ListRow';
import { SegmentedControl } from './SegmentedControl';

const unitOptions = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const unitExamples: Record<UnitSystem, string> = { metric: 'kg, °C, kW', imperial: 'lb, °F, hp' };

interface UnitsRowProps {
  /** Why the last choice was not stored. */
  error: Error | null;
  onChange(unitSystem: UnitSystem): void;
}

export function UnitsRow({ error, onChange }: UnitsRowProps) {
  const { unitSystem } = useFormatter();
  return (
    <ListRow
      icon={Ruler}
      title="Units"
      subtitle={error ? describeError(error) : unitExamples[unitSystem]}
      subtitleColor={error ? 'fault' : undefined}
      trailing={
        <View style={styles.control}>
          <SegmentedControl<UnitSystem>
            label="Units"
            options={unitOptions}
            value={unitSystem}
            onChange={onChange}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ control: { minWidth: 156 } });
