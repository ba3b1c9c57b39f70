import type { AxiosInstance } from 'axios';
import { getCalendars } from 'expo-localization';

import type { PushMessage } from '@/api/generated';

import type { PushIdentity } from './pushServices';

export interface PushApi {
  registerPhone(identity: PushIdentity): Promise<void>;
  listMessages(): Promise<PushMessage[]>;
  acknowledgeMessage(messageId: string): Promise<void>;
}

/** Bypasses RTK Query, since a background launch has no store. */
export function createPushApi(
  httpClient: AxiosInstance,
  sessionToken: string,
  signal: AbortSignal,
): PushApi {
  const config = { headers: { Authorization: `Bearer ${sessionToken}` }, signal };
  return {
    async registerPhone(identity) {
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      await httpClient.put('/push/registration', { ...identity, timeZone }, config);
    },
    async listMessages() {
      return (await httpClient.get<PushMessage[]>('/push/messages', config)).data;
    },
    async acknowledgeMessage(messageId) {
      await httpClient.post(`/push/messages/${messageId}/ack`, undefined, config);
    },
  };
}
