import { defineAlarm, defineFault, lockOutStep, testLiftStep } from './defineFault';

const brakeSwitchSteps = [
  lockOutStep,
  'Check the brake air gap, then the adjustment and wiring of the brake feedback switch.',
  'Restore power and watch the brake open and close with an empty hook.',
];

// The motor is holding the load, so these steps must not begin with locking out power.
const brakeSlipSteps = [
  'Keep the power on. Switching it off lets the load fall.',
  'Clear everyone from the area under and around the load.',
  'Lower the load to the floor, then run the empty hook to its lowest safe position.',
  'Only then lock out power and wait until the DC bus has discharged.',
  'Inspect the brake lining, air gap and springs. Do not raise C08-13 to silence the alarm.',
];

export const brakeFaults = [
  defineAlarm(
    'BE0',
    'Brake feedback lost',
    'The brake-open signal disappeared during a run. The brake may be dragging.',
    brakeSwitchSteps,
  ),
  defineFault(
    'BE1',
    'Rollback at brake release',
    'The load dropped further than allowed as the brake opened.',
    [
      'Keep everyone away from the load, and check that it is within the rating.',
      'Compare C08-03, C08-04 and C08-05 with the values from commissioning.',
      'Check that the torque limit in C07-01 can hold the rated load.',
      'Reset, and test with the load just clear of the floor.',
    ],
  ),
  defineFault(
    'BE2',
    'Torque not proved',
    'The motor did not build enough torque at the start, so the drive kept the brake set.',
    [
      'Compare C08-01, C08-02 and C08-03 with the values from commissioning.',
      lockOutStep,
      'Check the motor cable, and any contactor between the drive and the motor, for an open circuit.',
      testLiftStep,
    ],
  ),
  defineFault(
    'BE3',
    'Brake did not open',
    'The motor did not move after the drive released the brake.',
    [
      lockOutStep,
      'Check the brake fuse, contactor, rectifier and coil, then the air gap.',
      'If the brake is sound but slow, compare its release time with C08-06 and C08-07.',
      testLiftStep,
    ],
  ),
  defineAlarm(
    'BE4',
    'No brake feedback at start',
    'The brake-open signal did not arrive after the drive released the brake.',
    brakeSwitchSteps,
  ),
  defineAlarm(
    'BE5',
    'Brake feedback at stop',
    'The brake still reports open after the delay in C08-11.',
    brakeSwitchSteps,
  ),
  defineAlarm(
    'BE6',
    'Brake failed its holding test',
    'The load moved when the drive tested the closed brake. The motor is holding the load.',
    brakeSlipSteps,
  ),
  defineFault(
    'BE7',
    'Brake contactor welded',
    'The brake reports open although the drive has not released it.',
    [
      'Clear everyone from the area under and around the hook.',
      lockOutStep,
      'Replace the brake contactor if its contacts are stuck, and test the feedback switch.',
      testLiftStep,
    ],
  ),
  defineAlarm(
    'BE8',
    'Brake slipping',
    'The load crept down with the brake set. The motor is holding the load.',
    brakeSlipSteps,
  ),
];
