import BigNumber from 'bignumber.js';

import { omitValidFields, type FormErrors } from '../formErrors';
import { validateWholeNumber } from '../wholeNumberInput';
import {
  nominalSpectrumFactors,
  type BaselineInput,
  type BaselineKind,
  type LoadSpectrum,
} from './duty';

export interface BaselineFormValues {
  kind: BaselineKind | null;
  /** For the kind `logbook`. */
  logbookFullLoadH: string;
  /** For the kind `estimate`. */
  pastRunH: string;
  /** For the kind `estimate`: the spectrum of the past use, which may differ from the design's. */
  actualSpectrum: LoadSpectrum | null;
}

export type BaselineFormErrors = FormErrors<BaselineFormValues>;

/** FEM 9.755's factor for use that was estimated instead of recorded. */
export const estimateFactor = 1.2;

const maxHours = 999_999;

export const emptyBaselineFormValues: BaselineFormValues = {
  kind: null,
  logbookFullLoadH: '',
  pastRunH: '',
  actualSpectrum: null,
};

/** Validates only the fields of the chosen kind. */
export function validateBaselineForm(values: BaselineFormValues): BaselineFormErrors {
  switch (values.kind) {
    case null:
      return { kind: 'Choose what is known about the hoist’s use so far' };
    case 'logbook':
      return omitValidFields<BaselineFormValues>({
        logbookFullLoadH: validateWholeNumber(values.logbookFullLoadH, 0, maxHours),
      });
    case 'estimate':
      return omitValidFields<BaselineFormValues>({
        pastRunH: validateWholeNumber(values.pastRunH, 1, maxHours),
        actualSpectrum: values.actualSpectrum ? undefined : 'Choose how hard the hoist has worked',
      });
    case 'new':
    case 'overhaul':
      return {};
  }
}

/** Null while `values` is invalid. */
export function calculateBaselineHours(values: BaselineFormValues): number | null {
  if (Object.keys(validateBaselineForm(values)).length > 0) return null;
  if (values.kind === 'logbook') return Number(values.logbookFullLoadH);
  if (values.kind !== 'estimate' || !values.actualSpectrum) return 0;
  return new BigNumber(Number(values.pastRunH))
    .times(nominalSpectrumFactors[values.actualSpectrum])
    .times(estimateFactor)
    .toNumber();
}

/**
 * `values` must be valid. `date` is today: the module counts use from the moment at which it stores
 * the baseline, so an earlier date would omit the use in between.
 */
export function parseBaselineForm(
  values: BaselineFormValues,
  { id, date }: Pick<BaselineInput, 'id' | 'date'>,
): BaselineInput {
  const baselineFullLoadH = calculateBaselineHours(values);
  if (values.kind === null || baselineFullLoadH === null) {
    const invalidFields = Object.keys(validateBaselineForm(values));
    throw new Error(`parseBaselineForm received invalid fields: ${invalidFields.join(', ')}`);
  }
  return { id, date, kind: values.kind, baselineFullLoadH };
}
