import type { PlatformApi } from '@dev/trackerPlatform/platformApi';
import type { TrackerScript } from '@dev/trackerPlatform/scriptedTracker';

import { signUp } from './account';
import { DEMO_BIKES, seedDemoAlarms, seedDemoBikes, type DemoImeis } from './demoData';
import { CURRENT_RIDE_FIX_COUNT } from './demoHistory';

export const DEMO_LOGIN = {
  identifier: 'demo@example.com',
  password: 'sidestand-demo',
  displayName: 'Demo Rider',
};

const DEMO_IMEIS: DemoImeis = {
  riding: '990000000001018',
  parked: '990000000001026',
  offline: '990000000001034',
};

export const UNBOUND_IMEI = '990000000001042';

/** Each bike's script starts where its seeded history ends. */
export const DEMO_TRACKER_SCRIPTS: TrackerScript[] = [
  {
    imei: DEMO_IMEIS.riding,
    name: DEMO_BIKES.riding.nickname,
    routeName: 'commuteRoundTrip',
    startIndex: CURRENT_RIDE_FIX_COUNT,
    behavior: 'riding',
  },
  {
    imei: DEMO_IMEIS.parked,
    name: DEMO_BIKES.parked.nickname,
    routeName: 'riverLoop',
    startIndex: 0,
    behavior: 'parked',
  },
  {
    imei: DEMO_IMEIS.offline,
    name: DEMO_BIKES.offline.nickname,
    routeName: 'reverseRoundTrip',
    startIndex: 0,
    behavior: 'silent',
  },
  { imei: UNBOUND_IMEI, name: 'Spare', routeName: 'riverLoop', startIndex: 0, behavior: 'riding' },
];

export async function seedDemoAccount(apiUrl: string, platformApi: PlatformApi): Promise<void> {
  const account = await signUp(apiUrl, DEMO_LOGIN);
  await seedDemoBikes(platformApi, account, DEMO_IMEIS);
  await seedDemoAlarms(platformApi, account, DEMO_IMEIS);
  await platformApi.provisionDevice(UNBOUND_IMEI, 365);
}
