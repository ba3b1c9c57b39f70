import type { ReactElement } from 'react';

import type { Device } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { DeviceMarker } from '@/components/map/DeviceMarker';

import { FindVehicleMap } from './FindVehicleMap';
import { LocationActions } from './LocationActions';
import { getNoRouteReason, LocationStatus } from './LocationStatus';
import { RouteOverlay } from './RouteOverlay';
import { RouteSummary } from './RouteSummary';
import { TargetBanner } from './TargetBanner';
import { useArrival } from './useArrival';
import { useLocationAccess } from './useLocationAccess';
import { usePhonePosition } from './usePhonePosition';
import type { VehicleTarget } from './useVehicleTarget';
import { VehicleActions } from './VehicleActions';
import { VehicleRow } from './VehicleRow';

interface GuidanceViewProps {
  device: Device;
  target: VehicleTarget;
  isReconnecting: boolean;
}

/** The only component that uses the phone's location, mounted once there is a position to go to. */
export function GuidanceView({ device, target, isReconnecting }: GuidanceViewProps): ReactElement {
  const { access, requestAccess, openSettings } = useLocationAccess();
  const { position: phone, hasTimedOut, retry } = usePhonePosition(access);
  const arrival = useArrival(phone, target);
  const noRouteReason = getNoRouteReason(access, hasTimedOut);

  return (
    <FindVehicleMap
      focus={phone ? [phone.coordinate, target.coordinate] : [target.coordinate]}
      banners={<TargetBanner target={target} isReconnecting={isReconnecting} />}
      mapContent={
        <>
          {phone && <RouteOverlay phone={phone} destination={target.coordinate} />}
          <DeviceMarker
            device={device}
            coordinate={target.coordinate}
            status={target.status}
            isStale={target.isStale}
            heading={target.heading}
          />
        </>
      }
    >
      {phone ? (
        <RouteSummary phone={phone} target={target} arrival={arrival} />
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
      {phone?.quality === 'stale' && (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          message="No GPS signal. Using your last location."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      <VehicleRow device={device} target={target} />
      {!phone && (
        <LocationActions
          reason={noRouteReason}
          onRequestAccess={requestAccess}
          onOpenSettings={openSettings}
          onRetry={retry}
        />
      )}
      <VehicleActions
        nickname={device.nickname}
        target={target}
        isPrimary={phone !== null || noRouteReason === 'waiting'}
      />
    </FindVehicleMap>
  );
}
