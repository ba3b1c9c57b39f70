import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useEasedValue } from '@/components/map/useEasedValue';
import type { MapCircleProps, MapMarkerProps, MapPolylineProps } from '@/services/map';
import { getDestination, interpolateCoordinate } from '@/utils/geodesy';

import { getViewPoint, useOverlayRecord, ViewportContext, type MapViewport } from './mapContext';
import { formatPath } from './town';

/** Both phones draw every marker above every line. */
const MARKER_BASE_Z_INDEX = 100;

export function StandInMarker({
  coordinate: { lat, lng },
  size,
  accessibilityLabel,
  shouldAnimate = false,
  zIndex = 0,
  children,
}: MapMarkerProps): ReactElement {
  const viewport = use(ViewportContext);
  useOverlayRecord({ kind: 'marker', label: accessibilityLabel, coordinates: [{ lat, lng }] });
  const coordinate = useEasedValue(
    { lat, lng },
    interpolateCoordinate,
    shouldAnimate && !!viewport,
  );
  const { x, y } = viewport ? getViewPoint(viewport, coordinate) : { x: -size, y: -size };

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="absolute items-center justify-center"
      style={{
        left: x - size / 2,
        top: y - size / 2,
        width: size,
        height: size,
        zIndex: MARKER_BASE_Z_INDEX + zIndex,
      }}
    >
      {children}
    </View>
  );
}

interface ShapeLayerProps {
  label: string | undefined;
  zIndex?: number;
  renderShape: (viewport: MapViewport) => ReactNode;
}

function ShapeLayer({ label, zIndex = 0, renderShape }: ShapeLayerProps): ReactElement {
  const viewport = use(ViewportContext);
  return (
    <View accessible role="img" aria-label={label} style={[StyleSheet.absoluteFill, { zIndex }]}>
      {viewport && (
        <Svg width={viewport.width} height={viewport.height}>
          {renderShape(viewport)}
        </Svg>
      )}
    </View>
  );
}

export function StandInPolyline({
  coordinates,
  color,
  width,
  isDotted,
  zIndex,
  accessibilityLabel,
}: MapPolylineProps): ReactElement {
  useOverlayRecord({ kind: 'line', label: accessibilityLabel, coordinates });
  const renderShape = (viewport: MapViewport): ReactNode => (
    <Path
      d={formatPath(coordinates.map((coordinate) => getViewPoint(viewport, coordinate)))}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? [0.01, width * 2] : undefined}
    />
  );
  return <ShapeLayer label={accessibilityLabel} zIndex={zIndex} renderShape={renderShape} />;
}

export function StandInCircle({
  center,
  radiusMeters,
  color,
  accessibilityLabel,
}: MapCircleProps): ReactElement {
  useOverlayRecord({ kind: 'circle', label: accessibilityLabel, coordinates: [center] });
  const renderShape = (viewport: MapViewport): ReactNode => {
    const { x, y } = getViewPoint(viewport, center);
    const northEdge = getDestination(center, { bearingDegrees: 0, distanceMeters: radiusMeters });
    return <Circle cx={x} cy={y} r={y - getViewPoint(viewport, northEdge).y} fill={color} />;
  };
  return <ShapeLayer label={accessibilityLabel} renderShape={renderShape} />;
}
