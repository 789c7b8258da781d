import type { Schemas } from './contract';

export const dutyInput: Schemas['DutyInput'] = {
  hoistClass: 'M4',
  designSpectrum: 'L1',
  ratedLoadKg: 5000,
  designLifeH: 6300,
  baselines: [{ id: 'first', kind: 'new', date: '2027-01-13', baselineFullLoadH: 0 }],
};

export const commissionRequest: Schemas['CommissionRequest'] = {
  craneName: 'Gantry hoist',
  wifi: { ssid: 'Gantry', password: 'new password' },
  accessCodes: { operatorCode: '7001', technicianCode: '7002' },
  installDate: '2027-01-12',
  clock: '2027-01-13T15:00:00.000Z',
  duty: dutyInput,
};

export const inspectionContent: Schemas['InspectionContent'] = {
  editId: 'edit-1',
  createdAt: '2027-01-13T14:00:00.000Z',
  date: '2027-01-13',
  type: 'daily',
  inspector: 'AB',
  items: [{ label: 'Controls', result: 'pass' }],
  notes: '',
  nextDue: null,
};

export const parameterSetWrite: Schemas['ParameterSetWrite'] = {
  name: 'Hoist A',
  kind: 'user',
  driveModel: 'HV4-4031',
  firmware: null,
  createdAt: '2027-01-13T14:00:00.000Z',
  source: 'file',
  sourceSerial: null,
  values: [{ code: 'B01-01', value: 20 }],
};
