import type {
  Alarm,
  Device,
  DevicePosition,
  PushMessage,
  ServerConfig,
  Track,
  User,
} from '@/api/generated';

import { buildUser, TEST_PASSWORD, TEST_TOKEN } from './factories';

/** The stand-in returns this state as a test sets it; it derives no status, total or alarm. */
export interface StandInApiState {
  /** The valid session token, or null once it is revoked. */
  token: string | null;
  password: string;
  user: User;
  serverConfig: ServerConfig;
  devices: Device[];
  /** Provisioned trackers that the account can bind. */
  unboundDevices: Device[];
  positions: Record<string, DevicePosition>;
  tracks: Record<string, Track>;
  /** Newest first. */
  alarms: Alarm[];
  pushMessages: PushMessage[];
}

export function createInitialState(): StandInApiState {
  return {
    token: TEST_TOKEN,
    password: TEST_PASSWORD,
    user: buildUser(),
    serverConfig: { isMailEnabled: true, renewalUrl: 'https://example.com/renew' },
    devices: [],
    unboundDevices: [],
    positions: {},
    tracks: {},
    alarms: [],
    pushMessages: [],
  };
}
