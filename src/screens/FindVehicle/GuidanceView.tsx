import type { ReactElement } from 'react';

import type { Device } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { DeviceMarker } from '@/components/map/DeviceMarker';
import { useIsShortWindow } from '@/components/useIsShortWindow';

import { FindVehicleMap } from './FindVehicleMap';
import { LocationActions } from './LocationActions';
import { LocationStatus } from './LocationStatus';
import { getNoRouteReason } from './noRouteReason';
import { RouteOverlay } from './RouteOverlay';
import { RouteSummary } from './RouteSummary';
import { TargetBanner } from './TargetBanner';
import { useArrival } from './useArrival';
import type { LocationAccessControls } from './useLocationAccess';
import { usePhonePosition } from './usePhonePosition';
import type { VehicleTarget } from './useVehicleTarget';
import { VehicleActions } from './VehicleActions';
import { VehicleRow } from './VehicleRow';

interface GuidanceViewProps {
  device: Device;
  target: VehicleTarget;
  isReconnecting: boolean;
  locationAccess: LocationAccessControls;
}

/** The only component that uses the phone's location, mounted once there is a position to go to. */
export function GuidanceView({
  device,
  target,
  isReconnecting,
  locationAccess,
}: GuidanceViewProps): ReactElement {
  const { access, requestAccess, openSettings } = locationAccess;
  const { phonePosition, hasTimedOut, restartTracking } = usePhonePosition(access);
  const arrival = useArrival(phonePosition, target);
  const noRouteReason = getNoRouteReason(access, hasTimedOut);
  // In a short window the sheet scrolls, so its buttons come first or are pinned below it.
  const isCompact = useIsShortWindow();

  const locationActions = !phonePosition && (
    <LocationActions
      reason={noRouteReason}
      onRequestAccess={requestAccess}
      onOpenSettings={openSettings}
      onRetry={restartTracking}
    />
  );
  const vehicleActions = (
    <VehicleActions
      nickname={device.nickname}
      target={target}
      isPrimary={phonePosition !== null || noRouteReason === 'waiting'}
    />
  );

  return (
    <FindVehicleMap
      footer={isCompact && vehicleActions}
      focus={phonePosition ? [phonePosition.coordinate, target.coordinate] : [target.coordinate]}
      banners={<TargetBanner target={target} isReconnecting={isReconnecting} />}
      mapContent={
        <>
          {phonePosition && (
            <RouteOverlay phonePosition={phonePosition} destination={target.coordinate} />
          )}
          <DeviceMarker
            device={device}
            coordinate={target.coordinate}
            status={target.status}
            isStale={target.isStatusStale}
            heading={target.heading}
          />
        </>
      }
    >
      {phonePosition ? (
        <RouteSummary phonePosition={phonePosition} target={target} arrival={arrival} />
      ) : (
        <LocationStatus reason={noRouteReason} />
      )}
      {access === 'approximate' && (
        <Banner
          tone="warning"
          icon="crosshairs"
          message="Precise location is off for Sidestand."
          action={{ label: 'Settings', onPress: openSettings }}
        />
      )}
      {phonePosition?.quality === 'stale' && (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          message="No GPS signal. Using your last location."
          action={{ label: 'Retry', onPress: restartTracking }}
        />
      )}
      {isCompact && locationActions}
      <VehicleRow device={device} target={target} />
      {!isCompact && locationActions}
      {!isCompact && vehicleActions}
    </FindVehicleMap>
  );
}
