import { generatedApi } from './generated';

/** The generated endpoints, with the cached data that each mutation outdates. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    listDevices: { providesTags: ['Devices'] },
    bindDevice: { invalidatesTags: ['Devices'] },
    updateDevice: { invalidatesTags: ['Devices', 'Alarms'] },
    unbindDevice: { invalidatesTags: ['Devices', 'Alarms'] },
    createCommand: { invalidatesTags: ['Devices'] },
    // Older pages are requested once, so only a first page is refetched.
    listAlarms: { providesTags: (_page, _error, { cursor }) => (cursor ? [] : ['Alarms']) },
    getAlarm: { providesTags: ['Alarms'], keepUnusedDataFor: 0 },
    markAlarmRead: { invalidatesTags: (_result, error) => (error ? [] : ['Alarms']) },
    markAllAlarmsRead: { invalidatesTags: ['Alarms'] },
  },
});
