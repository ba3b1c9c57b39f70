import { eachMinuteOfInterval, set, subDays, subMinutes } from 'date-fns';

import type { Coordinates, PositionRecord } from '@dev/trackerPlatform/platformApi';
import {
  buildParkedReading,
  buildRecords,
  buildRideRecords,
  simulateRide,
} from '@dev/trackerPlatform/rideSimulation';
import { LOCATIONS } from '@dev/trackerPlatform/routes';

export const CURRENT_RIDE_FIX_COUNT = 30;
const PARKED_FIX_INTERVAL_MINUTES = 5;
const DEPLETED_VOLTAGE = 11.2;

export function getPastTime(now: Date, daysAgo: number, hours: number, minutes: number): Date {
  return set(subDays(now, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Returns a fix every few minutes after `start`, and one at `end`. */
function buildParkedRecords(
  imei: string,
  location: Coordinates,
  start: Date,
  end: Date,
): PositionRecord[] {
  const times = eachMinuteOfInterval({ start, end }, { step: PARKED_FIX_INTERVAL_MINUTES });
  return [...times.slice(1), end].map((ts) => ({ ...buildParkedReading(location), imei, ts }));
}

/** A commute on each of the last 7 days, then the first fixes of a ride that is under way. */
export function buildRidingHistory(imei: string, now: Date): PositionRecord[] {
  const pastCommutes = [6, 5, 4, 3, 2, 1].flatMap((daysAgo) => [
    ...buildRideRecords(imei, 'commute', getPastTime(now, daysAgo, 8, 10 + 3 * daysAgo)),
    ...buildRideRecords(imei, 'commuteReturn', getPastTime(now, daysAgo, 17, 55 - 4 * daysAgo)),
  ]);
  return [
    ...pastCommutes,
    ...buildRideRecords(imei, 'commute', subMinutes(now, 170)),
    ...buildRideRecords(imei, 'commuteReturn', subMinutes(now, 75)),
    ...buildRecords(imei, simulateRide('commute').slice(0, CURRENT_RIDE_FIX_COUNT), now),
  ];
}

/** Loops along the river on 4 days, the last of which ended 2 h 14 min ago. */
export function buildParkedHistory(imei: string, now: Date): PositionRecord[] {
  const parkedSince = subMinutes(now, 134);
  const pastRideEnds = [5, 3, 1].map((daysAgo) => getPastTime(now, daysAgo, 13, 20 + daysAgo));
  return [
    ...[...pastRideEnds, parkedSince].flatMap((end) => buildRideRecords(imei, 'riverLoop', end)),
    ...buildParkedRecords(imei, LOCATIONS.townCenter, parkedSince, now),
  ];
}

/** One ride 2 days ago, then a last fix 3 hours ago with a depleted battery. */
export function buildOfflineHistory(imei: string, now: Date): PositionRecord[] {
  const lastReading = { ...buildParkedReading(LOCATIONS.work), voltage: DEPLETED_VOLTAGE };
  return [
    ...buildRideRecords(imei, 'commute', getPastTime(now, 2, 10, 35)),
    { ...lastReading, imei, ts: subMinutes(now, 180) },
  ];
}
