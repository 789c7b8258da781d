import * as v from 'valibot';

import { createRecordSlice } from './recordSlice';
import type { RootState } from './store';

const preferencesSchema = v.object({ unitSystem: v.picklist(['metric', 'imperial']) });

type UnitSystem = v.InferOutput<typeof preferencesSchema>['unitSystem'];

const recordId = 'app';

export const preferences = createRecordSlice({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
});

export function selectUnitSystem(state: RootState): UnitSystem {
  return preferences.selectAll(state)[recordId]?.unitSystem ?? 'metric';
}

export const saveUnitSystem = (unitSystem: UnitSystem) =>
  preferences.save(recordId, { unitSystem });
