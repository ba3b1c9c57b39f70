import type { Region } from 'react-native-maps';

import type { Coordinate } from '@/utils/geodesy';
import {
  getFocusCamera,
  getPointsPerDegree,
  unprojectPoint,
  type MapSize,
} from '@/utils/mapCamera';

/** At 360 degrees, Android's bounds would wrap to an empty span. */
const MAX_LONGITUDE_DELTA = 359;

/** Returns the region that frames `focus` in a view of `size`, or null when `focus` is empty. */
export function getFocusRegion(focus: readonly Coordinate[], size: MapSize): Region | null {
  const camera = getFocusCamera(focus, size, { top: 0, bottom: 0 });
  if (!camera) return null;
  const north = unprojectPoint(camera, { x: 0, y: -size.height / 2 }).lat;
  const south = unprojectPoint(camera, { x: 0, y: size.height / 2 }).lat;
  return {
    latitude: (north + south) / 2,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, size.width / getPointsPerDegree(camera.zoom)),
  };
}
