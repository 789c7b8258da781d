import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/createServices';
import { inspectionCursors, inspectionDrafts, inspectionRecords } from './inspections/records';
import { syncStatusSlice } from './inspections/syncStatus';
import { downloadedManuals, loadDownloadedManuals } from './manuals/downloadedManuals';
import { parameterReviews } from './parameters/parameterReviews';
import { phoneSets } from './parameterSets/phoneSets';
import { preferences } from './preferences';
import { savedModules } from './savedModules';
import { sessionSlice } from './session';
import { storageHealthSlice } from './storageHealth';

const createRootReducer = () =>
  combineSlices(
    sessionSlice,
    storageHealthSlice,
    syncStatusSlice,
    savedModules,
    preferences,
    parameterReviews,
    phoneSets,
    inspectionRecords,
    inspectionDrafts,
    inspectionCursors,
    downloadedManuals,
  );

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;

export function createStore(services: Services) {
  return configureStore({
    reducer: createRootReducer(),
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
    const unreadableCounts = await Promise.all([
      dispatch(savedModules.load()),
      dispatch(preferences.load()),
      dispatch(parameterReviews.load()),
      dispatch(phoneSets.load()),
      dispatch(inspectionRecords.load()),
      dispatch(inspectionDrafts.load()),
      dispatch(inspectionCursors.load()),
      dispatch(loadDownloadedManuals()),
    ]);
    const unreadableCount = unreadableCounts.reduce((sum, count) => sum + count, 0);
    dispatch(storageHealthSlice.actions.unreadableRecordsCounted(unreadableCount));
  };
}
