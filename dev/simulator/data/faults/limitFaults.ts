import { defineAlarm, defineFault, lockOutStep } from './defineFault';

export const limitFaults = [
  defineAlarm(
    'LC',
    'Overload detected',
    'The load check measured more than the permitted load. Only lowering is possible.',
    [
      'Lower the load to the floor. It moves at the speed in C05-08.',
      'Check the weight, and that the load is not attached to anything.',
      'If a load within the rating raises the alarm, repeat the load check setup and review C05-07.',
    ],
  ),
  defineAlarm('LC dn', 'Load check setup finished', 'The drive has learned the rated load.', [
    'Lower the test load to the floor.',
    'Check that the load check is on in C05-01.',
  ]),
  defineAlarm(
    'UL1',
    'Upper slowdown limit',
    'The hook is near the top of its travel, and hoisting is slowed.',
    [
      'Continue at the speed in C03-01, or lower the hook.',
      'If the hook is not near the top, have the limit switch and its wiring checked.',
    ],
  ),
  defineAlarm('UL2', 'Upper stop limit', 'The hook has reached the top of its normal travel.', [
    'Lower the hook. The limit is a safeguard, not a way to stop.',
    'If the hook overran the switch, review C03-03 and C03-07.',
  ]),
  defineFault(
    'UL3',
    'Final upper limit',
    'The hook block lifted the weighted limit, so the normal upper stop did not stop it in time.',
    [
      'Keep everyone away, and check from the floor that the block has not struck the hoist.',
      'Reset the fault and lower the hook slowly.',
      lockOutStep,
      'Inspect the rope and the block, and adjust the upper stop switch.',
      'Review C03-01, C03-03 and C03-08, then test the limits with an empty hook.',
    ],
  ),
  defineAlarm(
    'LL1',
    'Lower slowdown limit',
    'The hook is near the bottom of its travel, and lowering is slowed.',
    [
      'Continue at the speed in C03-04, or raise the hook.',
      'If the hook is not near the bottom, have the limit switch and its wiring checked.',
    ],
  ),
  defineAlarm('LL2', 'Lower stop limit', 'The hook has reached the bottom of its travel.', [
    'Raise the hook, and watch that the rope winds into the drum grooves.',
    'If the hook overran the switch, review C03-06 and C03-07.',
  ]),
  defineAlarm('SLC', 'Slack cable', 'The rope lost its tension while lowering.', [
    'Stop lowering, and check whether the hook or the load has landed on something.',
    'Check that the rope lies in the drum grooves and the sheaves, then raise slowly.',
  ]),
  defineAlarm(
    'MNT',
    'Maintenance due',
    'The hoist has run for the hours set in the maintenance timer.',
    [
      'Carry out the scheduled maintenance and record it as an inspection.',
      'Set the next interval in C12-05.',
    ],
  ),
];
