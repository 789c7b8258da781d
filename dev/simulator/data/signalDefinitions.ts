import type { Schemas } from '../contract';

function defineAnalog<Id extends string>(id: Id, name: string, unit: string, decimals: number) {
  return { id, name, unit, decimals, bitLabels: null };
}

function defineBitField<Id extends string>(id: Id, name: string, bitLabels: string[]) {
  return { id, name, unit: '', decimals: 0, bitLabels };
}

/** In the order of a stream tick, which ends with `status`. */
export const signalDefinitions = [
  defineAnalog('outputFrequency', 'Output frequency', 'Hz', 1),
  defineAnalog('speedReference', 'Speed reference', 'Hz', 1),
  defineAnalog('outputCurrent', 'Output current', 'A', 1),
  defineAnalog('outputVoltage', 'Output voltage', 'V', 0),
  defineAnalog('dcBusVoltage', 'DC bus voltage', 'V', 0),
  defineAnalog('motorSpeed', 'Motor speed', 'rpm', 0),
  defineAnalog('load', 'Load', '%', 0),
  defineAnalog('torque', 'Torque', '%', 0),
  defineAnalog('power', 'Power', 'kW', 1),
  defineAnalog('heatsinkTemperature', 'Heatsink temperature', '°C', 0),
  defineBitField('inputs', 'Inputs', [
    'Up',
    'Down',
    'Speed 2',
    'Speed 3',
    'Upper limit',
    'Lower limit',
  ]),
  defineBitField('outputs', 'Outputs', ['Brake open', 'Fault relay']),
  defineBitField('status', 'Status', ['Running', 'Lowering', 'Run command', 'Alarm', 'Fault']),
] satisfies Schemas['SignalDefinition'][];

export type SignalId = (typeof signalDefinitions)[number]['id'];
export type SignalValues = Record<SignalId, number>;

export const inputBits = { up: 1, down: 2, speed2: 4, speed3: 8, upperLimit: 16, lowerLimit: 32 };
export const outputBits = { brakeOpen: 1, faultRelay: 2 };
export const statusBits = { running: 1, lowering: 2, runCommand: 4, alarm: 8, fault: 16 };
