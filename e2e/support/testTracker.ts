import { randomInt } from 'node:crypto';

import type { AlarmType } from '@/api/generated';
import { sendControlRequest } from '@dev/trackerPlatform/controlClient';
import {
  assertNoneRejected,
  type AlarmRecord,
  type Coordinates,
  type PlatformApi,
  type PositionRecord,
} from '@dev/trackerPlatform/platformApi';
import { buildParkedReading, buildRideRecords } from '@dev/trackerPlatform/rideSimulation';
import { LOCATIONS, type RouteName } from '@dev/trackerPlatform/routes';

import { getTestEnvironment } from './environment';

/** A tracker with a unique IMEI that reports only what the test posts. */
export class TestTracker {
  readonly imei = `99${String(randomInt(10 ** 13)).padStart(13, '0')}`;
  private location: Coordinates = LOCATIONS.townCenter;

  constructor(private readonly platformApi: PlatformApi) {}

  /** Posts one fix: dated now, parked at the last posted location, unless `fields` differ. */
  postPosition(fields: Partial<PositionRecord> = {}) {
    return this.postPositions([fields]);
  }

  async postPositions(fixes: Partial<PositionRecord>[]) {
    const defaults = { ...buildParkedReading(this.location), imei: this.imei, ts: new Date() };
    const records = fixes.map((fields) => ({ ...defaults, ...fields }));
    assertNoneRejected(await this.platformApi.postPositions(records));
    const { lat, lng } = records.at(-1)!;
    this.location = { lat, lng };
  }

  /** Posts a whole ride that ends parked at `endTime`. */
  postRide(routeName: RouteName = 'commute', endTime = new Date()) {
    return this.postPositions(buildRideRecords(this.imei, routeName, endTime));
  }

  /** Returns the ingest result, since a test may expect the server to reject the alarm. */
  postAlarm(type: AlarmType, fields: Partial<AlarmRecord> = {}) {
    return this.platformApi.postAlarms([
      { imei: this.imei, type, ts: new Date(), ...this.location, ...fields },
    ]);
  }

  /** `remainingDays` 0 expires today; -1 expired yesterday. */
  setRemainingDays(remainingDays: number) {
    return this.platformApi.provisionDevice(this.imei, remainingDays);
  }

  withholdAcknowledgements() {
    return this.setWithholding(true);
  }

  /** Also acknowledges the withheld commands whose deadline has not passed. */
  resumeAcknowledgements() {
    return this.setWithholding(false);
  }

  /** Returns the commands that the tracker platform has received, oldest first. */
  listCommands() {
    const { platformUrl } = getTestEnvironment();
    return sendControlRequest(platformUrl, { action: 'listCommands', imei: this.imei });
  }

  private setWithholding(isWithholding: boolean) {
    const { platformUrl } = getTestEnvironment();
    return sendControlRequest(platformUrl, {
      action: 'setWithholding',
      imei: this.imei,
      isWithholding,
    });
  }
}
