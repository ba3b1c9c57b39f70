import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
  type LocationHeadingObject,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';

import type { LocationAccess, PhoneFix, PhoneLocation } from '../phoneLocation';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  timeInterval: 1_000,
  // Android's default for this accuracy is 25 m, which is more than the arrival radius.
  distanceInterval: 0,
  // Android's dialog pauses the activity, so the watch would restart and reopen it once declined.
  mayShowUserSettingsDialog: false,
};
const UNKNOWN_TRUE_HEADING = -1;
const UNCALIBRATED_HEADING_ACCURACY = 0;

async function resolveAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while Location Services are off.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return permission.canAskAgain ? 'denied' : 'blocked';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

function reportFix({ coords, timestamp }: LocationObject, listener: (fix: PhoneFix) => void): void {
  // iOS marks an invalid coordinate with a negative accuracy; Android reports 0 for no accuracy.
  if (coords.accuracy !== null && coords.accuracy < 0) return;
  listener({
    coordinate: { lat: coords.latitude, lng: coords.longitude },
    accuracyMeters: coords.accuracy || null,
    timestampMs: timestamp,
  });
}

function getHeadingDegrees(heading: LocationHeadingObject): number | null {
  const { trueHeading, magHeading, accuracy } = heading;
  if (accuracy === UNCALIBRATED_HEADING_ACCURACY) return null;
  // Other negative values are valid: Android adds a western declination without wrapping.
  return trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : (trueHeading + 360) % 360;
}

export const nativePhoneLocation: PhoneLocation = {
  getAccess: async () => resolveAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await requestForegroundPermissionsAsync()),
  async watchPosition(listener) {
    // Android's watch replays no cached fix, and indoors there may be no new one.
    const cachedLocation = await getLastKnownPositionAsync();
    if (cachedLocation) reportFix(cachedLocation, listener);
    return watchPositionAsync(WATCH_OPTIONS, (location) => reportFix(location, listener));
  },
  // iOS ends the stream on an error, such as magnetic interference.
  watchHeading: (listener) =>
    watchHeadingAsync(
      (heading) => listener(getHeadingDegrees(heading)),
      () => listener(null),
    ),
};
