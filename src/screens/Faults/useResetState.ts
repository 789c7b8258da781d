import type { FaultResetResult } from '../../services/module/faultReset';
import { useCurrentFaults } from '../../services/queries/activeFaults';
import { useFaultReset } from '../../services/queries/faultReset';
import { useFaultLog } from '../../services/queries/logs';

/** The reset, the fault to show, and the reset's result for as long as it describes the drive. */
export function useResetState(moduleSerial: string) {
  const reset = useFaultReset(moduleSerial);
  const { fault, hasFault } = useCurrentFaults(moduleSerial);
  const lastLogIndex = useFaultLog(moduleSerial, 'fault').data?.value.lastIndex ?? 0;
  const hasTrippedAfter = (index: number) => Math.max(lastLogIndex, fault?.index ?? 0) > index;

  function isResultCurrent(result: FaultResetResult, resetFaultIndex: number): boolean {
    switch (result.outcome) {
      case 'cleared':
        return !hasTrippedAfter(resetFaultIndex);
      case 'stillPresent':
        return hasFault && !hasTrippedAfter(result.fault.index);
      case 'refused':
      case 'unconfirmed':
        return true;
    }
  }

  if (reset.isIdle) return { reset, fault, result: null };
  // The drive clears a fault for a moment even when its cause persists.
  if (reset.isPending) return { reset, fault: reset.variables, result: null };

  const result: FaultResetResult = reset.data ?? { outcome: 'refused', error: reset.error };
  if (!isResultCurrent(result, reset.variables.index)) return { reset, fault, result: null };
  // The read that decided the result describes the fault before the query does.
  return { reset, fault: result.outcome === 'stillPresent' ? result.fault : fault, result };
}
