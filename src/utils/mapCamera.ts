import { getAngleDifference, type Coordinate } from './geodesy';

/** The centre of the whole map view. At `zoom`, the world is 256 * 2^zoom points wide. */
export interface MapCamera extends Coordinate {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** Heights, in points, that controls and the sheet cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapPoint {
  x: number;
  y: number;
}

export const CAMERA_DURATION_MS = 1_000;
export const MAX_ZOOM = 19;
const SINGLE_POINT_ZOOM = 16;
const WORLD_SIZE_POINTS = 256;
const MAX_MERCATOR_LATITUDE = 85.05;
/** Keeps a marker at the edge of the focus clear of the screen's edge and the sheet. */
const FOCUS_PADDING_POINTS = 52;
/** In a small visible area the padding shrinks, so that the focus keeps this share of it. */
const MIN_FRAME_FRACTION = 0.6;

/** The Web Mercator ordinate, in degrees of longitude, growing southwards. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return (-Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) * 180) / Math.PI;
}

function unprojectLatitude(ordinate: number): number {
  return (Math.atan(Math.sinh((-ordinate * Math.PI) / 180)) * 180) / Math.PI;
}

export function getPointsPerDegree(zoom: number): number {
  return (WORLD_SIZE_POINTS * 2 ** zoom) / 360;
}

/** Returns the offset in points from the view's centre, the short way across the antimeridian. */
export function projectCoordinate(camera: MapCamera, { lat, lng }: Coordinate): MapPoint {
  const pointsPerDegree = getPointsPerDegree(camera.zoom);
  return {
    x: getAngleDifference(camera.lng, lng) * pointsPerDegree,
    y: (projectLatitude(lat) - projectLatitude(camera.lat)) * pointsPerDegree,
  };
}

/** The inverse of `projectCoordinate`. */
export function unprojectPoint(camera: MapCamera, { x, y }: MapPoint): Coordinate {
  const pointsPerDegree = getPointsPerDegree(camera.zoom);
  return {
    lat: unprojectLatitude(projectLatitude(camera.lat) + y / pointsPerDegree),
    lng: getAngleDifference(0, camera.lng + x / pointsPerDegree),
  };
}

/** Centres `focus` between the insets and fits it there. Returns null when `focus` is empty. */
export function getFocusCamera(
  focus: readonly Coordinate[],
  size: MapSize,
  insets: MapInsets,
): MapCamera | null {
  if (!focus[0]) return null;

  const origin = { ...focus[0], zoom: 0 };
  const bounds = { left: 0, right: 0, top: 0, bottom: 0 };
  // A loop, because spreading a track of thousands of points into Math.min overflows the stack.
  for (const coordinate of focus) {
    const { x, y } = projectCoordinate(origin, coordinate);
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }

  const getFrameLength = (visibleLength: number): number =>
    Math.max(1, visibleLength * MIN_FRAME_FRACTION, visibleLength - 2 * FOCUS_PADDING_POINTS);
  const scale = Math.min(
    getFrameLength(size.width) / (bounds.right - bounds.left),
    getFrameLength(size.height - insets.top - insets.bottom) / (bounds.bottom - bounds.top),
  );
  const zoom = Math.min(Math.log2(scale), focus.length === 1 ? SINGLE_POINT_ZOOM : MAX_ZOOM);
  const center = unprojectPoint(origin, {
    x: (bounds.left + bounds.right) / 2,
    y: (bounds.top + bounds.bottom) / 2 + (insets.bottom - insets.top) / 2 / 2 ** zoom,
  });
  return { ...center, zoom };
}
