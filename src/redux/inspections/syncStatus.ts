import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SyncStatus = {
  /** Counts the user's saves, deletions and choices. Each one starts a synchronisation. */
  localChangeCount: number;
  /** By serial: the user's text for why the last synchronisation stopped, or null. */
  errorTexts: Record<string, string | null>;
};

const initialState: SyncStatus = { localChangeCount: 0, errorTexts: {} };

export const syncStatusSlice = createSlice({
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

export const { localChangeStored, syncFinished } = syncStatusSlice.actions;

export const selectSyncStatus = syncStatusSlice.selectSlice;
