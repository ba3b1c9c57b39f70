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
const REARM_DISTANCE_METERS = 40;

export interface Arrival {
  message: string;
  /** False when the bike may have left the position that the rider has reached. */
  isConfirmed: boolean;
}

function describeArrival({ isOutdated, status }: VehicleTarget): Arrival {
  return isOutdated || status === 'moving'
    ? { message: 'You are at its last known position', isConfirmed: false }
    : { message: 'You are next to your vehicle', isConfirmed: true };
}

/** Returns the arrival while a fresh and accurate fix supports it, and announces it once. */
export function useArrival(phone: PhonePosition | null, target: VehicleTarget): Arrival | null {
  const [wasNear, setWasNear] = useState(false);
  const hasAnnounced = useRef(false);

  const isMeasured = phone?.quality === 'fresh';
  const distanceMeters = phone
    ? measurePath(phone.coordinate, target.coordinate).distanceMeters
    : 0;
  const accuracyMeters = phone?.accuracyMeters ?? Infinity;
  const radiusMeters = wasNear ? DEPARTURE_RADIUS_METERS : ARRIVAL_RADIUS_METERS;
  const isNear = isMeasured && distanceMeters < radiusMeters && accuracyMeters <= radiusMeters;
  const isFar = isMeasured && distanceMeters - accuracyMeters > REARM_DISTANCE_METERS;
  if (isNear !== wasNear) setWasNear(isNear);

  const arrival = isNear ? describeArrival(target) : null;
  const message = arrival?.message;

  useEffect(() => {
    if (isFar) hasAnnounced.current = false;
    if (message === undefined || hasAnnounced.current) return;
    hasAnnounced.current = true;
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }, [isFar, message]);

  return arrival;
}
