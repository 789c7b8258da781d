import {
  inputBits,
  outputBits,
  signalDefinitions,
  statusBits,
  type SignalId,
  type SignalValues,
} from '../data/signalDefinitions';
import { clampValue, hashToFraction, roundTo } from '../numbers';
import { calculateFrequency, type RunProfile } from './runProfile';

const IDLE_BUS_V = 650;
const SUPPLY_V = 460;
const BASE_HZ = 60;
const RPM_PER_HZ = 29.5;
const KW_PER_RATED_A = 0.6;
const NOISE_HZ = 50;
/** Torques are fractions of the rated torque. */
const FRICTION_TORQUE = 0.08;
const INERTIA_TORQUE = 0.2;
const MIN_PROVING_TORQUE = 0.7;
/** How long before a trip its cause shows in the signals. */
const TRIP_ONSET_S = 0.4;

export const idleSignals: SignalValues = {
  outputFrequency: 0,
  speedReference: 0,
  outputCurrent: 0,
  outputVoltage: 0,
  dcBusVoltage: IDLE_BUS_V,
  motorSpeed: 0,
  load: 0,
  torque: 0,
  power: 0,
  heatsinkTemperature: 41,
  inputs: 0,
  outputs: 0,
  status: 0,
};

/** The signal that a fault disturbs, and its value at the trip. */
const tripExcursions: Record<string, (profile: RunProfile) => [SignalId, number]> = {
  oV: () => ['dcBusVoltage', 822],
  Uv1: () => ['dcBusVoltage', 378],
  PF: () => ['dcBusVoltage', 548],
  oC: (profile) => ['outputCurrent', profile.ratedCurrentA * 2.1],
  oL1: (profile) => ['outputCurrent', profile.ratedCurrentA * 1.5],
  oH1: () => ['heatsinkTemperature', 106],
  OT1: () => ['torque', 158],
  oS: (profile) => ['motorSpeed', profile.targetHz * RPM_PER_HZ * 1.12],
  dEv: (profile) => ['motorSpeed', profile.targetHz * RPM_PER_HZ * 0.7],
  PGo: () => ['motorSpeed', 0],
};

function calculateTorque(profile: RunProfile, timeS: number): number {
  const load = profile.loadPct / 100;
  if (timeS < profile.brakeOpenAtS) {
    // The torque rises to the proving level, stays there, then settles at the load.
    const provingTorque = MIN_PROVING_TORQUE + (1 - MIN_PROVING_TORQUE) * load;
    const progress = timeS / profile.brakeOpenAtS;
    if (progress < 0.6) return provingTorque * Math.min(1, progress / 0.4);
    return provingTorque + ((load - provingTorque) * (progress - 0.6)) / 0.4;
  }
  const frequencyHz = calculateFrequency(profile, timeS);
  if (frequencyHz === 0) return load;
  const isUp = profile.direction === 'up';
  const steadyTorque = isUp ? load + FRICTION_TORQUE : 0.8 * load - FRICTION_TORQUE;
  const inertiaTorque = isUp ? INERTIA_TORQUE : -INERTIA_TORQUE;
  if (timeS > profile.releaseAtS) return steadyTorque - inertiaTorque;
  return frequencyHz < profile.targetHz ? steadyTorque + inertiaTorque : steadyTorque;
}

function calculateCurrent({ ratedCurrentA, noLoadCurrentA }: RunProfile, torque: number): number {
  return (noLoadCurrentA ** 2 + (ratedCurrentA ** 2 - noLoadCurrentA ** 2) * torque ** 2) ** 0.5;
}

function calculateBusVoltage(powerFraction: number): number {
  if (powerFraction >= 0) return IDLE_BUS_V - 26 * Math.min(1, powerFraction);
  // Regenerated power lifts the bus until the braking resistor switches in at 750 V.
  const regenerated = -powerFraction;
  return IDLE_BUS_V + 100 * Math.min(1, regenerated / 0.03) + 40 * Math.min(1, regenerated);
}

function getInputBits({ direction, speedStep }: RunProfile): number {
  return (
    inputBits[direction] |
    (speedStep >= 2 ? inputBits.speed2 : 0) |
    (speedStep === 3 ? inputBits.speed3 : 0)
  );
}

/** The unrounded signals `timeS` after the start of the run; idle before and after it. */
export function sampleRun(profile: RunProfile, timeS: number): SignalValues {
  if (timeS < 0 || timeS > profile.durationS) return idleSignals;
  const frequencyHz = calculateFrequency(profile, timeS);
  const torque = calculateTorque(profile, timeS);
  const isLowering = profile.direction === 'down';
  const isCommanded = timeS < profile.releaseAtS;
  const powerFraction = ((isLowering ? -torque : torque) * frequencyHz) / BASE_HZ;
  const noise = hashToFraction(profile.noiseSeed, Math.round(timeS * NOISE_HZ));
  const signals: SignalValues = {
    outputFrequency: frequencyHz,
    speedReference: isCommanded ? profile.targetHz : 0,
    // Noise only lowers the current, so that no sample exceeds the logged peak.
    outputCurrent: calculateCurrent(profile, torque) * (1 - 0.015 * noise),
    outputVoltage: SUPPLY_V * clampValue(frequencyHz / BASE_HZ, 0.03, 1),
    dcBusVoltage: calculateBusVoltage(powerFraction) + 4 * (noise - 0.5),
    motorSpeed: frequencyHz * RPM_PER_HZ,
    load: profile.loadPct * (timeS < profile.brakeOpenAtS ? timeS / profile.brakeOpenAtS : 1),
    torque: 100 * torque,
    power: powerFraction * profile.ratedCurrentA * KW_PER_RATED_A,
    heatsinkTemperature: idleSignals.heatsinkTemperature + Math.min(12, timeS / 5),
    inputs: isCommanded ? getInputBits(profile) : 0,
    outputs: timeS >= profile.brakeOpenAtS ? outputBits.brakeOpen : 0,
    status:
      statusBits.running |
      (isLowering ? statusBits.lowering : 0) |
      (isCommanded ? statusBits.runCommand : 0),
  };
  const excursion = profile.tripCode && tripExcursions[profile.tripCode]?.(profile);
  if (excursion) {
    const [signalId, tripValue] = excursion;
    const onset = Math.max(0, 1 - (profile.durationS - timeS) / TRIP_ONSET_S);
    signals[signalId] += (tripValue - signals[signalId]) * onset ** 2;
  }
  return signals;
}

/** Rounds to the decimals that `GET /signals` states. */
export function roundSignals(signals: SignalValues): SignalValues {
  const rounded = { ...signals };
  for (const { id, decimals } of signalDefinitions) rounded[id] = roundTo(signals[id], decimals);
  return rounded;
}

export function calculatePeakCurrent(profile: RunProfile): number {
  const { brakeOpenAtS, releaseAtS, durationS } = profile;
  // The torque is constant within a phase, so one instant of each finds the peak.
  const instantsS = [brakeOpenAtS / 2, brakeOpenAtS + 0.01, releaseAtS + 0.01, durationS];
  const torques = instantsS
    .filter((timeS) => timeS <= durationS)
    .map((timeS) => calculateTorque(profile, timeS));
  const tripCurrentA = profile.tripCode ? sampleRun(profile, durationS).outputCurrent : 0;
  return Math.max(calculateCurrent(profile, Math.max(...torques)), tripCurrentA);
}
