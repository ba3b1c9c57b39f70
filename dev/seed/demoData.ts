import { subMinutes } from 'date-fns';

import { assertNoneRejected, type PlatformApi } from '@dev/trackerPlatform/platformApi';
import { LOCATIONS } from '@dev/trackerPlatform/routes';

import type { Account } from './account';
import {
  buildOfflineHistory,
  buildParkedHistory,
  buildRidingHistory,
  getPastTime,
} from './demoHistory';

export const DEMO_BIKES = {
  riding: { nickname: 'Bonneville', remainingDays: 214, buildHistory: buildRidingHistory },
  parked: { nickname: 'Vespa', remainingDays: 24, buildHistory: buildParkedHistory },
  offline: { nickname: 'Himalayan', remainingDays: 96, buildHistory: buildOfflineHistory },
};

export type DemoImeis = Record<keyof typeof DEMO_BIKES, string>;

/** Provisions and binds the demo bikes, and posts a week of their positions. */
export async function seedDemoBikes(
  platformApi: PlatformApi,
  account: Account,
  imeis: DemoImeis,
): Promise<void> {
  for (const role of ['riding', 'parked', 'offline'] as const) {
    const { nickname, remainingDays, buildHistory } = DEMO_BIKES[role];
    const imei = imeis[role];
    await platformApi.provisionDevice(imei, remainingDays);
    await account.api.post('/devices', { imei, nickname });
    assertNoneRejected(await platformApi.postPositions(buildHistory(imei, new Date())));
  }
}

/** Posts the demo bikes' alarms: earlier ones that are read, and two recent ones that are not. */
export async function seedDemoAlarms(
  platformApi: PlatformApi,
  account: Account,
  { riding, parked, offline }: DemoImeis,
): Promise<void> {
  const now = new Date();
  const { home, work, townCenter } = LOCATIONS;
  assertNoneRejected(
    await platformApi.postAlarms([
      { imei: riding, type: 'vibration', ts: getPastTime(now, 4, 12, 41), ...work },
      { imei: parked, type: 'wireCut', ts: getPastTime(now, 2, 3, 7), ...townCenter },
      { imei: riding, type: 'vibration', ts: getPastTime(now, 1, 2, 52), ...home },
    ]),
  );
  await account.api.post('/alarms/read-all');
  // The server may already have raised the offline alarm, and keeps one per outage.
  await platformApi.postAlarms([
    { imei: offline, type: 'offline', ts: subMinutes(now, 170), ...work },
    { imei: parked, type: 'vibration', ts: subMinutes(now, 38), ...townCenter },
  ]);
}
