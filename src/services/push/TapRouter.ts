import type { Storage } from 'redux-persist';

import type { PushMessage } from '@/api/generated';

import { Emitter } from './Emitter';
import { MessageIdLog } from './MessageIdLog';
import type { NotificationDisplay } from './notificationDisplay';
import type { PushPayload, Unsubscribe } from './pushServices';

/**
 * Reports each tap once, and holds it until the app is ready to navigate. Android reports a
 * cold-start tap both as an event and as the launch intent, and replays that intent when the app
 * is reopened from the recent apps.
 */
export class TapRouter {
  private readonly taps = new Emitter<PushPayload>();
  private readonly openedMessageLog: MessageIdLog;
  private pendingMessage: PushMessage | null = null;

  constructor(
    private readonly display: NotificationDisplay,
    storage: Storage,
  ) {
    this.openedMessageLog = new MessageIdLog(storage, 'push.openedMessageIds');
    display.setPressListener((message) => void this.openMessage(message));
  }

  subscribe(listener: (payload: PushPayload) => void): Unsubscribe {
    const unsubscribe = this.taps.subscribe(listener);
    void this.openEarlierTap();
    return unsubscribe;
  }

  discardPendingTap(): void {
    this.pendingMessage = null;
  }

  private async openEarlierTap(): Promise<void> {
    const message = this.pendingMessage ?? (await this.display.getLaunchMessage());
    this.pendingMessage = null;
    if (message) await this.openMessage(message);
  }

  private async openMessage(message: PushMessage): Promise<void> {
    if (!this.taps.hasListeners) this.pendingMessage = message;
    else if (await this.openedMessageLog.addIds([message.id])) this.taps.emit(message.payload);
  }
}
