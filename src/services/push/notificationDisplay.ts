import type { PushMessage } from '@/api/generated';

export interface LocalNotification {
  /** A notification replaces the displayed one that has the same id, and sounds again. */
  id: string;
  title: string;
  subtitle?: string;
  body: string;
  /** Only urgent notifications sound: on Android's alarm channel, and as time-sensitive on iOS. */
  isUrgent: boolean;
  timestampMs: number;
  /** The message that a tap opens. Without one, a tap only opens the app. */
  message?: PushMessage;
}

export interface NotificationDisplay {
  /** Resolves to false when the system settings forbid the notification. */
  displayNotification(notification: LocalNotification): Promise<boolean>;
  removeNotification(id: string): Promise<void>;
  removeAllNotifications(): Promise<void>;
  /** Sets the one listener for taps. The system may report a tap more than once. */
  setPressListener(listener: (message: PushMessage) => void): void;
  /** Returns the message of the notification whose tap launched the app. */
  getLaunchMessage(): Promise<PushMessage | null>;
}

/** Keeps delivery going while the app is not on screen. Both methods are idempotent. */
export interface BackgroundDelivery {
  start(): Promise<void>;
  stop(): Promise<void>;
}
