import { defineAlarm, defineFault, lockOutStep } from './defineFault';

const externalFaults = [1, 2, 3, 4, 5, 6, 7].map((input) =>
  defineFault(
    `EF${input}`,
    `External fault on input ${input}`,
    `A device wired to input ${input} has signalled a fault.`,
    [
      `Find the device on input ${input} in the crane's wiring diagram, and clear its cause.`,
      lockOutStep,
      'If the device shows no fault, check its contact and wiring for an open circuit.',
    ],
  ),
);

const restoreStep = 'Compare the drive with the set from commissioning, and correct what differs.';

export const controlFaults = [
  defineFault(
    'CE',
    'Modbus link lost',
    'The controller stopped sending Modbus messages to the drive.',
    [
      'Check that the controller or radio receiver is powered and running.',
      lockOutStep,
      'Check the serial cable, its shield and the terminating resistor.',
    ],
  ),
  defineAlarm(
    'CALL',
    'Waiting for serial link',
    'The drive has received no serial message since power-up.',
    [
      'Check that the controller has started, and that its address and baud rate match the drive.',
      'If the crane has no serial control, check the sources in B03-01 and B03-02.',
    ],
  ),
  defineAlarm(
    'EF',
    'Up and down together',
    'The up and down inputs were both on for half a second.',
    [
      'Release both buttons and try one direction.',
      lockOutStep,
      'Look for a stuck button, a welded relay or a crushed pendant cable.',
    ],
  ),
  defineFault(
    'EF0',
    'External fault from option card',
    'The controller sent a fault command through the network card.',
    [
      "Read the controller's own diagnostics and clear the cause there.",
      'Check that the controller has withdrawn the command, then reset.',
    ],
  ),
  ...externalFaults,
  defineAlarm('bb', 'Output blocked', 'An input is holding the drive output off.', [
    "Find the interlock on the block input in the crane's wiring diagram.",
    'Clear the condition that holds it. Never bridge an interlock.',
  ]),
  defineAlarm(
    'Hbb',
    'Safe-disable circuit open',
    'The safety circuit has removed torque from the motor.',
    [
      'Find out why the emergency stop was pressed before you release it.',
      'Check that the safety relay has reset and that both of its channels close.',
    ],
  ),
  defineAlarm('CRST', 'Reset refused', 'A reset was requested while a run command was present.', [
    'Release the pendant or return the controller to neutral.',
    'Check in the monitor that the Up and Down inputs are off, then reset again.',
  ]),
  defineAlarm('dnE', 'Drive not ready', 'A run command arrived while the drive was not enabled.', [
    'Release the controls and press the start button of the crane.',
    'Check that the main contactor closes and switches the enable input on.',
  ]),
  defineFault(
    'oPE01',
    'Drive size mismatch',
    'The stored drive size does not match the power stage, usually after a control board was replaced.',
    [
      'Compare the model that the drive reports with its nameplate.',
      "Have the drive's service agent set the size, then restore a set made for this model.",
    ],
  ),
  defineFault(
    'oPE02',
    'Parameter out of range',
    'A stored value is outside the range that the other settings allow.',
    ['Check the motor currents in E02-01 and E02-03 first.', restoreStep],
  ),
  defineFault(
    'oPE03',
    'Input conflict',
    'Two inputs have functions that cannot be used together.',
    ['Check that A01-04 matches the pendant or radio.', restoreStep],
  ),
  defineFault(
    'oPE10',
    'V/f pattern invalid',
    'The frequencies of the V/f pattern are not in order.',
    ['Check that E01-06 matches the motor nameplate and does not exceed E01-04.', restoreStep],
  ),
  defineFault(
    'CPF06',
    'Parameter memory error',
    'The stored parameters failed their checksum, often after power was lost during a write.',
    [
      'Land the load and cycle the power.',
      restoreStep,
      'If the fault returns, replace the control board.',
    ],
  ),
];
