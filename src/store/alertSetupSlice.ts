import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertStatus } from '@/services/push/pushServices';

interface AlertSetupState {
  /** Null until the phone's settings have been read. */
  status: AlertStatus | null;
  /** Android does not report whether its prompt was refused, so the app remembers it. */
  isPromptRefused: boolean;
}

const initialState: AlertSetupState = { status: null, isPromptRefused: false };

export const alertSetupSlice = createSlice({
  name: 'alertSetup',
  initialState,
  reducers: {
    alertStatusRead: (state, { payload }: PayloadAction<AlertStatus>) => {
      state.status = payload;
    },
    permissionPromptAnswered: (state, { payload }: PayloadAction<AlertStatus>) => {
      state.status = payload;
      state.isPromptRefused = payload.permission === 'requestable';
    },
  },
});

export const { alertStatusRead, permissionPromptAnswered } = alertSetupSlice.actions;
