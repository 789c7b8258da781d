import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Storage problems that no form can report, because no user action caused the write. */
export const storageHealthSlice = createSlice({
  name: 'storageHealth',
  initialState: { unreadableRecordCount: 0, isCraneUnsaved: false },
  reducers: {
    unreadableRecordsCounted(state, { payload }: PayloadAction<number>) {
      state.unreadableRecordCount = payload;
    },
    craneSaveFinished(state, { payload }: PayloadAction<{ isSaved: boolean }>) {
      state.isCraneUnsaved = !payload.isSaved;
    },
  },
});
