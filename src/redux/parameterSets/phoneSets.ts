import { createSelector } from '@reduxjs/toolkit';

import { AppError } from '../../utils/appError';
import {
  packedSetSchema,
  packSet,
  sortNewestFirst,
  type ParameterSet,
} from '../../utils/parameterSets/parameterSet';
import { createUniqueName, isNameInUse } from '../../utils/parameterSets/parameterSetName';
import { createRecordSlice } from '../recordSlice';
import type { AppThunk } from '../store';

/** A set belongs to no module, so it outlives the saved module from which it was read. */
export const phoneSets = createRecordSlice({
  name: 'parameterSets',
  version: 1,
  schema: packedSetSchema,
});

/** The newest first. */
export const selectPhoneSets = createSelector([phoneSets.selectAll], (setsById) =>
  sortNewestFirst(Object.values(setsById)),
);

/** Resolves to the set's name on the phone. A set that is there already is left as it is. */
export function addPhoneSet(set: ParameterSet): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    let name = set.name;
    await dispatch(
      phoneSets.update(set.id, (existing) => {
        name = existing?.name ?? createUniqueName(set.name, selectPhoneSets(getState()));
        return existing ?? packSet({ ...set, name });
      }),
    );
    return name;
  };
}

export function renamePhoneSet(id: string, name: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      phoneSets.update(id, (set) => {
        if (isNameInUse(name, selectPhoneSets(getState()), id)) {
          throw new AppError('DUPLICATE_NAME', `A set other than ${id} has the name "${name}"`);
        }
        return set && { ...set, name };
      }),
    );
}
