import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';

import type { MapViewProps } from '@/services/map';
import type { MapSize } from '@/utils/mapCamera';

import { getFocusRegion } from './getFocusRegion';
import { MapboxAttribution } from './MapboxAttribution';
import { OverlayPortalContext, useOverlayList } from './OverlayPortal';
import { useRegionFraming } from './useRegionFraming';

/** Shown without a focus, so that the previous subject's street does not stay on screen. */
const WORLD_REGION = { latitude: 20, longitude: 0, latitudeDelta: 100, longitudeDelta: 140 };
const TILE_URL = 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x';

/** Without `mapboxToken`, the platform's own base map shows. */
export function NativeMapView({
  focus,
  isFollowing,
  insets: { top, bottom },
  onPan,
  mapboxToken,
  children,
}: MapViewProps & { mapboxToken: string | undefined }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState<MapSize | null>(null);
  const [overlays, setOverlay] = useOverlayList();

  // Both platforms fit a region inside mapPadding, which also keeps their logos above the sheet.
  const region = useMemo(() => {
    const visibleHeight = size ? size.height - top - bottom : 0;
    if (!size || visibleHeight <= 0) return null;
    return getFocusRegion(focus, { width: size.width, height: visibleHeight }) ?? WORLD_REGION;
  }, [focus, size, top, bottom]);

  useRegionFraming(mapRef, isReady ? region : null, isFollowing);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        mapType={mapboxToken && Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle="light"
        // Android throws when the padding changes between layout and onMapReady.
        mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
        // North stays up, so that a marker's heading arrow is true.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        // Apple Maps reports no isGesture, and Google Maps no drag for a pinch about a fixed centre.
        onPanDrag={onPan}
        onDoublePress={onPan}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onPan()}
      >
        {mapboxToken ? (
          <UrlTile
            urlTemplate={`${TILE_URL}?access_token=${encodeURIComponent(mapboxToken)}`}
            shouldReplaceMapContent
            zIndex={-1}
          />
        ) : null}
        {overlays}
      </MapView>
      <OverlayPortalContext value={setOverlay}>{children}</OverlayPortalContext>
      {mapboxToken ? <MapboxAttribution bottomInset={bottom} /> : null}
    </View>
  );
}
