import { useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { shadows } from '@/constants/theme';

import type { PreviewPushServices } from './createPreviewPushServices';

interface NotificationTrayProps {
  pushServices: PreviewPushServices;
}

/** Draws the stand-in display's notifications over the preview, as a phone's banners. */
export function NotificationTray({ pushServices }: NotificationTrayProps): ReactElement | null {
  const display = pushServices.notificationDisplay;
  const notifications = useSyncExternalStore(
    display.changes.subscribe,
    () => display.notifications,
  );
  if (notifications.length === 0) return null;

  return (
    <View role="list" aria-label="Notifications" className="absolute inset-x-2 top-2 gap-2">
      {notifications.map((notification) => (
        <View
          key={notification.id}
          role="listitem"
          className="flex-row items-center rounded-button bg-card"
          style={shadows.floating}
        >
          <Pressable
            role="button"
            onPress={() => display.tapNotification(notification)}
            className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
          >
            <View className="h-10 w-10 items-center justify-center rounded-xl bg-ink">
              <Icon name="motorbike" size={26} color="brand" />
            </View>
            <View className="flex-1">
              <Text variant="strong">{notification.title}</Text>
              {notification.subtitle !== undefined && (
                <Text variant="captionStrong">{notification.subtitle}</Text>
              )}
              <Text variant="caption">{notification.body}</Text>
            </View>
          </Pressable>
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel="Dismiss notification"
            onPress={() => display.dismissNotification(notification)}
          />
        </View>
      ))}
    </View>
  );
}
