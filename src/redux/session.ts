import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { idleSessionState, type SessionState } from '../utils/crane/sessionState';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: idleSessionState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<SessionState>) =>
      void Object.assign(state, payload),
  },
});
