import type { Clock } from '../clock';
import {
  createRelativeDateFormat,
  formatCalendarDate,
  formatFullDateTime,
  formatTime,
} from './dateFormat';
import { createMeasurementFormat, formatQuantity, type UnitSystem } from './measurementFormat';
import {
  formatCount,
  formatCountdown,
  formatDuration,
  formatFileSize,
  formatNumber,
  formatOrdinal,
  formatPercent,
  formatPlainNumber,
} from './numberFormat';

export type { UnitSystem };
export type Formatter = ReturnType<typeof createFormatter>;

/** Formats every number, unit and date that the user sees. */
export function createFormatter(unitSystem: UnitSystem, clock: Pick<Clock, 'now'>) {
  return {
    unitSystem,
    formatNumber,
    formatPlainNumber,
    formatPercent,
    formatCount,
    formatOrdinal,
    formatFileSize,
    formatDuration,
    formatCountdown,
    formatQuantity,
    formatTime,
    formatFullDateTime,
    formatCalendarDate,
    ...createMeasurementFormat(unitSystem),
    ...createRelativeDateFormat(clock),
  };
}
