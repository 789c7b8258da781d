import {
  createSlice,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/createServices';
import type { RecordKind } from '../utils/recordKind';

type RecordsById<Value> = Readonly<Record<string, Value>>;

/** Returns the record that replaces `current`. Null is "no record" on both sides. */
export type RecordUpdater<Value> = (current: Value | null) => Value | null;

/** A slice that mirrors the stored records of one kind. The store is written before the state. */
export function createRecordSlice<Value, Name extends string>(kind: RecordKind<Value, Name>) {
  // `RootState` is inferred from the slices, so a slice can name only its own part of it.
  type State = Record<Name, RecordsById<Value>>;
  type SliceThunk<Result> = ThunkAction<Promise<Result>, State, Services, UnknownAction>;

  const slice = createSlice({
    name: kind.name,
    initialState: {} as RecordsById<Value>,
    reducers: {
      recordsLoaded: (_state, { payload }: PayloadAction<RecordsById<Value>>) => payload,
      /** Null removes a record. */
      recordsChanged(state, { payload }: PayloadAction<RecordsById<Value | null>>) {
        for (const [id, value] of Object.entries(payload)) {
          if (value === null) delete state[id];
          else Object.assign(state, { [id]: value });
        }
      },
    },
  });

  const selectAll = (state: State): RecordsById<Value> => state[kind.name];

  /** Resolves to the number of records that could not be read. */
  function load(): SliceThunk<number> {
    return async (dispatch, _getState, { records }) => {
      const loaded = await records.loadAll(kind);
      dispatch(slice.actions.recordsLoaded(loaded.records));
      return loaded.unreadableCount;
    };
  }

  /** Updates run one at a time, so none is lost. A failed write rejects and changes no state. */
  function update(id: string, getNext: RecordUpdater<Value>): SliceThunk<void> {
    return (dispatch, getState, { records }) =>
      records.runExclusive(async () => {
        const current = selectAll(getState())[id] ?? null;
        const value = getNext(current);
        if (value === current) return;
        await records.write(kind, id, value);
        dispatch(slice.actions.recordsChanged({ [id]: value }));
      });
  }

  return {
    kind,
    reducerPath: kind.name,
    reducer: slice.reducer,
    recordsChanged: slice.actions.recordsChanged,
    selectAll,
    load,
    update,
    save: (id: string, value: Value) => update(id, () => value),
    remove: (id: string) => update(id, () => null),
  };
}
