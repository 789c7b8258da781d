import type { Schemas } from '../contract';
import { driveModels, type DriveModel } from './driveModels';
import { parameterDescriptions } from './parameterDescriptions';
import { defineRange, parameterRows, type ParameterRow } from './parameterRows';

export type ParameterDefinition = Omit<Schemas['Parameter'], 'value'>;

/** By the first three characters of a code, or else by its letter. */
const groupNames: Record<string, string> = {
  A01: 'Setup',
  B01: 'Speeds',
  B02: 'Speed limits',
  B03: 'Run source and stopping',
  B05: 'Ramps',
  B08: 'Skip frequencies',
  C01: 'Quick stop',
  C02: 'Micro-speed',
  C03: 'Travel limits',
  C05: 'Load check',
  C06: 'Light-load overspeed',
  C07: 'Torque limits',
  C08: 'Brake',
  C12: 'Timers',
  D: 'Tuning',
  E: 'Motor',
  F: 'Encoder',
  H: 'Inputs',
  L: 'Protection',
};

const quickSettingCodes = {
  Speeds: ['B01-01', 'B01-02', 'B01-03', 'B01-17', 'B02-01'],
  Ramps: ['B05-01', 'B05-02', 'B05-08'],
  'Limit functions': ['C03-01', 'C03-04', 'C03-07', 'C03-08', 'C05-01'],
};

const paddingGroupSize = 99;

function createDefinition([
  code,
  name,
  range,
  defaultValue,
  ...flags
]: ParameterRow): ParameterDefinition {
  const prefix = code.slice(0, 3);
  const quickSetting = Object.entries(quickSettingCodes).find(([, codes]) => codes.includes(code));
  return {
    code,
    name,
    description: parameterDescriptions[code] ?? 'A value for the application program.',
    group: groupNames[prefix] ?? groupNames[code.charAt(0)] ?? `Application ${prefix}`,
    ...range,
    default: defaultValue,
    decimals: String(range.step).split('.')[1]?.length ?? 0,
    quickSettingGroup: quickSetting?.[0] ?? null,
    writableWhileRunning: flags.includes('writableWhileRunning'),
    isSafetyRelevant: flags.includes('safety'),
    isReadOnly: flags.includes('readOnly'),
  };
}

function createPaddingRow(index: number): ParameterRow {
  const codeParts = [Math.floor(index / paddingGroupSize), index % paddingGroupSize];
  const code = `P${codeParts.map((part) => String(part + 1).padStart(2, '0')).join('-')}`;
  return [code, `Application value ${index + 1}`, defineRange(0, 100, 0.1, '%'), 50];
}

/** A `parameterCount` above the size of the table adds parameters from `P01-01` on. */
export function createParameterTable(
  driveModel: DriveModel,
  parameterCount = 0,
): ParameterDefinition[] {
  const { ratedCurrentA, noLoadCurrentA, lineResistanceOhm } = driveModels[driveModel];
  const modelDefaults: Record<string, number> = {
    'E02-01': ratedCurrentA,
    'E02-03': noLoadCurrentA,
    'E02-05': lineResistanceOhm,
  };
  const paddingCount = Math.max(0, parameterCount - parameterRows.length);
  const paddingRows = Array.from({ length: paddingCount }, (_, index) => createPaddingRow(index));
  return [...parameterRows, ...paddingRows].map(createDefinition).map((definition) => ({
    ...definition,
    default: modelDefaults[definition.code] ?? definition.default,
  }));
}
