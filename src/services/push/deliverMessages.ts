import type { PushMessage } from '@/api/generated';

import { buildNotification } from './buildNotification';
import type { MessageIdLog } from './MessageIdLog';
import type { LocalNotification, NotificationDisplay } from './notificationDisplay';
import type { PushApi } from './pushApi';

/** `GET /push/messages` returns at most this many messages. */
const PAGE_SIZE = 100;

export interface DeliveryOptions {
  display: NotificationDisplay;
  displayedMessageLog: MessageIdLog;
  onDisplayed: (message: PushMessage) => void;
}

interface MessageGroup {
  messageIds: string[];
  newestMessage: PushMessage;
  notification: LocalNotification;
}

/** Groups the messages that share a notification, so that a backlog sounds once per group. */
function groupMessages(messages: PushMessage[]): MessageGroup[] {
  const groups = new Map<string, MessageGroup>();
  for (const message of messages) {
    const notification = buildNotification(message);
    const group = groups.get(notification.id);
    const isNewest = !group || notification.timestampMs >= group.notification.timestampMs;
    groups.set(notification.id, {
      ...(isNewest ? { newestMessage: message, notification } : group),
      messageIds: [...(group?.messageIds ?? []), message.id],
    });
  }
  return [...groups.values()];
}

async function displayGroup(group: MessageGroup, options: DeliveryOptions): Promise<void> {
  if (!(await options.display.displayNotification(group.notification))) return;
  await options.displayedMessageLog.addIds(group.messageIds);
  options.onDisplayed(group.newestMessage);
}

/** Returns the number of messages that left the queue. */
async function deliverPage(
  messages: PushMessage[],
  pushApi: PushApi,
  options: DeliveryOptions,
): Promise<number> {
  const previousIds = await options.displayedMessageLog.getIds();
  const groups = groupMessages(messages.filter(({ id }) => !previousIds.has(id)));
  const displayResults = await Promise.allSettled(
    groups.map((group) => displayGroup(group, options)),
  );

  const displayedIds = await options.displayedMessageLog.getIds();
  const displayedMessages = messages.filter(({ id }) => displayedIds.has(id));
  await Promise.all(displayedMessages.map(({ id }) => pushApi.acknowledgeMessage(id)));

  const failure = displayResults.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return displayedMessages.length;
}

/**
 * Fetches, displays and acknowledges the queued messages. A message is acknowledged only after it
 * has been displayed, and logged in between so that a lost acknowledgement does not repeat it.
 */
export async function deliverMessages(pushApi: PushApi, options: DeliveryOptions): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) {
    const messages = await pushApi.listMessages();
    const deliveredCount = await deliverPage(messages, pushApi, options);
    hasNextPage = messages.length === PAGE_SIZE && deliveredCount > 0;
  }
}
