import type { MapService } from '@/services/map';

import { NativeMapView } from './NativeMapView';
import { OverlayPortal } from './OverlayPortal';
import { NativeCircle, NativeMarker, NativePolyline } from './overlays';
import { useMapKey } from './useMapKey';

export function createNativeMap(mapboxToken: string | undefined): MapService {
  return {
    MapView: function MapView(props) {
      return <NativeMapView key={useMapKey()} {...props} mapboxToken={mapboxToken} />;
    },
    Marker: (props) => (
      <OverlayPortal>
        <NativeMarker {...props} />
      </OverlayPortal>
    ),
    Polyline: (props) => (
      <OverlayPortal>
        <NativePolyline {...props} />
      </OverlayPortal>
    ),
    Circle: (props) => (
      <OverlayPortal>
        <NativeCircle {...props} />
      </OverlayPortal>
    ),
  };
}
