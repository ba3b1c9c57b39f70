import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, View, type ViewStyle } from 'react-native';
import { Circle, Marker, Polyline, type LatLng, type MapMarker } from 'react-native-maps';

import { useEasedValue } from '@/components/map/useEasedValue';
import type { MapCircleProps, MapMarkerProps, MapPolylineProps } from '@/services/map';
import { interpolateCoordinate, type Coordinate } from '@/utils/geodesy';

// Fabric sorts siblings by zIndex unless they are static, which would insert one overlay before
// another; see useOverlayList. The map still stacks them by zIndex.
const UNSORTED_STYLE = Platform.select<ViewStyle>({
  android: { position: 'static', alignSelf: 'flex-start' },
});
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMarker({
  coordinate: { lat, lng },
  size,
  accessibilityLabel,
  shouldAnimate = false,
  appearanceKey,
  zIndex,
  children,
}: MapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  // animateMarkerToCoordinate takes the long way across the antimeridian.
  const coordinate = useEasedValue({ lat, lng }, interpolateCoordinate, shouldAnimate);

  useEffect(() => {
    // One frame later, the changed children have been mounted natively.
    const frameId = requestAnimationFrame(() => markerRef.current?.redraw());
    return () => cancelAnimationFrame(frameId);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      style={UNSORTED_STYLE}
      accessibilityLabel={accessibilityLabel}
    >
      {/* Android sizes the bitmap from the first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        className="items-center justify-center"
        style={{ width: size, height: size }}
      >
        {children}
      </View>
    </Marker>
  );
}

/** iOS takes points and rounds a short dash to a dot. Android draws a dot, then a gap in pixels. */
function getDotPattern(width: number): number[] {
  return Platform.OS === 'ios'
    ? [0.01, width * 2]
    : [1, PixelRatio.getPixelSizeForLayoutSize(width)];
}

function crossesAntimeridian(coordinates: readonly Coordinate[]): boolean {
  return coordinates.some(
    ({ lng }, index) => Math.abs(lng - (coordinates[index - 1]?.lng ?? lng)) > 180,
  );
}

export function NativePolyline({
  coordinates,
  color,
  width,
  isDotted,
  zIndex,
}: MapPolylineProps): ReactElement {
  const lineProps = useMemo(
    // A plain MKPolyline goes round the world; MKGeodesicPolyline takes the short way.
    () => ({ coordinates: coordinates.map(toLatLng), geodesic: crossesAntimeridian(coordinates) }),
    [coordinates],
  );
  return (
    <Polyline
      {...lineProps}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? getDotPattern(width) : undefined}
      zIndex={zIndex}
      style={UNSORTED_STYLE}
    />
  );
}

export function NativeCircle({ center, radiusMeters, color }: MapCircleProps): ReactElement {
  return (
    <Circle center={toLatLng(center)} radius={radiusMeters} fillColor={color} strokeColor={color} />
  );
}
