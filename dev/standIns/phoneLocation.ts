import type {
  LocationAccess,
  PhoneFix,
  PhoneLocation,
  SensorSubscription,
} from '@/services/phoneLocation';
import { getDestination, measurePath, type Coordinate } from '@/utils/geodesy';

const FIX_INTERVAL_MS = 1_000;
const APPROXIMATE_ACCURACY_METERS = 2_000;
const MIN_STEP_METERS = 4;
const DEMO_TOWN_COORDINATE = { lat: 52.0355, lng: -0.7655 };

/** A phone whose permission, position and compass are set by a test or by the preview's panel. */
export class PhoneLocationStandIn implements PhoneLocation {
  access: LocationAccess = 'undetermined';
  /** The answer to the system prompt. Null leaves the prompt open until `setAccess`. */
  promptAnswer: LocationAccess | null = 'precise';
  promptCount = 0;
  /** Null while the phone has no signal. */
  coordinate: Coordinate | null = DEMO_TOWN_COORDINATE;
  accuracyMeters: number | null = 8;
  /** Null for a phone without a compass. */
  headingDegrees: number | null = null;
  /** Added to the phone's clock to give each fix's timestamp. */
  timestampOffsetMs = 0;
  /** While false, a subscription gets only its first fix, as on an iPhone that is not moving. */
  isRepeatingFixes = true;
  /** The time that a subscription takes to start. */
  startDelayMs = 0;

  private readonly fixListeners = new Set<(fix: PhoneFix) => void>();
  private readonly headingListeners = new Set<(headingDegrees: number | null) => void>();
  private resolvePrompt?: (access: LocationAccess) => void;

  get subscriptionCount(): number {
    return this.fixListeners.size + this.headingListeners.size;
  }

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.access !== 'undetermined' && this.access !== 'denied') return this.access;
    this.promptCount += 1;
    return new Promise((resolve) => {
      this.resolvePrompt = resolve;
      if (this.promptAnswer !== null) this.setAccess(this.promptAnswer);
    });
  }

  /** Sets `access`, and closes the prompt if it is open. */
  setAccess(access: LocationAccess): void {
    this.access = access;
    this.resolvePrompt?.(access);
  }

  async watchPosition(listener: (fix: PhoneFix) => void): Promise<SensorSubscription> {
    await this.waitForStart();
    this.fixListeners.add(listener);
    this.emitFix();
    const timer = setInterval(() => this.isRepeatingFixes && this.emitFix(), FIX_INTERVAL_MS);
    return {
      remove: () => {
        clearInterval(timer);
        this.fixListeners.delete(listener);
      },
    };
  }

  async watchHeading(listener: (degrees: number | null) => void): Promise<SensorSubscription> {
    await this.waitForStart();
    this.headingListeners.add(listener);
    if (this.headingDegrees !== null) listener(this.headingDegrees);
    return { remove: () => this.headingListeners.delete(listener) };
  }

  moveTo(coordinate: Coordinate | null, accuracyMeters = this.accuracyMeters): void {
    this.coordinate = coordinate;
    this.accuracyMeters = accuracyMeters;
    this.emitFix();
  }

  /** Covers a tenth of the remaining distance, so that a walk of any length is short to watch. */
  stepTowards(destination: Coordinate): void {
    if (this.coordinate === null) return;
    const { bearingDegrees, distanceMeters } = measurePath(this.coordinate, destination);
    if (distanceMeters < 3 * MIN_STEP_METERS) return;
    const stepMeters = Math.max(MIN_STEP_METERS, distanceMeters / 10);
    this.moveTo(getDestination(this.coordinate, { bearingDegrees, distanceMeters: stepMeters }));
  }

  turnTo(headingDegrees: number | null): void {
    this.headingDegrees = headingDegrees;
    this.headingListeners.forEach((listener) => listener(headingDegrees));
  }

  private emitFix(): void {
    const { access, coordinate } = this;
    if (coordinate === null || (access !== 'precise' && access !== 'approximate')) return;
    const accuracyMeters = access === 'precise' ? this.accuracyMeters : APPROXIMATE_ACCURACY_METERS;
    const timestampMs = Date.now() + this.timestampOffsetMs;
    this.fixListeners.forEach((listener) => listener({ coordinate, accuracyMeters, timestampMs }));
  }

  private async waitForStart(): Promise<void> {
    if (this.startDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.startDelayMs));
  }
}

export function createPhoneLocationStandIn(): PhoneLocationStandIn {
  return new PhoneLocationStandIn();
}
