import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { Device } from '@/api/generated';
import { DeviceGoneView } from '@/components/DeviceGoneView';
import { ErrorView } from '@/components/ErrorView';
import { MessagePage } from '@/components/MessagePage';
import { MessageView } from '@/components/MessageView';
import { ServiceExpiredView } from '@/components/ServiceExpiredView';
import { useDevice } from '@/hooks/useDevice';
import { usePositionPolling } from '@/hooks/usePositionPolling';
import { useRenewService } from '@/hooks/useRenewService';
import type { ScreenProps } from '@/navigation/types';

import { SCREEN_TITLE } from './FindVehicleMap';
import { GuidanceView } from './GuidanceView';
import { LoadingView } from './LoadingView';
import { useLocationAccess } from './useLocationAccess';
import { useVehicleTarget } from './useVehicleTarget';

function DeviceGonePage(): ReactElement {
  const navigation = useNavigation();
  return (
    <MessagePage title={SCREEN_TITLE}>
      <DeviceGoneView onBack={navigation.goBack} />
    </MessagePage>
  );
}

function DeviceView({ device }: { device: Device }): ReactElement {
  // Polling continues after expiry, so that a renewal restores the screen.
  const { snapshot, isReconnecting, isStale, error, refresh } = usePositionPolling(device.imei);
  const target = useVehicleTarget(device, snapshot, isStale);
  const locationAccess = useLocationAccess({ isEnabled: !device.isExpired });
  const renewService = useRenewService();

  if (hasErrorCode(error, 'device_not_found')) return <DeviceGonePage />;
  if (device.isExpired) {
    return (
      <MessagePage title={SCREEN_TITLE}>
        <ServiceExpiredView onRenew={renewService} />
      </MessagePage>
    );
  }
  if (target) {
    return (
      <GuidanceView
        device={device}
        target={target}
        isReconnecting={isReconnecting}
        locationAccess={locationAccess}
      />
    );
  }
  if (error !== undefined) {
    return (
      <MessagePage title={SCREEN_TITLE}>
        <ErrorView
          title="Couldn’t get your bike’s position"
          message={getErrorMessage(error)}
          onRetry={refresh}
        />
      </MessagePage>
    );
  }
  if (!snapshot) return <LoadingView />;
  return (
    <MessagePage title={SCREEN_TITLE}>
      <MessageView
        icon="satellite-variant"
        title="No position yet"
        message={`${device.nickname} hasn’t reported where it is. The route appears here as soon as its tracker gets a GPS fix.`}
      />
    </MessagePage>
  );
}

export function FindVehicleScreen({ route }: ScreenProps<'FindVehicle'>): ReactElement {
  const device = useDevice(route.params.imei);
  return device ? <DeviceView key={device.imei} device={device} /> : <DeviceGonePage />;
}
