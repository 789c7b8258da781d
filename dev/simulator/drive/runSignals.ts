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

const idleBusV = 650;
const supplyV = 460;
const baseHz = 60;
const rpmPerHz = 29.5;
const kwPerRatedA = 0.6;
const noiseHz = 50;
/** Torques are fractions of the rated torque. */
const frictionTorque = 0.08;
const baseInertiaTorque = 0.2;
const minProvingTorque = 0.7;
/** How long before a trip its cause shows in the signals. */
const tripOnsetS = 0.4;

export const idleSignals: SignalValues = {
  outputFrequency: 0,
  speedReference: 0,
  outputCurrent: 0,
  outputVoltage: 0,
  dcBusVoltage: idleBusV,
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
  oS: (profile) => ['motorSpeed', profile.targetHz * rpmPerHz * 1.12],
  dEv: (profile) => ['motorSpeed', profile.targetHz * rpmPerHz * 0.7],
  PGo: () => ['motorSpeed', 0],
};

function calculateTorque(profile: RunProfile, timeS: number): number {
  const load = profile.loadPct / 100;
  if (timeS < profile.brakeOpenAtS) {
    // The torque rises to the proving level, stays there, then settles at the load.
    const provingTorque = minProvingTorque + (1 - minProvingTorque) * load;
    const progress = timeS / profile.brakeOpenAtS;
    if (progress < 0.6) return provingTorque * Math.min(1, progress / 0.4);
    return provingTorque + ((load - provingTorque) * (progress - 0.6)) / 0.4;
  }
  const frequencyHz = calculateFrequency(profile, timeS);
  if (frequencyHz === 0) return load;
  const isUp = profile.direction === 'up';
  const steadyTorque = isUp ? load + frictionTorque : 0.8 * load - frictionTorque;
  const inertiaTorque = isUp ? baseInertiaTorque : -baseInertiaTorque;
  if (timeS > profile.releaseAtS) return steadyTorque - inertiaTorque;
  return frequencyHz < profile.targetHz ? steadyTorque + inertiaTorque : steadyTorque;
}

function calculateCurrent({ ratedCurrentA, noLoadCurrentA }: RunProfile, torque: number): number {
  return (noLoadCurrentA ** 2 + (ratedCurrentA ** 2 - noLoadCurrentA ** 2) * torque ** 2) ** 0.5;
}

function calculateBusVoltage(powerFraction: number): number {
  if (powerFraction >= 0) return idleBusV - 26 * Math.min(1, powerFraction);
  // Regenerated power lifts the bus until the braking resistor switches in at 750 V.
  const regenerated = -powerFraction;
  return idleBusV + 100 * Math.min(1, regenerated / 0.03) + 40 * Math.min(1, regenerated);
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
  const powerFraction = ((isLowering ? -torque : torque) * frequencyHz) / baseHz;
  const noise = hashToFraction(profile.noiseSeed, Math.round(timeS * noiseHz));
  const signals: SignalValues = {
    outputFrequency: frequencyHz,
    speedReference: isCommanded ? profile.targetHz : 0,
    // Noise only lowers the current, so that no sample exceeds the logged peak.
    outputCurrent: calculateCurrent(profile, torque) * (1 - 0.015 * noise),
    outputVoltage: supplyV * clampValue(frequencyHz / baseHz, 0.03, 1),
    dcBusVoltage: calculateBusVoltage(powerFraction) + 4 * (noise - 0.5),
    motorSpeed: frequencyHz * rpmPerHz,
    load: profile.loadPct * (timeS < profile.brakeOpenAtS ? timeS / profile.brakeOpenAtS : 1),
    torque: 100 * torque,
    power: powerFraction * profile.ratedCurrentA * kwPerRatedA,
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
    const onset = Math.max(0, 1 - (profile.durationS - timeS) / tripOnsetS);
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
