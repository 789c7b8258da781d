import { defineAlarm, defineFault, lockOutStep, testLiftStep } from './defineFault';

const motorCoolingSteps = [
  'Land the load and let the motor cool. Long runs at low speed and frequent inching heat it most.',
  lockOutStep,
  'Clean the motor fan and fins, check that the brake does not drag, and test the sensor wiring.',
];

const torqueDetections = [1, 2].flatMap((level) =>
  [defineFault, defineAlarm].flatMap((define) => [
    define(
      `OT${level}`,
      `Overtorque ${level}`,
      `The motor torque stayed above detection level ${level}.`,
      [
        'Check that the load is within the rating and free to move.',
        'Compare the torque at the trip with the level in L06-02.',
        lockOutStep,
        'Check the brake, the gearbox and the sheaves for binding.',
      ],
    ),
    define(
      `UT${level}`,
      `Undertorque ${level}`,
      `The motor torque stayed below detection level ${level}. The motor may have lost its connection to the drum.`,
      [
        'Keep everyone away from the hook, and check whether the rope is slack.',
        lockOutStep,
        'Inspect the coupling, the shaft keys and the gearbox before the next lift.',
      ],
    ),
  ]),
);

export const motorFaults = [
  defineAlarm(
    'oH',
    'Heatsink hot',
    'The heatsink is above its alarm level. The drive trips at 105 °C.',
    [
      'Finish the lift and pause, with power on so that the fans keep running.',
      'Check that the cabinet vents are clear, and compare the temperature with L08-02.',
    ],
  ),
  defineFault(
    'oH1',
    'Heatsink overheated',
    'The heatsink passed 105 °C, or a cooling fan stopped.',
    [
      'Leave power on for ten minutes and listen for the fans.',
      lockOutStep,
      'Clean the heatsink and the cabinet filters, and replace a fan that does not spin freely.',
      testLiftStep,
    ],
  ),
  defineAlarm(
    'oH2',
    'External overheat',
    'A thermal switch wired to the drive has opened, usually on the braking resistor.',
    [
      'Land the load and let the equipment cool.',
      lockOutStep,
      'Clear the airflow around the resistor, and test the switch and its wiring.',
    ],
  ),
  defineAlarm(
    'oH3',
    'Motor hot',
    'The motor thermistor has reached its warning level.',
    motorCoolingSteps,
  ),
  defineFault(
    'oH4',
    'Motor overheated',
    'The motor thermistor has reached its trip level.',
    motorCoolingSteps,
  ),
  defineAlarm(
    'oL8',
    'Motor thermal switch',
    'The thermal switch in the motor winding has opened.',
    motorCoolingSteps,
  ),
  defineFault(
    'oL1',
    'Motor overload',
    "The drive's thermal model shows that the motor carried too much current for too long.",
    [
      'Let the motor cool before you reset, and check that the load is within the rating.',
      'Compare E02-01 with the motor nameplate, and L01-01 with the way the motor is cooled.',
      lockOutStep,
      'Check that the brake opens fully and does not drag.',
    ],
  ),
  defineFault(
    'oL2',
    'Drive overload',
    'The drive carried more than its rated current for too long.',
    [
      'Check that the load is within the rating, and let the drive cool with power on.',
      'Lengthen the acceleration time in B05-01.',
      'Avoid holding heavy loads at zero speed. C08-10 sets how long the motor does so.',
    ],
  ),
  ...torqueDetections,
  defineFault(
    'CF',
    'Motor control lost',
    'The drive stayed at its torque limit while stopping and could not follow the ramp.',
    [
      'Check that the load is within the rating.',
      'Compare E02-01, E02-03 and E02-05 with the motor data.',
      'Compare C07-04 and B05-02 with the values from commissioning.',
    ],
  ),
  defineFault(
    'oS',
    'Overspeed',
    'The motor turned faster than the overspeed level. The load may have overhauled it.',
    [
      'Keep everyone away from the load, and check that it is within the rating.',
      'Compare F01-01 with the encoder nameplate, and F01-24 and C07-04 with the values from commissioning.',
      testLiftStep,
    ],
  ),
  defineFault('dEv', 'Speed deviation', 'The measured speed did not follow the commanded speed.', [
    'Check that the load is within the rating and free to move.',
    'Check that B05-01 and the torque limit in C07-01 suit the load.',
    lockOutStep,
    'Check that the brake opens and that the encoder coupling does not slip.',
  ]),
  defineFault(
    'PGo',
    'Encoder signal lost',
    'No encoder pulses arrived while the motor should have been turning.',
    [
      lockOutStep,
      'Check the encoder plug, its cable and shield, and the coupling on the motor shaft.',
      'Check that the brake opens, and compare F01-01 with the encoder nameplate.',
      testLiftStep,
    ],
  ),
];
