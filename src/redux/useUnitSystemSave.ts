import { useMutation } from '@tanstack/react-query';

import type { UnitSystem } from '../utils/format/formatter';
import { useAppDispatch } from './hooks';
import { saveUnitSystem } from './preferences';

export function useUnitSystemSave() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (unitSystem: UnitSystem) => dispatch(saveUnitSystem(unitSystem)),
  });
}
