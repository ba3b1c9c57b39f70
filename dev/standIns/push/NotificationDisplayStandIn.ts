import type { PushMessage } from '@/api/generated';
import { Emitter } from '@/services/push/Emitter';
import type { LocalNotification, NotificationDisplay } from '@/services/push/notificationDisplay';
import { canDisplayNotifications, type AlertSettings } from '@/services/push/pushServices';

/** The phone's notification centre, in memory. */
export class NotificationDisplayStandIn implements NotificationDisplay {
  /** The notifications on screen, newest first. */
  notifications: LocalNotification[] = [];
  /** Every notification that has sounded, oldest first. */
  readonly soundedNotifications: LocalNotification[] = [];
  launchMessage: PushMessage | null = null;
  readonly changes = new Emitter<void>();
  private pressListener: ((message: PushMessage) => void) | undefined;

  constructor(private readonly alertSettings: AlertSettings) {}

  async displayNotification(notification: LocalNotification): Promise<boolean> {
    if (!canDisplayNotifications(await this.alertSettings.getStatus())) return false;
    this.soundedNotifications.push(notification);
    this.dismissNotification(notification);
    this.setNotifications([notification, ...this.notifications]);
    return true;
  }

  async removeNotification(id: string): Promise<void> {
    this.dismissNotification({ id });
  }

  async removeAllNotifications(): Promise<void> {
    this.setNotifications([]);
  }

  setPressListener(listener: (message: PushMessage) => void): void {
    this.pressListener = listener;
  }

  async getLaunchMessage(): Promise<PushMessage | null> {
    return this.launchMessage;
  }

  tapNotification(notification: LocalNotification): void {
    this.dismissNotification(notification);
    if (notification.message) this.pressListener?.(notification.message);
  }

  dismissNotification({ id }: Pick<LocalNotification, 'id'>): void {
    this.setNotifications(this.notifications.filter((notification) => notification.id !== id));
  }

  private setNotifications(notifications: LocalNotification[]): void {
    this.notifications = notifications;
    this.changes.emit();
  }
}
