import { randomUUID } from 'expo-crypto';
import type { Storage } from 'redux-persist';

const STORAGE_KEY = 'push.deviceToken';

/**
 * Returns the random id of this installation. It outlives sign-out, so that the server can drop
 * the previous account's registration. If the storage fails, the id lasts for this launch only.
 */
export async function loadDeviceToken(storage: Storage): Promise<string> {
  const deviceToken: string =
    (await storage.getItem(STORAGE_KEY).catch(() => null)) ?? randomUUID();
  await storage.setItem(STORAGE_KEY, deviceToken).catch(() => undefined);
  return deviceToken;
}
