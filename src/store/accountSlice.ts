import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/api';
import type { ServerConfig, User } from '@/api/generated';

interface AccountState {
  user: User | null;
  serverConfig: ServerConfig | null;
}

const initialState: AccountState = { user: null, serverConfig: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userReceived: (state, { payload }: PayloadAction<User>) => {
      state.user = payload;
    },
  },
  extraReducers: (builder) => {
    const { getAccount, updateAccount, getServerConfig } = api.endpoints;
    builder
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (state, { payload }) => {
          state.user = payload;
        },
      )
      .addMatcher(getServerConfig.matchFulfilled, (state, { payload }) => {
        state.serverConfig = payload;
      });
  },
});

export const { userReceived } = accountSlice.actions;
