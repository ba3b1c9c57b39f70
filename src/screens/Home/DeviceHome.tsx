import { useMemo, type ReactElement, type ReactNode } from 'react';

import type { Device } from '@/api/generated';
import { FindVehicleButton } from '@/components/FindVehicleButton';
import { DeviceMarker } from '@/components/map/DeviceMarker';
import { MapScreen } from '@/components/map/MapScreen';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { usePositionPolling } from '@/hooks/usePositionPolling';
import { getCoordinate } from '@/utils/geodesy';

import { AlertDeliveryBanner } from './AlertDeliveryBanner';
import { CompactDeviceActions } from './CompactDeviceActions';
import { DeviceShortcuts } from './DeviceShortcuts';
import { ExpiredHome } from './ExpiredHome';
import { ExpiryBanner } from './ExpiryBanner';
import { StatusCardSkeleton } from './HomeSkeleton';
import { PositionError } from './PositionError';
import { ReconnectingBanner } from './ReconnectingBanner';
import { StatusCard } from './StatusCard';

interface DeviceHomeProps {
  device: Device;
  header: ReactNode;
}

export function DeviceHome({ device, header }: DeviceHomeProps): ReactElement {
  const { imei } = device;
  // In a short window the sheet scrolls, so the actions are pinned below it.
  const isCompact = useIsShortWindow();
  // Polling continues after expiry, which is how a renewal is noticed.
  const { snapshot, isReconnecting, isStale, error, refresh } = usePositionPolling(imei);
  const position = snapshot?.position;
  const coordinate = useMemo(() => position && getCoordinate(position), [position]);
  const focus = useMemo(() => (coordinate ? [coordinate] : []), [coordinate]);

  if (device.isExpired) return <ExpiredHome device={device} header={header} />;

  return (
    <MapScreen
      isAboveTabBar
      focus={focus}
      focusKey={imei}
      followButton={{ icon: 'crosshairs-gps', accessibilityLabel: 'Follow the bike' }}
      header={header}
      banners={
        <>
          {snapshot && isReconnecting && <ReconnectingBanner snapshot={snapshot} />}
          <AlertDeliveryBanner />
          <ExpiryBanner device={device} />
        </>
      }
      mapContent={
        position &&
        coordinate && (
          <DeviceMarker
            key={imei}
            device={device}
            coordinate={coordinate}
            status={position.status}
            heading={position.heading}
            isStale={isStale}
          />
        )
      }
      footer={isCompact && <CompactDeviceActions imei={imei} />}
    >
      {snapshot && <StatusCard device={device} snapshot={snapshot} isStale={isStale} />}
      {!snapshot &&
        (error ? <PositionError error={error} onRetry={refresh} /> : <StatusCardSkeleton />)}
      {!isCompact && <FindVehicleButton imei={imei} />}
      {!isCompact && <DeviceShortcuts imei={imei} />}
    </MapScreen>
  );
}
