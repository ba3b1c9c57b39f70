// Notifee 9 is no longer maintained. This is its only import, so a fork can replace it here.
export {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  default as notifee,
  EventType,
  IOSNotificationSetting,
  type AndroidChannel,
  type Event as NotifeeEvent,
  type Notification as NotifeeNotification,
} from '@notifee/react-native';
