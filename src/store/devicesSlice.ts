import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import type { Device } from '@/api/generated';

interface DevicesState {
  /** Null until the list has loaded once, so a failed request never reads as "no devices". */
  items: Device[] | null;
  selectedImei: string | null;
}

const initialState: DevicesState = { items: null, selectedImei: null };

function findDevice(state: DevicesState, imei: string | null): Device | undefined {
  return state.items?.find((device) => device.imei === imei);
}

function markAsExpired(device: Device | undefined): void {
  if (device) Object.assign(device, { isExpired: true, lat: null, lng: null, address: null });
}

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    devicesExpired: (state, { payload: imeis }: PayloadAction<string[]>) => {
      for (const imei of imeis) markAsExpired(findDevice(state, imei));
    },
    deviceSelected: (state, { payload: imei }: PayloadAction<string>) => {
      state.selectedImei = imei;
    },
  },
  extraReducers: (builder) => {
    const { listDevices, bindDevice, updateDevice, unbindDevice, createCommand, getPosition } =
      api.endpoints;
    builder
      .addMatcher(listDevices.matchFulfilled, (state, { payload }) => {
        state.items = payload;
      })
      .addMatcher(bindDevice.matchFulfilled, (state, { payload }) => {
        if (!findDevice(state, payload.imei)) state.items = [...(state.items ?? []), payload];
        state.selectedImei = payload.imei;
      })
      .addMatcher(updateDevice.matchFulfilled, (state, { payload }) => {
        const device = findDevice(state, payload.imei);
        if (device) Object.assign(device, payload);
      })
      .addMatcher(unbindDevice.matchFulfilled, (state, { meta }) => {
        const { imei } = meta.arg.originalArgs;
        state.items = state.items?.filter((device) => device.imei !== imei) ?? null;
      })
      .addMatcher(createCommand.matchFulfilled, (state, { payload: command }) => {
        const device = findDevice(state, command.imei);
        // The list can deliver the acknowledged command before this reply arrives.
        if (!device || device.latestCommands.some(({ id }) => id === command.id)) return;
        device.latestCommands = [
          ...device.latestCommands.filter(({ kind }) => kind !== command.kind),
          command,
        ];
      })
      .addMatcher(getPosition.matchRejected, (state, { payload, meta }) => {
        if (hasErrorCode(payload, 'service_expired'))
          markAsExpired(findDevice(state, meta.arg.originalArgs.imei));
      });
  },
  selectors: {
    selectDevices: (state) => state.items,
    selectDevice: findDevice,
    selectSelectedDevice: (state) => findDevice(state, state.selectedImei) ?? state.items?.[0],
  },
});

export const { deviceSelected, devicesExpired } = devicesSlice.actions;
export const { selectDevices, selectDevice, selectSelectedDevice } = devicesSlice.selectors;
