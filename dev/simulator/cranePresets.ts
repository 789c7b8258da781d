import { testLogins } from '../testLogins';
import type { CraneOptions, CraneSettings } from './craneOptions';

/** Commissioned and stopped, with empty logs and default parameters. */
const empty: CraneSettings = {
  seed: 1,
  serial: '5A17-20931',
  craneName: 'Bay 2 main hoist',
  ssid: 'CRANE-0931',
  ...testLogins,
  signalDbm: -48,
  networkRestartMs: 0,
  driveModel: 'HV4-4031',
  firmware: '4.12',
  commissioned: true,
  installedDaysAgo: 30,
  incompleteWrite: null,
  parameterValues: {},
  duty: {},
  baselineFullLoadH: 0,
  activeFault: null,
  activeAlarmCodes: [],
  runCount: 0,
  faultCount: 0,
  alarmCount: 0,
  runs: [],
  eventLogCapacity: 400,
  runLogCapacity: 5000,
  trendCapacityBytes: 120_000_000,
  inspections: [],
  sets: [],
  pastInspections: [],
  pastSets: [],
};

/** The crane of `empty` after more than a year of work, with every log full. */
const working: CraneOptions = {
  installedDaysAgo: 440,
  runCount: 28_400,
  faultCount: 412,
  alarmCount: 655,
  parameterValues: { 'A01-02': 3, 'B01-01': 12, 'B05-01': 4, 'C05-01': 1, 'C08-10': 5 },
  duty: { designSpectrum: 'L2', designLifeH: 6300 },
  baselineFullLoadH: 560,
  pastInspections: [
    {
      type: 'periodic',
      daysAgo: 204,
      inspector: 'RK',
      notes: 'Brake lining 7.5 mm. Air gap set to 0.4 mm.',
    },
    {
      type: 'frequent',
      daysAgo: 49,
      inspector: 'RK',
      notes: 'Hook latch spring replaced.',
      failedLabel: 'Hook and latch',
    },
    { type: 'frequent', daysAgo: 18, inspector: 'JM', notes: 'Rope lubricated.' },
    { type: 'daily', daysAgo: 2, inspector: 'TS' },
    { type: 'daily', daysAgo: 0, inspector: 'JM' },
  ],
  pastSets: [
    {
      name: 'As commissioned',
      kind: 'commissioning',
      daysAgo: 440,
      differences: { 'B01-01': 15, 'B05-01': 5, 'C08-10': 10 },
    },
    {
      name: 'Slow die handling',
      kind: 'user',
      daysAgo: 63,
      differences: { 'B01-01': 6, 'B01-02': 18, 'B01-03': 40, 'B05-01': 7 },
    },
  ],
};

/** An active fault, and under 10% of its life left. */
const faulted: CraneOptions = {
  seed: 2,
  serial: '5A17-18442',
  craneName: 'Coil yard hoist',
  ssid: 'CRANE-8442',
  signalDbm: -61,
  installedDaysAgo: 60,
  runCount: 3200,
  faultCount: 46,
  alarmCount: 88,
  parameterValues: { 'B05-02': 1.5 },
  duty: { hoistClass: 'M4', designSpectrum: 'L2', designLifeH: 3200, ratedLoadKg: 16_000 },
  baselineFullLoadH: 738,
  activeFault: { code: 'oV', run: { direction: 'down', loadPct: 96, durationS: 14.2 } },
  pastInspections: [
    {
      type: 'frequent',
      daysAgo: 41,
      inspector: 'RK',
      notes: 'Broken wires near the drum anchor. Rope ordered.',
      failedLabel: 'Rope or chain wear and ends',
    },
  ],
  pastSets: [
    { name: 'As commissioned', kind: 'commissioning', daysAgo: 60, differences: { 'B05-02': 3 } },
  ],
};

const uncommissioned: CraneOptions = {
  seed: 3,
  serial: '5A17-24107',
  craneName: 'New hoist',
  ssid: 'CRANE-4107',
  signalDbm: -69,
  commissioned: false,
  installedDaysAgo: 0,
};

const otherModel: CraneOptions = {
  seed: 4,
  serial: '5A09-11276',
  craneName: 'Press shop hoist',
  ssid: 'CRANE-1276',
  signalDbm: -78,
  driveModel: 'HV4-4014',
  firmware: '4.08',
  installedDaysAgo: 21,
  runCount: 900,
  faultCount: 6,
  alarmCount: 19,
  duty: { ratedLoadKg: 5000 },
  pastSets: [{ name: 'As commissioned', kind: 'commissioning', daysAgo: 21, differences: {} }],
};

/** Each preset is complete: spread it into the options of `createCrane`. */
export const cranePresets = {
  empty,
  working: { ...empty, ...working },
  faulted: { ...empty, ...faulted },
  uncommissioned: { ...empty, ...uncommissioned },
  otherModel: { ...empty, ...otherModel },
} satisfies Record<string, CraneSettings>;
