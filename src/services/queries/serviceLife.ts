import { useMemo } from 'react';

import { assessServiceLife } from '../../utils/serviceLife/serviceLifeAssessment';
import { useDuty } from './duty';
import { useUsage } from './usage';

/**
 * The service life of any saved crane, from the module or from the phone's copies. `assessment` is
 * null while loading, without a copy, and before commissioning. It can coexist with `error`.
 */
export function useServiceLife(moduleSerial: string) {
  const dutyQuery = useDuty(moduleSerial);
  const usageQuery = useUsage(moduleSerial);
  const duty = dutyQuery.data?.value.duty;
  const usage = usageQuery.data;
  const error = dutyQuery.error ?? usageQuery.error;

  const assessment = useMemo(
    () => (duty && usage ? assessServiceLife(duty, usage.value, usage.copiedAtMs) : null),
    [duty, usage],
  );
  return {
    assessment,
    dutyRevision: dutyQuery.data?.value.revision ?? 0,
    error,
    isLoading: !error && (dutyQuery.isPending || usageQuery.isPending),
    refetch: () => Promise.all([dutyQuery.refetch(), usageQuery.refetch()]),
  };
}
