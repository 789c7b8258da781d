import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordKind } from '../utils/recordKind';
import type { AppThunk } from './store';

export type RecordsById<Value> = Readonly<Record<string, Value>>;

/** A slice that mirrors the stored records of one kind. The store is written before the state. */
export function createRecordSlice<Value, Name extends string>(kind: RecordKind<Value, Name>) {
  const slice = createSlice({
    name: kind.name,
    initialState: {} as RecordsById<unknown>,
    reducers: {
      recordsLoaded: (_state, { payload }: PayloadAction<RecordsById<Value>>) => payload,
      recordChanged(state, { payload }: PayloadAction<{ id: string; value: Value | null }>) {
        if (payload.value === null) delete state[payload.id];
        else state[payload.id] = payload.value;
      },
    },
  });

  // The reducer only ever stores `Value`. Its state is `unknown` because immer cannot draft a generic.
  const selectAll = (state: object) => (state as Record<Name, RecordsById<Value>>)[kind.name];

  /** Resolves to the number of records that could not be read. */
  function load(): AppThunk<Promise<number>> {
    return async (dispatch, _getState, { records }) => {
      const loaded = await records.loadAll(kind);
      dispatch(slice.actions.recordsLoaded(loaded.records));
      return loaded.unreadableCount;
    };
  }

  /**
   * Replaces a record with the result of `getNext`; null is "no record" on both sides. Updates run
   * one at a time, so none is lost. A failed write rejects and leaves the state unchanged.
   */
  function update(
    id: string,
    getNext: (current: Value | null) => Value | null,
  ): AppThunk<Promise<void>> {
    return (dispatch, getState, { records }) =>
      records.runExclusive(async () => {
        const current = selectAll(getState())[id] ?? null;
        const value = getNext(current);
        if (value === current) return;
        await records.write(kind, id, value);
        dispatch(slice.actions.recordChanged({ id, value }));
      });
  }

  return {
    reducerPath: kind.name,
    reducer: slice.reducer,
    recordChanged: slice.actions.recordChanged,
    selectAll,
    load,
    update,
    save: (id: string, value: Value) => update(id, () => value),
    remove: (id: string) => update(id, () => null),
  };
}

/** What the store needs of a record slice. */
export type LoadableSlice = Pick<
  ReturnType<typeof createRecordSlice<unknown, string>>,
  'reducerPath' | 'reducer' | 'load'
>;
