import { useNavigation } from '@react-navigation/native';

import type { CheckState, DeliveryCheck } from '@/components/DeliveryCheckRow';
import { useServices } from '@/services/ServicesContext';
import { requestNotificationPermission } from '@/store/alertSetupThunks';
import { useAppDispatch } from '@/store/hooks';
import { reportSettingsError } from '@/utils/feedback';

import type { AlertDelivery } from './useAlertDelivery';

const NOTIFICATION_STATES: Record<AlertDelivery['permission'], CheckState> = {
  granted: { icon: 'bell-check', tone: 'success', subtitle: 'Allowed on this phone' },
  muted: {
    icon: 'volume-off',
    tone: 'warning',
    subtitle: 'Silent. Turn their sound on in Settings',
    fixLabel: 'Turn sound on',
  },
  requestable: {
    icon: 'bell-off-outline',
    tone: 'danger',
    subtitle: 'Off. Allow them to hear an alarm',
    fixLabel: 'Allow notifications',
  },
  blocked: {
    icon: 'bell-off-outline',
    tone: 'danger',
    subtitle: 'Blocked. Allow them in Settings',
    fixLabel: 'Open Settings',
  },
};

const BATTERY_STATES = {
  unrestricted: {
    icon: 'battery-check',
    tone: 'success',
    subtitle: 'Sidestand may run in the background',
  },
  batteryRestricted: {
    icon: 'battery-alert-variant-outline',
    tone: 'warning',
    subtitle: 'May delay alerts. Set it to Unrestricted',
    fixLabel: 'Open battery settings',
  },
} satisfies Record<string, CheckState>;

const EMAIL_STATES: Record<AlertDelivery['emailBackup'], CheckState> = {
  on: { icon: 'email-check', tone: 'success', subtitle: 'On for alarms unread after a minute' },
  unconfirmed: {
    icon: 'email-alert-outline',
    tone: 'warning',
    subtitle: 'Confirm your address to turn it on',
    fixLabel: 'Confirm e-mail',
  },
  noAddress: {
    icon: 'email-plus-outline',
    tone: 'warning',
    subtitle: 'Add an address to turn it on',
    fixLabel: 'Add e-mail',
  },
  unavailable: {
    icon: 'email-off-outline',
    tone: 'neutral',
    subtitle: 'Not available on this service',
  },
};

/** The conditions for an alert to arrive, most important first, each with its action. */
export function useDeliveryChecks(delivery: AlertDelivery): DeliveryCheck[] {
  const { permission, backgroundMode, emailBackup } = delivery;
  const { alertSettings } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  const fixNotifications = (): void => {
    if (permission === 'requestable') void dispatch(requestNotificationPermission());
    else reportSettingsError(alertSettings.openNotificationSettings());
  };
  const fixBattery = (): void => reportSettingsError(alertSettings.openBatterySettings());

  const checks: DeliveryCheck[] = [
    {
      title: 'Notifications',
      ...NOTIFICATION_STATES[permission],
      onPress: permission === 'granted' ? undefined : fixNotifications,
    },
  ];
  if (backgroundMode !== 'unavailable') {
    checks.push({
      title: 'Battery use',
      ...BATTERY_STATES[backgroundMode],
      onPress: backgroundMode === 'unrestricted' ? undefined : fixBattery,
    });
  }
  checks.push({
    title: 'E-mail backup',
    ...EMAIL_STATES[emailBackup],
    onPress: emailBackup === 'unavailable' ? undefined : () => navigation.navigate('ConfirmEmail'),
  });
  return checks;
}
