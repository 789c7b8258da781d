import { useMutation } from '@tanstack/react-query';
import Ruler from 'lucide-react-native/icons/ruler';

import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveUnitSystem, selectUnitSystem } from '../../redux/preferences';
import { describeError } from '../../utils/errorText';
import type { UnitSystem } from '../../utils/formatter';

const unitOptions = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const unitExamples: Record<UnitSystem, string> = { metric: 'kg, °C, kW', imperial: 'lb, °F, hp' };

export function UnitsRow() {
  const dispatch = useAppDispatch();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { mutate, error } = useMutation({
    mutationFn: (value: UnitSystem) => dispatch(saveUnitSystem(value)),
  });

  return (
    <ListRow
      icon={Ruler}
      title="Units"
      subtitle={error ? describeError(error) : unitExamples[unitSystem]}
      subtitleColor={error ? 'fault' : undefined}
      trailing={
        <SegmentedControl<UnitSystem>
          label="Units"
          options={unitOptions}
          value={unitSystem}
          onChange={mutate}
        />
      }
    />
  );
}
