import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '@/api/baseApi';

interface SessionState {
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  /** Held in memory here and in the secure store; never written to the cache storage. */
  token: string | null;
  /** True from a sign-in on this launch until the device list has been checked. */
  isNewSignIn: boolean;
}

const initialState: SessionState = { status: 'restoring', token: null, isNewSignIn: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload: token }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      token,
      isNewSignIn: false,
    }),
    sessionStarted: (_state, { payload }: PayloadAction<{ token: string }>): SessionState => ({
      status: 'signedIn',
      token: payload.token,
      isNewSignIn: true,
    }),
    sessionRestoreFailed: (state) => {
      state.status = 'restoreFailed';
    },
    newSignInHandled: (state) => {
      state.isNewSignIn = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (): SessionState => ({ ...initialState, status: 'signedOut' }));
  },
});

export const { sessionRestored, sessionRestoreFailed, sessionStarted, newSignInHandled } =
  sessionSlice.actions;
