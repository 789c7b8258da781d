import { defineAlarm, defineFault, lockOutStep, testLiftStep } from './defineFault';

export const powerFaults = [
  defineFault(
    'oC',
    'Output overcurrent',
    'The motor current passed about twice the drive rating, and the drive cut its output.',
    [
      'Check that the load is within the rating and that the hook is not snagged.',
      'If it trips while speeding up, lengthen the acceleration time in B05-01.',
      lockOutStep,
      'Check that the brake opens fully, and test the motor and its cable for a short circuit.',
      testLiftStep,
    ],
  ),
  defineFault(
    'GF',
    'Ground fault',
    'Current is leaking from the motor circuit to ground. Repeated resets can destroy the drive.',
    [
      lockOutStep,
      'Disconnect the motor cable from the drive, then test the insulation of the cable and the motor.',
      'Look for chafed festoon cable and for water in the motor terminal box.',
      testLiftStep,
    ],
  ),
  defineFault(
    'SC',
    'Output short circuit',
    'The drive found a short circuit between two motor phases or in its own output stage.',
    [
      'Do not reset until the cause is found.',
      lockOutStep,
      'Disconnect the motor cable and compare the resistance of the three phase pairs.',
      'If the motor and the cable are sound, replace the drive.',
    ],
  ),
  defineFault(
    'oV',
    'DC bus overvoltage',
    'The DC bus reached about 820 V. Lowering or stopping returned more energy than the braking resistor absorbed.',
    [
      'Check that the load is within the rating.',
      'If it trips while stopping, lengthen B05-02, then check the stopping distance at the limits.',
      lockOutStep,
      'Let the braking resistor cool, then compare its resistance with its nameplate and check its wiring.',
      testLiftStep,
    ],
  ),
  defineAlarm(
    'oV',
    'DC bus high',
    'The DC bus is too high while the hoist is stopped, so the cause is on the supply side.',
    [
      'Have the supply voltage measured, and compare it with E01-01.',
      'Find out whether capacitor banks or large machines switch when the alarm appears.',
      'If surges recur, have a line reactor fitted.',
    ],
  ),
  defineAlarm(
    'Uv',
    'DC bus low',
    'The DC bus is too low while the hoist is stopped. This is normal for a moment after power is switched off.',
    [
      'Check that the main contactor is closed and the emergency stop is released.',
      'Have the supply voltage measured, and compare it with E01-01.',
    ],
  ),
  defineFault(
    'Uv1',
    'DC bus undervoltage',
    'The supply dipped or was interrupted during a run, often at a worn collector shoe.',
    [
      'Note where the crane stood. Trips at one spot point to a joint in the conductor bar.',
      'Check that E01-01 matches the supply voltage.',
      lockOutStep,
      'Inspect the collector shoes, their springs and the supply terminals.',
      testLiftStep,
    ],
  ),
  defineFault('Uv2', 'Control supply lost', "The drive's internal control voltage fell too low.", [
    lockOutStep,
    'Look for a short circuit in the sensors and option cards that the drive supplies.',
    'Restore power. If the fault returns with those disconnected, replace the drive.',
  ]),
  defineFault(
    'Uv3',
    'Pre-charge contactor open',
    'The contactor that bypasses the charging resistor did not close, or opened during a run.',
    [
      'Avoid switching the crane off and on in quick succession, which overheats the charging circuit.',
      lockOutStep,
      'Tighten the supply terminals and restore power. If the fault returns, replace the drive.',
    ],
  ),
  defineFault(
    'PF',
    'Input phase lost',
    'Ripple on the DC bus shows that a supply phase is missing or much lower than the others.',
    [
      lockOutStep,
      'Check the three supply fuses, the collector shoes and the main contactor.',
      'Leave the detection in L08-05 on: running on two phases damages the drive.',
      testLiftStep,
    ],
  ),
  defineFault(
    'LF',
    'Output phase lost',
    'One motor phase carries no current, so the motor cannot hold the load.',
    [
      lockOutStep,
      'Check each motor conductor for continuity while you flex the festoon cable.',
      'Compare the resistance of the three motor windings. Leave the detection in L08-07 on.',
      testLiftStep,
    ],
  ),
  defineFault(
    'rr',
    'Braking transistor failed',
    'The transistor that switches the braking resistor does not respond. The resistor may be very hot.',
    [
      lockOutStep,
      'Let the resistor cool, then check that it is not shorted or below the minimum for this drive.',
      'If the resistor and its cable are sound, replace the drive.',
    ],
  ),
  defineFault(
    'CoF',
    'Current sensor offset',
    'A current sensor reports current while the output is off.',
    [
      'Make sure that the motor is at rest, land the load and cycle the power.',
      'If the fault returns, replace the drive.',
    ],
  ),
];
