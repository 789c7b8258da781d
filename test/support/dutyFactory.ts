import type { Baseline, Duty } from '../../src/utils/serviceLife/duty';

export function createBaseline(overrides: Partial<Baseline> = {}): Baseline {
  return {
    id: 'baseline-1',
    kind: 'new',
    date: '2026-01-13',
    baselineFullLoadH: 0,
    recordedAtBaselineH: 0,
    previousDesignLifeH: null,
    ...overrides,
  };
}

/** An M4 hoist at the light spectrum: 6300 h, which equal 787.5 full-load hours. */
export function createDuty(overrides: Partial<Duty> = {}): Duty {
  return {
    hoistClass: 'M4',
    designSpectrum: 'L1',
    ratedLoadKg: 10_000,
    designLifeH: 6300,
    baselines: [createBaseline()],
    ...overrides,
  };
}

/** The hoist of `createDuty` with a logbook figure as its only baseline. */
export function createUsedDuty(baselineFullLoadH: number): Duty {
  return createDuty({ baselines: [createBaseline({ kind: 'logbook', baselineFullLoadH })] });
}
