import type { AppConfig } from '../../src/services/deviceAdapters';

/** The number and the domain are from ranges that are reserved for examples. */
export const sampleSupportContact: AppConfig['support'] = {
  name: 'Hoist service desk',
  phone: '+1 202 555 0142',
  email: 'service@example.com',
  hours: 'Monday to Friday, 06:00 to 22:00',
};
