import type { PushMessage, PushPlatform } from '@/api/generated';

export type PushPayload = PushMessage['payload'];
export type Unsubscribe = () => void;

/** `connected` follows every connection, so signals sent while the socket was down are covered. */
export type PushSignal = 'connected' | 'alarmsChanged' | 'devicesChanged' | 'sessionRevoked';

export interface PushGateway {
  /** Starts delivery to this phone. `token` is its device token. Failures are retried. */
  register(userId: string, token: string, platform: PushPlatform): Promise<void>;
  /** Stops delivery and removes the displayed notifications. */
  unregister(): Promise<void>;
  /** Reconnects and delivers the queued messages. Resolves to false if that failed. */
  resumeDelivery(): Promise<boolean>;
  /** Calls `listener` after a notification has been displayed. */
  onReceive(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Calls `listener` once per tap, including a tap from before the subscription. */
  onOpen(listener: (payload: PushPayload) => void): Unsubscribe;
  onSignal(listener: (signal: PushSignal) => void): Unsubscribe;
}

export interface AlertStatus {
  /** Only the system settings can change `blocked`. `muted` displays without a sound. */
  permission: 'granted' | 'muted' | 'requestable' | 'blocked';
  /** Whether the socket can stay open behind other apps. It is `unavailable` on iOS. */
  backgroundMode: 'unrestricted' | 'batteryRestricted' | 'unavailable';
}

/** The system settings that decide whether an alert reaches the rider. */
export interface AlertSettings {
  getStatus(): Promise<AlertStatus>;
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
}

export interface PushIdentity {
  deviceToken: string;
  platform: PushPlatform;
}

export interface PushServices {
  pushGateway: PushGateway;
  alertSettings: AlertSettings;
  getPushIdentity(): Promise<PushIdentity>;
}

export function canDisplayNotifications({ permission }: AlertStatus): boolean {
  return permission === 'granted' || permission === 'muted';
}
