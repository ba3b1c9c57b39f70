import { formatCoordinate, getCoordinate } from './geodesy';

interface AlarmPosition {
  address: string | null;
  lat: number | null;
  lng: number | null;
  isLastKnownPosition: boolean;
}

/** The address, else the coordinates; labelled when the alarm itself carried no position. */
export function formatAlarmLocation(alarm: AlarmPosition): string {
  const coordinate = getCoordinate(alarm);
  if (coordinate === null) return 'Position unknown';
  const location = alarm.address ?? formatCoordinate(coordinate);
  return alarm.isLastKnownPosition ? `Last known position: ${location}` : location;
}
