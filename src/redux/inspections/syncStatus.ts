import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

type SyncStatus = {
  /** Counts the user's saves, deletions and choices. Each one starts a synchronisation. */
  localChangeCount: number;
  /** By serial: the user's text for why the last synchronisation stopped, or null. */
  errorTexts: Record<string, string | null>;
};

const initialState: SyncStatus = { localChangeCount: 0, errorTexts: {} };

const slice = createSlice({
  name: 'inspectionSync',
  initialState,
  reducers: {
    localChangeStored(state) {
      state.localChangeCount += 1;
    },
    syncFinished(state, action: PayloadAction<{ moduleSerial: string; errorText: string | null }>) {
      state.errorTexts[action.payload.moduleSerial] = action.payload.errorText;
    },
  },
});

export const { localChangeStored, syncFinished } = slice.actions;

export const selectSyncStatus = (state: object) =>
  (state as Record<typeof slice.name, SyncStatus>)[slice.name];

/** Held in memory only, so it has no records to load. */
export const syncStatusSlice = {
  reducerPath: slice.name,
  reducer: (state: unknown, action: UnknownAction) =>
    slice.reducer(state as SyncStatus | undefined, action),
  load: () => () => Promise.resolve(0),
};
