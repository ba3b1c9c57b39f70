import { formatDuration } from '@/utils/formatTime';

const KILOMETER_THRESHOLD_METERS = 500;
const MAX_WALKING_DISTANCE_METERS = 5_000;
const WALKING_METERS_PER_MINUTE = 80;

const COMPASS_DIRECTIONS = [
  'North',
  'North-east',
  'East',
  'South-east',
  'South',
  'South-west',
  'West',
  'North-west',
];
const RELATIVE_DIRECTIONS = [
  'ahead',
  'ahead to your right',
  'to your right',
  'behind you to the right',
  'behind you',
  'behind you to the left',
  'to your left',
  'ahead to your left',
];

function getOctantIndex(degrees: number): number {
  return ((Math.round(degrees / 45) % 8) + 8) % 8;
}

export function formatCompassDirection(bearingDegrees: number): string {
  return COMPASS_DIRECTIONS[getOctantIndex(bearingDegrees)]!;
}

/** `angleDegrees` is clockwise from the direction that the phone points in. */
export function formatRelativeDirection(angleDegrees: number): string {
  return RELATIVE_DIRECTIONS[getOctantIndex(angleDegrees)]!;
}

/** "213" and "m" below 500 m; from there "0.8" and "km". */
export function formatRouteDistance(distanceMeters: number): { value: string; unit: string } {
  const roundedMeters = Math.round(distanceMeters);
  return roundedMeters < KILOMETER_THRESHOLD_METERS
    ? { value: String(roundedMeters), unit: 'm' }
    : { value: (distanceMeters / 1_000).toFixed(1), unit: 'km' };
}

/** "about 10 min", or null when the distance is too far to walk. */
export function formatWalkingTime(distanceMeters: number): string | null {
  if (distanceMeters > MAX_WALKING_DISTANCE_METERS) return null;
  const minutes = Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE));
  return `about ${formatDuration(minutes * 60)}`;
}
