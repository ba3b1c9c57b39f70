import type { Coordinate } from '@/utils/geodesy';

/**
 * The foreground permission combined with the phone's location switch.
 * After `denied` the system can prompt again; after `blocked` only Settings can grant it.
 */
export type LocationAccess =
  'undetermined' | 'denied' | 'blocked' | 'servicesOff' | 'approximate' | 'precise';

export interface PhoneFix {
  coordinate: Coordinate;
  /** Null when the phone reports no accuracy. */
  accuracyMeters: number | null;
  /** The provider's time of measurement. On Android it may be satellite time, not the phone's. */
  timestampMs: number;
}

export interface SensorSubscription {
  remove(): void;
}

export interface PhoneLocation {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt where the system allows one, and resolves once it is answered. */
  requestAccess(): Promise<LocationAccess>;
  /** The first fix may come from the system's cache and be of any age. */
  watchPosition(listener: (fix: PhoneFix) => void): Promise<SensorSubscription>;
  /**
   * Reports degrees clockwise from north, or null while the compass is unreliable. On a phone
   * without a compass, `listener` is never called.
   */
  watchHeading(listener: (headingDegrees: number | null) => void): Promise<SensorSubscription>;
}
