import type { Schemas } from '../contract';

type ValueRange = Pick<Schemas['Parameter'], 'min' | 'max' | 'step' | 'unit' | 'options'>;
type ParameterFlag = 'writableWhileRunning' | 'safety' | 'readOnly';

export type ParameterRow = [
  code: string,
  name: string,
  range: ValueRange,
  defaultValue: number,
  ...flags: ParameterFlag[],
];

export function defineRange(min: number, max: number, step: number, unit: string): ValueRange {
  return { min, max, step, unit, options: null };
}

function defineOptions(labels: Record<number, string>): ValueRange {
  const options = Object.entries(labels).map(([value, label]) => ({ value: Number(value), label }));
  const values = options.map((option) => option.value);
  return { min: Math.min(...values), max: Math.max(...values), step: 1, unit: '', options };
}

const frequency = defineRange(0, 150, 0.01, 'Hz');
const longTime = defineRange(0, 25.5, 0.1, 's');
const shortTime = defineRange(0, 2.55, 0.01, 's');
const torque = defineRange(0, 300, 1, '%');
const pulses = defineRange(0, 15000, 1, 'pulses');
const offOn = defineOptions({ 0: 'Off', 1: 'On' });

export const parameterRows: ParameterRow[] = [
  [
    'A01-02',
    'Control method',
    defineOptions({ 0: 'V/f', 2: 'Open-loop vector', 3: 'Flux vector' }),
    0,
    'safety',
  ],
  [
    'A01-03',
    'Motion',
    defineOptions({ 0: 'Traverse', 1: 'Hoist', 2: 'Hoist without load brake' }),
    1,
    'safety',
  ],
  [
    'A01-04',
    'Speed input mode',
    defineOptions({
      0: 'Two-step',
      1: 'Three-step',
      2: 'Five-step',
      3: 'Infinitely variable, 2 steps',
      4: 'Infinitely variable, 3 steps',
      5: 'Analog',
    }),
    1,
    'safety',
  ],
  ['B01-01', 'Speed 1', frequency, 15, 'writableWhileRunning'],
  ['B01-02', 'Speed 2', frequency, 30, 'writableWhileRunning'],
  ['B01-03', 'Speed 3', frequency, 60, 'writableWhileRunning'],
  ['B01-04', 'Speed 4', frequency, 0, 'writableWhileRunning'],
  ['B01-05', 'Speed 5', frequency, 0, 'writableWhileRunning'],
  ['B01-17', 'Jog speed', frequency, 6, 'writableWhileRunning'],
  ['B02-01', 'Speed upper limit', defineRange(0, 110, 0.1, '%'), 100, 'safety'],
  ['B02-02', 'Speed lower limit', defineRange(0, 110, 0.1, '%'), 0],
  [
    'B03-01',
    'Speed reference source',
    defineOptions({ 0: 'Keypad', 1: 'Terminals', 2: 'Modbus', 3: 'Option card', 4: 'Pulse input' }),
    1,
    'readOnly',
  ],
  [
    'B03-02',
    'Run command source',
    defineOptions({ 0: 'Keypad', 1: 'Terminals', 2: 'Modbus', 3: 'Option card' }),
    1,
    'readOnly',
  ],
  [
    'B03-03',
    'Stopping method',
    defineOptions({
      0: 'Ramp',
      1: 'Coast',
      2: 'DC injection',
      4: 'Ramp with timer',
      6: 'No-load-brake',
    }),
    1,
    'safety',
  ],
  ['B03-04', 'Motor rotation', defineOptions({ 0: 'Normal', 1: 'Phases swapped' }), 0, 'safety'],
  ['B03-10', 'Run at power-up', offOn, 0, 'readOnly'],
  ['B05-01', 'Acceleration time', longTime, 5, 'writableWhileRunning'],
  ['B05-02', 'Deceleration time', longTime, 3, 'writableWhileRunning', 'safety'],
  ['B05-08', 'Fast stop time', longTime, 1, 'safety'],
  ['B08-01', 'Skip frequency 1', defineRange(0, 150, 0.1, 'Hz'), 0],
  ['B08-04', 'Skip band width', defineRange(0, 20, 0.1, 'Hz'), 1],
  ['C01-01', 'Quick stop', offOn, 0, 'safety'],
  ['C01-02', 'Quick stop time', longTime, 1, 'safety'],
  ['C01-03', 'Reverse plugging', offOn, 0],
  ['C02-01', 'Micro-speed gain 1', defineRange(0, 2.55, 0.01, ''), 1],
  ['C03-01', 'Upper slowdown speed', frequency, 6, 'safety'],
  ['C03-02', 'Upper slowdown ramp', longTime, 1, 'safety'],
  ['C03-03', 'Upper stop ramp', longTime, 1, 'safety'],
  ['C03-04', 'Lower slowdown speed', frequency, 6, 'safety'],
  ['C03-05', 'Lower slowdown ramp', longTime, 1, 'safety'],
  ['C03-06', 'Lower stop ramp', longTime, 1, 'safety'],
  [
    'C03-07',
    'Action at stop limit',
    defineOptions({ 0: 'Ramp', 1: 'Coast', 2: 'As B03-03' }),
    2,
    'safety',
  ],
  [
    'C03-08',
    'Action at final upper limit',
    defineOptions({
      0: 'Alarm, ramp',
      1: 'Alarm, coast',
      2: 'Alarm, as B03-03',
      3: 'Fault, ramp',
      4: 'Fault, coast',
      5: 'Fault, as B03-03',
    }),
    4,
    'safety',
  ],
  ['C05-01', 'Load check', defineOptions({ 0: 'Off', 1: 'On', 3: 'Continuous' }), 0, 'safety'],
  [
    'C05-02',
    'Load check action',
    defineOptions({ 0: 'Alarm only', 1: 'Ramp', 2: 'Coast', 3: 'Fast stop', 4: 'As B03-03' }),
    4,
    'safety',
  ],
  ['C05-07', 'Load check margin', defineRange(0, 20, 1, ''), 5, 'safety'],
  ['C05-08', 'Lowering speed after overload', defineRange(0.1, 30, 0.1, 'Hz'), 6, 'safety'],
  [
    'C06-01',
    'Light-load overspeed',
    defineOptions({ 0: 'Off', 1: 'Automatic', 2: 'By input' }),
    0,
    'safety',
  ],
  ['C06-02', 'Overspeed up', frequency, 60, 'safety'],
  ['C06-03', 'Overspeed down', frequency, 60, 'safety'],
  ['C06-04', 'Overspeed torque threshold up', defineRange(0, 100, 1, '%'), 50, 'safety'],
  ['C06-05', 'Overspeed torque threshold down', defineRange(0, 100, 1, '%'), 30, 'safety'],
  ['C06-06', 'Overspeed enabling speed', frequency, 59, 'safety'],
  ['C07-01', 'Torque limit up', torque, 150, 'safety'],
  ['C07-02', 'Torque limit down', torque, 150, 'safety'],
  ['C07-04', 'Regenerative torque limit down', torque, 180, 'safety'],
  ['C08-01', 'Torque build-up time', shortTime, 1, 'safety'],
  ['C08-02', 'Current feedback timeout', shortTime, 1, 'safety'],
  ['C08-03', 'Minimum brake release torque', torque, 10, 'safety'],
  ['C08-04', 'Rollback timer', shortTime, 0.3, 'safety'],
  ['C08-05', 'Rollback count', pulses, 800, 'safety'],
  ['C08-06', 'Brake release check time', shortTime, 0.3, 'safety'],
  ['C08-07', 'Brake release count', pulses, 10, 'safety'],
  ['C08-10', 'Load float time', defineRange(0, 65535, 1, 's'), 10, 'safety'],
  ['C08-11', 'Brake set delay', longTime, 0.7, 'safety'],
  ['C08-12', 'Brake slip check time', longTime, 5, 'safety'],
  ['C08-13', 'Brake slip count', pulses, 250, 'safety'],
  ['C08-17', 'Up speed after brake slip', frequency, 6, 'safety'],
  ['C12-05', 'Maintenance timer', defineRange(0, 32767, 1, 'h'), 0],
  ['D01-01', 'DC injection start', defineRange(0, 10, 0.1, 'Hz'), 0.5],
  ['D01-02', 'DC injection current', defineRange(0, 75, 1, '%'), 50],
  ['D09-01', 'S-curve at start', defineRange(0, 10, 0.01, 's'), 0.5],
  ['E01-01', 'Supply voltage', defineRange(310, 510, 1, 'V'), 460, 'safety'],
  ['E01-04', 'Maximum frequency', defineRange(20, 150, 0.01, 'Hz'), 60, 'safety'],
  ['E01-06', 'Base frequency', defineRange(20, 150, 0.01, 'Hz'), 60, 'safety'],
  ['E02-01', 'Motor rated current', defineRange(0.1, 70, 0.1, 'A'), 31, 'safety'],
  ['E02-03', 'Motor no-load current', defineRange(0, 70, 0.1, 'A'), 12.4, 'safety'],
  ['E02-04', 'Motor poles', defineRange(2, 48, 2, ''), 4, 'safety'],
  ['E02-05', 'Motor line resistance', defineRange(0, 65, 0.001, 'Ω'), 0.403],
  ['F01-01', 'Encoder resolution', defineRange(1, 60000, 1, 'pulses/rev'), 1024, 'safety'],
  ['F01-24', 'Overspeed level', defineRange(0, 120, 1, '%'), 105, 'safety'],
  ['H03-04', 'Analog input bias', defineRange(-100, 100, 0.1, '%'), 0, 'writableWhileRunning'],
  [
    'L01-01',
    'Motor overload protection',
    defineOptions({ 0: 'Off', 1: 'Fan-cooled motor', 2: 'Blower-cooled motor', 3: 'Vector motor' }),
    3,
    'safety',
  ],
  ['L01-02', 'Motor overload time', defineRange(0.1, 5, 0.1, 'min'), 1, 'safety'],
  ['L06-02', 'Overtorque level', torque, 150, 'safety'],
  ['L08-02', 'Heatsink alarm level', defineRange(50, 130, 1, '°C'), 95],
  ['L08-05', 'Input phase loss detection', offOn, 1, 'safety'],
  ['L08-07', 'Output phase loss detection', offOn, 1, 'safety'],
  ['L09-01', 'Automatic reset', offOn, 1, 'safety'],
  ['L09-02', 'Automatic reset attempts', defineRange(0, 10, 1, ''), 3, 'safety'],
];
