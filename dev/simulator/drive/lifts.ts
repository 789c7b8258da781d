import type { CancelTimer, Clock } from '../../../src/utils/clock';
import type { Random } from '../numbers';
import type { Drive } from './drive';
import type { Lift } from './runProfile';

const loadRanges = [
  { weight: 30, minPct: 3, maxPct: 8 },
  { weight: 26, minPct: 15, maxPct: 40 },
  { weight: 28, minPct: 40, maxPct: 75 },
  { weight: 15, minPct: 75, maxPct: 100 },
  { weight: 1, minPct: 101, maxPct: 118 },
];

const speedSteps = [
  { weight: 1, step: 1 },
  { weight: 3, step: 2 },
  { weight: 6, step: 3 },
] as const;

export function pickLift(random: Random, direction: Lift['direction']): Lift {
  const { minPct, maxPct } = random.pickWeighted(loadRanges);
  const loadPct = Math.round(random.getBetween(minPct, maxPct));
  return { direction, loadPct, speedStep: random.pickWeighted(speedSteps).step };
}

const pauseMs = 3000;

/** Returns a switch for lifts that raise and lower a load whenever the drive is ready. */
export function createAutomaticLifts(
  clock: Clock,
  drive: Drive,
  random: Random,
  hasPower: () => boolean,
) {
  let cancelTimer: CancelTimer | undefined;
  let lift = pickLift(random, 'down');
  let wasReady = true;

  function startLiftWhenReady(): void {
    const isReady = hasPower() && !drive.isRunning() && !drive.getActiveFaults().fault;
    // Two checks in a row leave time to see that a reset has held.
    if (isReady && wasReady) {
      lift = lift.direction === 'up' ? { ...lift, direction: 'down' } : pickLift(random, 'up');
      drive.startRun({ ...lift, commandS: random.getBetween(10, 22) });
    }
    wasReady = isReady && !drive.isRunning();
    cancelTimer = clock.setTimeout(startLiftWhenReady, pauseMs);
  }

  return function setAutomaticLifts(isEnabled: boolean): void {
    cancelTimer?.();
    if (isEnabled) startLiftWhenReady();
  };
}
