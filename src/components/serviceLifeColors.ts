import type { ServiceLifeLevel } from '../utils/serviceLife/serviceLifeAssessment';
import type { ColorName } from './theme/colors';

/** The fill of the remaining-life bar and ring. */
export const serviceLifeColors: Record<ServiceLifeLevel, ColorName> = {
  normal: 'accent',
  low: 'alarm',
  overhaulDue: 'fault',
};
