import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import type { DevicePosition } from '@/api/generated';

import { devicesExpired } from './devicesSlice';

export interface PositionSnapshot {
  position: DevicePosition;
  /** The phone's clock at receipt. Only differences from it are used, so its offset cancels out. */
  receivedAtMs: number;
  /** True for a reply from an earlier launch, whose age no clock on the phone can guarantee. */
  isRestored?: boolean;
}

/** The last reply for each device, by IMEI. */
type PositionsState = Partial<Record<string, PositionSnapshot>>;

type RehydrateAction = PayloadAction<{ positions?: Record<string, PositionSnapshot> } | undefined>;

function isRehydrateAction(action: UnknownAction): action is RehydrateAction {
  return action.type === REHYDRATE;
}

export const positionsSlice = createSlice({
  name: 'positions',
  initialState: {} as PositionsState,
  reducers: {},
  extraReducers: (builder) => {
    const { getPosition, listDevices, unbindDevice } = api.endpoints;
    builder
      .addCase(devicesExpired, (state, { payload: imeis }) => {
        for (const imei of imeis) delete state[imei];
      })
      .addMatcher(isRehydrateAction, (state, { payload }) => {
        for (const [imei, snapshot] of Object.entries(payload?.positions ?? {})) {
          state[imei] = { ...snapshot, isRestored: true };
        }
      })
      .addMatcher(getPosition.matchFulfilled, (state, { payload, meta }) => {
        state[meta.arg.originalArgs.imei] = {
          position: payload,
          receivedAtMs: meta.fulfilledTimeStamp,
        };
      })
      .addMatcher(getPosition.matchRejected, (state, { payload, meta }) => {
        if (hasErrorCode(payload, 'service_expired', 'device_not_found')) {
          delete state[meta.arg.originalArgs.imei];
        }
      })
      .addMatcher(unbindDevice.matchFulfilled, (state, { meta }) => {
        delete state[meta.arg.originalArgs.imei];
      })
      .addMatcher(listDevices.matchFulfilled, (state, { payload: devices }) => {
        for (const imei of Object.keys(state)) {
          const isInService = devices.some((device) => device.imei === imei && !device.isExpired);
          if (!isInService) delete state[imei];
        }
      });
  },
});
