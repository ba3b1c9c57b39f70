import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DeviceGoneView } from '@/components/DeviceGoneView';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { ALARM_TYPES } from '@/constants/alarmTypes';
import { useDevice } from '@/hooks/useDevice';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';

import { AlertSwitchRow } from './AlertSwitchRow';
import { IdentityCard } from './IdentityCard';
import { ServiceCard } from './ServiceCard';
import { TrackerSettingsCard } from './TrackerSettingsCard';
import { UnbindButton } from './UnbindButton';

export function DeviceSettingsScreen({
  navigation,
  route,
}: ScreenProps<'DeviceSettings'>): ReactElement {
  const device = useDevice(route.params.imei);
  const isOnline = useIsOnline();
  const { error, refetch } = api.useListDevicesQuery();
  const isUnreachable = isOnline && hasErrorCode(error, 'network_error');
  const isOffline = !isOnline || isUnreachable;
  const openHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <ScrollScreen title="Device Settings" onBack={navigation.goBack}>
      {device ? (
        <>
          {!isOnline && <OfflineBanner />}
          {isUnreachable && (
            <Banner
              tone="neutral"
              icon="cloud-off-outline"
              message="No connection to Sidestand."
              action={{ label: 'Retry', onPress: refetch }}
            />
          )}
          <IdentityCard device={device} />
          <TrackerSettingsCard device={device} isDisabled={isOffline} />
          <Card title="Alert me about">
            {ALARM_TYPES.map((type) => (
              <AlertSwitchRow key={type} device={device} type={type} isDisabled={isOffline} />
            ))}
          </Card>
          <ServiceCard device={device} />
          <UnbindButton device={device} isDisabled={isOffline} onUnbind={openHome} />
        </>
      ) : (
        <DeviceGoneView onBack={openHome} />
      )}
    </ScrollScreen>
  );
}
