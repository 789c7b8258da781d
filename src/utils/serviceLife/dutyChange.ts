import { getNewestBaseline, getTableDesignLifeH, type BaselineInput, type Duty } from './duty';
import { calculateFullLoadHours, type LoadBin, type ServiceLife } from './serviceLife';

/** The module stores no more. */
export const maxBaselineCount = 100;

/** The duty data that the user asks for, and the revision on which that decision is based. */
export interface DutyChange {
  revision: number;
  duty: Duty;
}

/** Predicts what the module will store, so that the result can be shown before the write. */
export function appendBaseline(
  duty: Duty,
  input: BaselineInput,
  loadBins: readonly LoadBin[],
): Duty {
  const baseline = {
    ...input,
    recordedAtBaselineH: calculateFullLoadHours(loadBins),
    previousDesignLifeH: duty.designLifeH,
  };
  return { ...duty, baselines: [...duty.baselines, baseline] };
}

/** Removing an overhaul restores the earlier design life, up to the current table cell. */
export function removeNewestBaseline(duty: Duty): Duty {
  const { kind, previousDesignLifeH } = getNewestBaseline(duty);
  const tableDesignLifeH = getTableDesignLifeH(duty.hoistClass, duty.designSpectrum);
  const designLifeH =
    kind === 'overhaul' && previousDesignLifeH !== null
      ? Math.min(previousDesignLifeH, tableDesignLifeH)
      : duty.designLifeH;
  return { ...duty, designLifeH, baselines: duty.baselines.slice(0, -1) };
}

/** Compares the hours too, because a higher class leaves an unused hoist at 100%. */
export function isLifeRaised(current: ServiceLife, changed: ServiceLife): boolean {
  return changed.remainingPct > current.remainingPct || changed.remainingH > current.remainingH;
}
