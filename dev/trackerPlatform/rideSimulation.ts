import { addSeconds } from 'date-fns';
import { Geodesic } from 'geographiclib-geodesic';

import type { Coordinates, PositionRecord, Reading } from './platformApi';
import { ROUTES, type Route, type RouteName } from './routes';

export const FIX_INTERVAL_SECONDS = 5;

const KMH_PER_METER_PER_SECOND = 3.6;
// Speeds are in m/s. The minimum is above the 5 km/h at which a bike reads as Parked.
const MIN_METERS_PER_SECOND = 2.5;
const CRUISE_METERS_PER_SECOND = 12.5;
const ACCELERATION = 1.2;
const DECELERATION = 1.5;
const CHARGING_VOLTAGE = 13.9;
const RESTING_VOLTAGE = 12.6;

interface Leg {
  start: Coordinates;
  azimuth: number;
  lengthMeters: number;
}

function buildLegs([firstVertex, ...otherVertices]: Route): Leg[] {
  return otherVertices
    .map((end, index) => {
      const start = otherVertices[index - 1] ?? firstVertex;
      const { azi1 = 0, s12 = 0 } = Geodesic.WGS84.Inverse(start.lat, start.lng, end.lat, end.lng);
      return { start, azimuth: azi1, lengthMeters: s12 };
    })
    .filter((leg) => leg.lengthMeters > 0);
}

/** The speed at the end of `leg`: lower for a sharper turn, and the minimum at the route's end. */
function getExitSpeed(leg: Leg, nextLeg: Leg | undefined): number {
  if (!nextLeg) return MIN_METERS_PER_SECOND;
  const turnDegrees = Math.abs(((nextLeg.azimuth - leg.azimuth + 540) % 360) - 180);
  return Math.max(
    MIN_METERS_PER_SECOND,
    1.5 * CRUISE_METERS_PER_SECOND * Math.exp(-turnDegrees / 60),
  );
}

/** Two sine waves of unrelated periods imitate traffic, and keep a ride reproducible. */
function getTrafficSpeed(elapsedSeconds: number): number {
  return (
    CRUISE_METERS_PER_SECOND +
    2.5 * Math.sin(elapsedSeconds / 17) +
    1.2 * Math.sin(elapsedSeconds / 5)
  );
}

function buildRidingReading(leg: Leg, offsetMeters: number, speed: number): Reading {
  const { start, azimuth } = leg;
  const { lat2 = 0, lon2 = 0 } = Geodesic.WGS84.Direct(start.lat, start.lng, azimuth, offsetMeters);
  return {
    lat: Number(lat2.toFixed(6)),
    lng: Number(lon2.toFixed(6)),
    speedKmh: Math.round(speed * KMH_PER_METER_PER_SECOND),
    heading: Math.round(azimuth + 360) % 360,
    accOn: true,
    voltage: Number((CHARGING_VOLTAGE + speed / 40).toFixed(1)),
  };
}

/** Returns one reading per FIX_INTERVAL_SECONDS of a ride along the route. */
export function simulateRide(routeName: RouteName): Reading[] {
  const legs = buildLegs(ROUTES[routeName]);
  const readings: Reading[] = [];
  let speed = MIN_METERS_PER_SECOND;
  let offsetMeters = 0;
  let elapsedSeconds = 0;

  for (const [index, leg] of legs.entries()) {
    const exitSpeed = getExitSpeed(leg, legs[index + 1]);
    while (offsetMeters < leg.lengthMeters) {
      if (elapsedSeconds % FIX_INTERVAL_SECONDS === 0) {
        readings.push(buildRidingReading(leg, offsetMeters, speed));
      }
      const remainingMeters = leg.lengthMeters - offsetMeters;
      const brakingSpeed = Math.sqrt(exitSpeed ** 2 + 2 * DECELERATION * remainingMeters);
      speed = Math.min(speed + ACCELERATION, getTrafficSpeed(elapsedSeconds), brakingSpeed);
      offsetMeters += speed;
      elapsedSeconds += 1;
    }
    offsetMeters -= leg.lengthMeters;
  }
  return readings;
}

export function buildParkedReading({ lat, lng }: Coordinates): Reading {
  return { lat, lng, speedKmh: 0, heading: 0, accOn: false, voltage: RESTING_VOLTAGE };
}

/** Dates consecutive readings so that the last one is at `endTime`. */
export function buildRecords(imei: string, readings: Reading[], endTime: Date): PositionRecord[] {
  return readings.map((reading, index) => ({
    ...reading,
    imei,
    ts: addSeconds(endTime, (index + 1 - readings.length) * FIX_INTERVAL_SECONDS),
  }));
}

/** Returns the records of a ride that ends parked at the route's last vertex at `endTime`. */
export function buildRideRecords(
  imei: string,
  routeName: RouteName,
  endTime: Date,
): PositionRecord[] {
  const parkedReadings = ROUTES[routeName].slice(-1).map(buildParkedReading);
  return buildRecords(imei, [...simulateRide(routeName), ...parkedReadings], endTime);
}
