import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/createServices';
import { inspectionSlices } from './inspections/slices';
import { manualSlices } from './manuals/slices';
import { parameterSlices } from './parameters/slices';
import { parameterSetSlices } from './parameterSets/slices';
import { preferences } from './preferences';
import type { LoadableSlice } from './recordSlice';
import { savedModules } from './savedModules';
import { sessionSlice } from './session';
import { storageHealthSlice } from './storageHealth';

const recordSlices: LoadableSlice[] = [
  savedModules,
  preferences,
  ...parameterSlices,
  ...parameterSetSlices,
  ...inspectionSlices,
  ...manualSlices,
];

/** Records are read through their slice's `selectAll`. */
export interface RootState {
  session: ReturnType<typeof sessionSlice.reducer>;
  storageHealth: ReturnType<typeof storageHealthSlice.reducer>;
}

export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;

export function createStore(services: Services) {
  const recordReducers: object = Object.fromEntries(
    recordSlices.map((slice) => [slice.reducerPath, slice.reducer]),
  );
  return configureStore({
    reducer: {
      ...recordReducers,
      session: sessionSlice.reducer,
      storageHealth: storageHealthSlice.reducer,
    },
    // Both development checks walk every stored parameter set on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;

export function loadStoredRecords(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const unreadableCounts = await Promise.all(recordSlices.map((slice) => dispatch(slice.load())));
    const unreadableCount = unreadableCounts.reduce((sum, count) => sum + count, 0);
    dispatch(storageHealthSlice.actions.unreadableRecordsCounted(unreadableCount));
  };
}
