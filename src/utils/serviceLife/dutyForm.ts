import type { Formatter } from '../format/formatter';
import { formatPlainNumber } from '../format/numberFormat';
import { omitValidFields, type FormErrors } from '../formErrors';
import { validateWholeNumber } from '../wholeNumberInput';
import { getTableDesignLifeH, type DutyRating, type HoistClass, type LoadSpectrum } from './duty';
import { formatHoistClass, formatHours, formatLoadSpectrum } from './dutyText';

export interface DutyFormValues {
  hoistClass: HoistClass | null;
  designSpectrum: LoadSpectrum;
  /** In the user's mass unit. */
  ratedLoad: string;
  designLifeH: string;
}

export type DutyFormErrors = FormErrors<DutyFormValues>;

/** The coordinates of a cell in the design life table. */
export type DutyClassification = Pick<DutyFormValues, 'hoistClass' | 'designSpectrum'>;

type MassFormat = Pick<Formatter, 'convertValue' | 'convertToKilograms'>;

const maxRatedLoad = 9_999_999;

export const emptyDutyFormValues: DutyFormValues = {
  hoistClass: null,
  designSpectrum: 'L1',
  ratedLoad: '',
  designLifeH: '',
};

function formatRatedLoadInput(ratedLoadKg: number, massFormat: MassFormat): string {
  return formatPlainNumber(massFormat.convertValue(ratedLoadKg, 'kg'));
}

export function createDutyFormValues(rating: DutyRating, massFormat: MassFormat): DutyFormValues {
  return {
    hoistClass: rating.hoistClass,
    designSpectrum: rating.designSpectrum,
    ratedLoad: formatRatedLoadInput(rating.ratedLoadKg, massFormat),
    designLifeH: String(Math.floor(rating.designLifeH)),
  };
}

/** A different class or spectrum prefills the design life from the table. */
export function changeClassification(
  values: DutyFormValues,
  change: Partial<DutyClassification>,
): DutyFormValues {
  const changedValues = { ...values, ...change };
  const { hoistClass, designSpectrum } = changedValues;
  const isUnchanged = hoistClass === values.hoistClass && designSpectrum === values.designSpectrum;
  if (isUnchanged || hoistClass === null) return changedValues;
  return { ...changedValues, designLifeH: String(getTableDesignLifeH(hoistClass, designSpectrum)) };
}

/** The user's text for an invalid design life, or undefined. */
export function validateDesignLife(text: string, classification: DutyClassification) {
  const { hoistClass, designSpectrum } = classification;
  if (hoistClass === null) return undefined;
  const maxH = getTableDesignLifeH(hoistClass, designSpectrum);
  if (/^\d+$/.test(text.trim()) && Number(text) > maxH) {
    const cellName = `${formatHoistClass(hoistClass)} at ${formatLoadSpectrum(designSpectrum)}`;
    return `${cellName} allows at most ${formatHours(maxH)}`;
  }
  return validateWholeNumber(text, 1, maxH);
}

export function validateDutyForm(values: DutyFormValues): DutyFormErrors {
  return omitValidFields<DutyFormValues>({
    hoistClass: values.hoistClass ? undefined : 'Choose the class on the hoist’s nameplate',
    ratedLoad: validateWholeNumber(values.ratedLoad, 1, maxRatedLoad),
    designLifeH: validateDesignLife(values.designLifeH, values),
  });
}

/** `values` must be valid. A rated load that still shows `initialLoadKg` keeps that exact value. */
export function parseDutyForm(
  values: DutyFormValues,
  massFormat: MassFormat,
  initialLoadKg?: number,
): DutyRating {
  const { hoistClass, designSpectrum, ratedLoad } = values;
  const isLoadUnchanged =
    initialLoadKg !== undefined &&
    ratedLoad.trim() === formatRatedLoadInput(initialLoadKg, massFormat);
  const ratedLoadKg = isLoadUnchanged
    ? initialLoadKg
    : massFormat.convertToKilograms(Number(ratedLoad));
  const invalidFields = Object.keys(validateDutyForm(values));
  if (hoistClass === null || invalidFields.length > 0) {
    throw new Error(`parseDutyForm received invalid fields: ${invalidFields.join(', ')}`);
  }
  return { hoistClass, designSpectrum, ratedLoadKg, designLifeH: Number(values.designLifeH) };
}
