import type { AlertSettings, AlertStatus } from '@/services/push/pushServices';

export interface AlertSettingsStandIn extends AlertSettings {
  /** The app reads this at launch, on return to the foreground and after a permission prompt. */
  status: AlertStatus;
  /** The rider's answer to the permission prompt. */
  isPromptAccepted: boolean;
  openedSettings: ('notifications' | 'battery')[];
}

/** Starts as an Android phone that allows notifications and has no battery restriction. */
export function createAlertSettingsStandIn(): AlertSettingsStandIn {
  const standIn: AlertSettingsStandIn = {
    status: { permission: 'granted', backgroundMode: 'unrestricted' },
    isPromptAccepted: true,
    openedSettings: [],
    getStatus: async () => ({ ...standIn.status }),
    async requestPermission() {
      if (standIn.status.permission === 'requestable' && standIn.isPromptAccepted) {
        standIn.status.permission = 'granted';
      }
    },
    openNotificationSettings: async () => void standIn.openedSettings.push('notifications'),
    openBatterySettings: async () => void standIn.openedSettings.push('battery'),
  };
  return standIn;
}
