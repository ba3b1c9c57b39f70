import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import { api } from '@/api/api';
import type { Alarm, AlarmType } from '@/api/generated';
import { keepFirstPage, mergeFirstPage, type AlarmList } from '@/utils/alarmList';

import { devicesExpired } from './devicesSlice';

export type AlarmFilter = AlarmType | 'all';

interface AlarmsState {
  lists: Partial<Record<AlarmFilter, AlarmList<Alarm>>>;
  unreadCount: number;
  /** The server's time when `unreadCount` was read. */
  countedAt?: string;
}

const initialState: AlarmsState = { lists: {}, unreadCount: 0 };

/** Reads the lists outside Immer's draft, which would wrap each of thousands of alarms in a proxy. */
function updateLists(
  state: AlarmsState,
  updateList: (list: AlarmList<Alarm>) => AlarmList<Alarm>,
): void {
  for (const [filter, list] of Object.entries(original(state.lists) ?? {})) {
    state.lists[filter as AlarmFilter] = updateList(list);
  }
}

function markAsRead(state: AlarmsState, isAffected: (alarm: Alarm) => boolean): void {
  updateLists(state, (list) => ({
    ...list,
    items: list.items.map((alarm) =>
      !alarm.read && isAffected(alarm) ? { ...alarm, read: true } : alarm,
    ),
  }));
}

function removeAlarms(state: AlarmsState, isRemoved: (alarm: Alarm) => boolean): void {
  updateLists(state, (list) => ({
    ...list,
    items: list.items.filter((alarm) => !isRemoved(alarm)),
  }));
}

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    /** Drops the pages after the first, so that they load again. */
    olderAlarmsDiscarded: (state, { payload: filter }: PayloadAction<AlarmFilter>) => {
      const list = state.lists[filter];
      if (list) state.lists[filter] = keepFirstPage(list);
    },
  },
  extraReducers: (builder) => {
    const { listAlarms, markAlarmRead, markAllAlarmsRead, listDevices } = api.endpoints;
    builder
      .addCase(devicesExpired, (state, { payload: imeis }) => {
        removeAlarms(state, ({ imei }) => imeis.includes(imei));
      })
      .addMatcher(listAlarms.matchFulfilled, (state, { payload, meta }) => {
        const { type, cursor } = meta.arg.originalArgs;
        const filter = type ?? 'all';
        const list = original(state.lists)?.[filter];
        if (!cursor) {
          state.lists[filter] = mergeFirstPage(list, payload);
        } else if (list?.nextCursor === cursor) {
          state.lists[filter] = {
            items: [...list.items, ...payload.items],
            nextCursor: payload.nextCursor,
          };
        }
        if (filter === 'all' && !cursor) {
          state.unreadCount = payload.unreadCount;
          state.countedAt = payload.serverTime;
        }
      })
      .addMatcher(markAlarmRead.matchFulfilled, (state, { meta }) => {
        markAsRead(state, (alarm) => alarm.id === meta.arg.originalArgs.id);
      })
      .addMatcher(markAllAlarmsRead.matchFulfilled, (state) => {
        markAsRead(state, () => true);
        state.unreadCount = 0;
      })
      .addMatcher(listDevices.matchFulfilled, (state, { payload: devices }) => {
        const activeImeis = new Set(
          devices.filter((device) => !device.isExpired).map(({ imei }) => imei),
        );
        removeAlarms(state, ({ imei }) => !activeImeis.has(imei));
      });
  },
  selectors: {
    selectCachedAlarm: (state, alarmId: string) =>
      Object.values(state.lists)
        .map((list) => list.items.find((alarm) => alarm.id === alarmId))
        .find(Boolean),
  },
});

export const { olderAlarmsDiscarded } = alarmsSlice.actions;
export const { selectCachedAlarm } = alarmsSlice.selectors;

/** Writes only the first page of the unfiltered list to the cache storage. */
export const alarmsPersistTransform = createTransform(
  ({ lists: { all }, ...counts }: AlarmsState): AlarmsState => ({
    lists: all ? { all: keepFirstPage(all) } : {},
    ...counts,
  }),
  null,
  { whitelist: [alarmsSlice.name] },
);
