import type { Schemas } from '../contract';
import type { ParameterStore } from './parameterStore';

export interface Lift {
  direction: Schemas['RunDirection'];
  loadPct: number;
  /** Selects B01-01, B01-02 or B01-03. */
  speedStep: 1 | 2 | 3;
}

/** Everything that determines the signals of a run. Times are seconds from its start. */
export interface RunProfile extends Lift {
  ratedCurrentA: number;
  noLoadCurrentA: number;
  targetHz: number;
  accelerationHzPerS: number;
  decelerationHzPerS: number;
  brakeOpenAtS: number;
  /** When the run command is removed. Infinity while it is held. */
  releaseAtS: number;
  /** Infinity while the run command is held. */
  durationS: number;
  tripCode: string | null;
  noiseSeed: number;
}

const torqueProvingS = 1;
const minRampS = 0.05;

/** A run whose command is held, with the drive's current speeds and ramps. */
export function createRunProfile(
  parameters: ParameterStore,
  lift: Lift,
  noiseSeed: number,
): RunProfile {
  const { getValue } = parameters;
  const maximumHz = getValue('E01-04');
  const limitedHz = Math.min(
    getValue(`B01-0${lift.speedStep}`),
    (maximumHz * getValue('B02-01')) / 100,
  );
  return {
    direction: lift.direction,
    loadPct: lift.loadPct,
    speedStep: lift.speedStep,
    ratedCurrentA: getValue('E02-01'),
    noLoadCurrentA: getValue('E02-03'),
    targetHz: Math.max(limitedHz, (maximumHz * getValue('B02-02')) / 100),
    accelerationHzPerS: maximumHz / Math.max(minRampS, getValue('B05-01')),
    decelerationHzPerS: maximumHz / Math.max(minRampS, getValue('B05-02')),
    brakeOpenAtS: torqueProvingS,
    releaseAtS: Infinity,
    durationS: Infinity,
    tripCode: null,
    noiseSeed,
  };
}

export function calculateFrequency(profile: RunProfile, timeS: number): number {
  const acceleratingS = Math.min(timeS, profile.releaseAtS) - profile.brakeOpenAtS;
  if (acceleratingS <= 0) return 0;
  const reachedHz = Math.min(profile.targetHz, acceleratingS * profile.accelerationHzPerS);
  if (timeS <= profile.releaseAtS) return reachedHz;
  return Math.max(0, reachedHz - (timeS - profile.releaseAtS) * profile.decelerationHzPerS);
}

/** The run decelerates from `releaseAtS`, then floats the load for `floatS`. */
export function releaseProfile(
  profile: RunProfile,
  releaseAtS: number,
  floatS: number,
): RunProfile {
  const decelerationS = calculateFrequency(profile, releaseAtS) / profile.decelerationHzPerS;
  return { ...profile, releaseAtS, durationS: releaseAtS + decelerationS + floatS };
}

/** A run of exactly `durationS`. A short one has less load float and does not reach its speed. */
export function fitProfile(profile: RunProfile, durationS: number, floatS: number): RunProfile {
  const { accelerationHzPerS, decelerationHzPerS, targetHz } = profile;
  const brakeOpenAtS = Math.min(torqueProvingS, durationS / 3);
  const movingS = durationS - brakeOpenAtS - Math.min(floatS, durationS / 3);
  const peakHz = Math.min(targetHz, movingS / (1 / accelerationHzPerS + 1 / decelerationHzPerS));
  const releaseAtS = brakeOpenAtS + movingS - peakHz / decelerationHzPerS;
  return { ...profile, brakeOpenAtS, releaseAtS, durationS };
}
