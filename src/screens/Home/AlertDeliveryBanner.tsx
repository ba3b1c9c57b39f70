import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useAlertDelivery, type AlertDelivery } from '@/hooks/useAlertDelivery';
import { canDisplayNotifications } from '@/services/push/pushServices';

function getDeliveryWarning(delivery: AlertDelivery): string | null {
  if (delivery.emailBackup === 'on') return null;
  if (!canDisplayNotifications(delivery)) return 'Alerts are off';
  if (delivery.permission === 'muted') return 'Alerts are silent';
  if (delivery.backgroundMode === 'unavailable') return 'Alerts need the app open';
  return delivery.backgroundMode === 'batteryRestricted' ? 'Alerts may be late' : null;
}

/** Warns while neither a notification nor an e-mail can be relied on to reach a closed app. */
export function AlertDeliveryBanner(): ReactElement | null {
  const navigation = useNavigation();
  const delivery = useAlertDelivery();
  const warning = delivery && getDeliveryWarning(delivery);
  if (!warning) return null;

  return (
    <Banner
      isFloating
      tone="warning"
      icon="bell-alert-outline"
      message={warning}
      action={{ label: 'Set up', onPress: () => navigation.navigate('AlertSetup') }}
    />
  );
}
