import type { Alarm, AlarmPage } from '@/api/generated';

import { createErrorResponse, NO_CONTENT, type Routes } from '../route';

function markAsRead(alarms: Alarm[]): void {
  for (const alarm of alarms) alarm.read = true;
}

export const alarmRoutes: Routes = {
  'GET /alarms': (state, { query }) => {
    const alarms = state.alarms.filter(({ type }) => !query.type || type === query.type);
    // The cursor is the id of the previous page's last alarm.
    const startIndex = alarms.findIndex(({ id }) => id === query.cursor) + 1;
    const endIndex = startIndex + Number(query.limit);
    const body: AlarmPage = {
      items: alarms.slice(startIndex, endIndex),
      nextCursor: endIndex < alarms.length ? alarms[endIndex - 1]!.id : null,
      unreadCount: state.alarms.filter(({ read }) => !read).length,
      serverTime: new Date().toISOString(),
    };
    return { status: 200, body };
  },

  'GET /alarms/:id': (state, { id }) => {
    const alarm = state.alarms.find((candidate) => candidate.id === id);
    return alarm ? { status: 200, body: alarm } : createErrorResponse(404, 'alarm_not_found');
  },

  'POST /alarms/:id/read': (state, { id }) => {
    markAsRead(state.alarms.filter((alarm) => alarm.id === id));
    return NO_CONTENT;
  },

  'POST /alarms/read-all': (state) => {
    markAsRead(state.alarms);
    return NO_CONTENT;
  },
};
