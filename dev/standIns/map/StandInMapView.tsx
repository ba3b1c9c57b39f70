import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useEasedValue } from '@/components/map/useEasedValue';
import type { MapViewProps } from '@/services/map';
import { interpolateCoordinate } from '@/utils/geodesy';
import {
  getFocusCamera,
  MAX_ZOOM,
  unprojectPoint,
  type MapCamera,
  type MapSize,
} from '@/utils/mapCamera';

import { ViewportContext } from './mapContext';
import { TOWN_CAMERA } from './town';
import { GROUND_COLOR, TownLayer } from './TownLayer';

const MIN_ZOOM = 2;

const OVERVIEW_CAMERA = { ...TOWN_CAMERA, zoom: 14 };
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

function interpolateCamera(from: MapCamera, to: MapCamera, fraction: number): MapCamera {
  const zoom = from.zoom + (to.zoom - from.zoom) * fraction;
  return { ...interpolateCoordinate(from, to, fraction), zoom };
}

/** Drag to pan; the mouse wheel zooms. */
export function StandInMapView({
  focus,
  isFollowing,
  insets: { top, bottom },
  onPan,
  children,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<MapSize | null>(null);
  const [pannedCamera, setPannedCamera] = useState<MapCamera | null>(null);
  const dragPoint = useRef({ pageX: 0, pageY: 0 });
  const focusCamera = useMemo(
    () => size && getFocusCamera(focus, size, { top, bottom }),
    [focus, size, top, bottom],
  );
  const targetCamera = (isFollowing ? null : pannedCamera) ?? focusCamera ?? OVERVIEW_CAMERA;
  // The first framing is immediate, as on a phone.
  const [wasFramed, setWasFramed] = useState(false);
  const camera = useEasedValue(targetCamera, interpolateCamera, isFollowing && wasFramed);
  const isFramed = focusCamera !== null && bottom > 0;
  if (wasFramed !== isFramed) setWasFramed(isFramed);

  function moveCamera(change: Partial<MapCamera>): void {
    setPannedCamera({ ...camera, ...change });
    onPan();
  }

  function handleDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const offset = { x: dragPoint.current.pageX - pageX, y: dragPoint.current.pageY - pageY };
    dragPoint.current = { pageX, pageY };
    moveCamera(unprojectPoint(camera, offset));
  }

  const webHandlers = {
    onWheel: ({ deltaY }: { deltaY: number }) => {
      const zoom = camera.zoom - deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL;
      moveCamera({ zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) });
    },
  };

  return (
    <View
      {...webHandlers}
      className="flex-1 select-none overflow-hidden"
      style={{ backgroundColor: GROUND_COLOR }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser lays out a hidden screen with no size.
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        dragPoint.current = { pageX, pageY };
      }}
      onResponderMove={handleDrag}
    >
      {size && <TownLayer camera={camera} {...size} />}
      <ViewportContext value={size && { camera, ...size }}>{children}</ViewportContext>
    </View>
  );
}
