import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic } from '@/utils/feedback';
import { measurePath } from '@/utils/geodesy';

import type { PhonePosition } from './usePhonePosition';
import type { VehicleTarget } from './useVehicleTarget';

const ARRIVAL_RADIUS_METERS = 20;
/** Wider than the arrival radius, so that GPS jitter does not toggle the view. */
const DEPARTURE_RADIUS_METERS = 30;
/** The haptic and the announcement repeat only after the rider has certainly been this far away. */
const FEEDBACK_RESET_DISTANCE_METERS = 40;
/** A walking rider covers about 7 m in this time. */
const MAX_ARRIVAL_FIX_AGE_MS = 5_000;

export interface Arrival {
  message: string;
  /** False when the bike may have left the position that the rider has reached. */
  isConfirmed: boolean;
}

const CONFIRMED_ARRIVAL = { message: 'You are next to your vehicle', isConfirmed: true };
const QUALIFIED_ARRIVAL = { message: 'You are at its last known position', isConfirmed: false };

function isWithinArrivalRadius(
  { quality, ageMs, accuracyMeters }: PhonePosition,
  distanceMeters: number,
  wasNear: boolean,
): boolean {
  if (quality !== 'fresh' || (accuracyMeters ?? Infinity) > ARRIVAL_RADIUS_METERS) return false;
  if (wasNear) return distanceMeters < DEPARTURE_RADIUS_METERS;
  return distanceMeters < ARRIVAL_RADIUS_METERS && ageMs <= MAX_ARRIVAL_FIX_AGE_MS;
}

/** Plays one haptic for an arrival. A qualified one is announced again once it is confirmed. */
function useArrivalFeedback(arrival: Arrival | null, isFar: boolean): void {
  const announcedArrival = useRef<Arrival | null>(null);

  useEffect(() => {
    if (isFar) announcedArrival.current = null;
    const previousArrival = announcedArrival.current;
    if (arrival === null || arrival === previousArrival || previousArrival?.isConfirmed) return;
    announcedArrival.current = arrival;
    if (previousArrival === null) playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(arrival.message);
  }, [arrival, isFar]);
}

/** Returns the arrival while a fresh and accurate fix supports it. */
export function useArrival(
  phonePosition: PhonePosition | null,
  target: VehicleTarget,
): Arrival | null {
  const [wasNear, setWasNear] = useState(false);

  const distanceMeters = phonePosition
    ? measurePath(phonePosition.coordinate, target.coordinate).distanceMeters
    : 0;
  const isNear =
    phonePosition !== null && isWithinArrivalRadius(phonePosition, distanceMeters, wasNear);
  const isFar =
    phonePosition?.quality === 'fresh' &&
    distanceMeters - (phonePosition.accuracyMeters ?? Infinity) > FEEDBACK_RESET_DISTANCE_METERS;
  if (isNear !== wasNear) setWasNear(isNear);

  const arrivalIfNear = target.isPositionCertain ? CONFIRMED_ARRIVAL : QUALIFIED_ARRIVAL;
  const arrival = isNear ? arrivalIfNear : null;
  useArrivalFeedback(arrival, isFar);
  return arrival;
}
