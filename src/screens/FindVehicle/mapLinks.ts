import { Platform } from 'react-native';

import { formatDate, formatTime } from '@/utils/formatTime';
import { formatCoordinate, type Coordinate } from '@/utils/geodesy';

import type { VehicleTarget } from './useVehicleTarget';

function formatUrlCoordinate({ lat, lng }: Coordinate): string {
  return encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`);
}

/** The URL has no origin: the maps app uses its own location permission. */
export function buildWalkingDirectionsUrl(destination: Coordinate): string {
  const coordinate = formatUrlCoordinate(destination);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinate}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinate}&travelmode=walking&dir_action=navigate`;
}

/** The message is read later and on any phone, so it has the fix's date and a browser link. */
export function buildShareMessage(nickname: string, target: VehicleTarget): string {
  const { address, coordinate, lastFixAt } = target;
  return [
    `${nickname}: ${address ?? formatCoordinate(coordinate)}`,
    `Position at ${formatTime(lastFixAt)} on ${formatDate(lastFixAt)}`,
    `https://www.google.com/maps/search/?api=1&query=${formatUrlCoordinate(coordinate)}`,
  ].join('\n');
}
