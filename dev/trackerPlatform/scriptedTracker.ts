import type { Reading } from './platformApi';
import { buildParkedReading, simulateRide } from './rideSimulation';
import { ROUTES, type RouteName } from './routes';

export const BEHAVIORS = ['riding', 'parked', 'silent'] as const;
export type Behavior = (typeof BEHAVIORS)[number];

export interface TrackerScript {
  imei: string;
  name: string;
  /** A closed route, so that a ride can repeat. */
  routeName: RouteName;
  /** The index of the ride's reading at which the tracker starts. */
  startIndex: number;
  behavior: Behavior;
}

/** One simulated tracker: where it is on its route, and what it reports next. */
export class ScriptedTracker {
  readonly imei: string;
  readonly name: string;
  behavior: Behavior;
  lastReading: Reading;
  private readonly rideReadings: Reading[];
  private rideIndex: number;

  constructor({ imei, name, routeName, startIndex, behavior }: TrackerScript) {
    this.imei = imei;
    this.name = name;
    this.behavior = behavior;
    this.rideReadings = simulateRide(routeName);
    this.rideIndex = startIndex;
    this.lastReading = buildParkedReading(this.rideReadings[startIndex] ?? ROUTES[routeName][0]);
  }

  /** Advances by one fix interval. Returns null while the tracker is silent. */
  takeReading(): Reading | null {
    if (this.behavior === 'silent') return null;
    if (this.behavior === 'riding') {
      this.rideIndex = (this.rideIndex + 1) % this.rideReadings.length;
      this.lastReading = this.rideReadings[this.rideIndex] ?? this.lastReading;
    } else {
      this.lastReading = buildParkedReading(this.lastReading);
    }
    return this.lastReading;
  }
}
