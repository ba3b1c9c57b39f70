import { Geodesic } from 'geographiclib-geodesic';

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface GeodesicPath {
  distanceMeters: number;
  /** The initial bearing, clockwise from true north, from 0 up to 360. */
  bearingDegrees: number;
}

/** Returns null for a device or an alarm that has no position. */
export function getCoordinate({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Coordinate | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Measures the shortest path on the WGS84 ellipsoid. */
export function measurePath(from: Coordinate, to: Coordinate): GeodesicPath {
  const { s12 = 0, azi1 = 0 } = Geodesic.WGS84.Inverse(from.lat, from.lng, to.lat, to.lng);
  return { distanceMeters: s12, bearingDegrees: (azi1 + 360) % 360 };
}

export function getDestination(
  from: Coordinate,
  { bearingDegrees, distanceMeters }: GeodesicPath,
): Coordinate {
  const { lat2 = 0, lon2 = 0 } = Geodesic.WGS84.Direct(
    from.lat,
    from.lng,
    bearingDegrees,
    distanceMeters,
  );
  return { lat: lat2, lng: lon2 };
}

/** The signed shorter rotation from one angle or longitude to another, from -180 up to 180. */
export function getAngleDifference(fromDegrees: number, toDegrees: number): number {
  return ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
}

/** Interpolates between two nearby coordinates, the short way across the antimeridian. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  const lng = from.lng + getAngleDifference(from.lng, to.lng) * fraction;
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: getAngleDifference(0, lng) };
}

/** "52.04043, -0.76021": five decimals resolve about one metre. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
