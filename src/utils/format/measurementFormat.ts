import { formatNumber } from './numberFormat';

export type UnitSystem = 'metric' | 'imperial';

export interface FormattedMeasurement {
  figure: string;
  unit: string;
  /** The figure and the unit, joined. */
  text: string;
}

const kilogramsPerPound = 0.45359237;
const kilowattsPerHorsepower = 0.745699872;

const imperialConversions = new Map([
  ['kg', { unit: 'lb', convert: (massKg: number) => massKg / kilogramsPerPound }],
  ['°C', { unit: '°F', convert: (temperatureC: number) => temperatureC * 1.8 + 32 }],
  ['kW', { unit: 'hp', convert: (powerKw: number) => powerKw / kilowattsPerHorsepower }],
]);

/** Formats without conversion. A drive parameter is always shown in the drive's own unit. */
export function formatQuantity(value: number, unit: string, decimals = 0): FormattedMeasurement {
  const figure = formatNumber(value, decimals);
  const separator = unit === '' || unit === '%' ? '' : ' ';
  return { figure, unit, text: `${figure}${separator}${unit}` };
}

/** Each function takes metric values and units, and returns those of `unitSystem`. */
export function createMeasurementFormat(unitSystem: UnitSystem) {
  function findConversion(unit: string) {
    return unitSystem === 'imperial' ? imperialConversions.get(unit) : undefined;
  }

  function convertUnit(unit: string): string {
    return findConversion(unit)?.unit ?? unit;
  }

  function convertValue(value: number, unit: string): number {
    return findConversion(unit)?.convert(value) ?? value;
  }

  function formatMeasurement(value: number, unit: string, decimals = 0): FormattedMeasurement {
    return formatQuantity(convertValue(value, unit), convertUnit(unit), decimals);
  }

  /** Takes a mass in the unit of `unitSystem`. Two decimals return every whole pound unchanged. */
  function convertToKilograms(mass: number): number {
    return unitSystem === 'imperial' ? Number((mass * kilogramsPerPound).toFixed(2)) : mass;
  }

  return {
    massUnit: convertUnit('kg'),
    convertUnit,
    convertValue,
    formatMeasurement,
    formatMass: (massKg: number) => formatMeasurement(massKg, 'kg'),
    convertToKilograms,
  };
}
