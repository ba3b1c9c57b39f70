import { combineSlices, type Reducer } from '@reduxjs/toolkit';

import { api } from '@/api/api';
import { sessionEnded } from '@/api/baseApi';

import { accountSlice } from './accountSlice';
import { alarmsSlice } from './alarmsSlice';
import { alertSetupSlice } from './alertSetupSlice';
import { devicesSlice } from './devicesSlice';
import { positionsSlice } from './positionsSlice';
import { sessionSlice } from './sessionSlice';

/** The slices that are written to the cache storage and shown on a cold start. */
export const PERSISTED_SLICES = [
  accountSlice,
  devicesSlice,
  positionsSlice,
  alarmsSlice,
  alertSetupSlice,
] as const;

const combinedReducer = combineSlices(api, sessionSlice, ...PERSISTED_SLICES);

export type RootState = ReturnType<typeof combinedReducer>;

/** Resets every slice when the session ends. The API slice is kept for its own reset action. */
export const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(sessionEnded.match(action) ? { api: state?.api } : state, action);
