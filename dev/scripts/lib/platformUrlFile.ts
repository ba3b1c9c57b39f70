import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sendControlRequest } from '@dev/trackerPlatform/controlClient';

import { STATE_DIRECTORY } from './paths';

const PLATFORM_URL_FILE = path.join(STATE_DIRECTORY, 'tracker-platform-url');

/** Makes the scripted tracker platform's URL known to other scripts until this process exits. */
export function publishPlatformUrl(platformUrl: string): void {
  writeFileSync(PLATFORM_URL_FILE, platformUrl);
  process.once('exit', () => rmSync(PLATFORM_URL_FILE, { force: true }));
}

/** Returns null unless `npm run dev` is running. A killed process leaves a stale file. */
export async function findPlatformUrl(): Promise<string | null> {
  if (!existsSync(PLATFORM_URL_FILE)) return null;
  const platformUrl = readFileSync(PLATFORM_URL_FILE, 'utf8');
  return sendControlRequest(platformUrl, { action: 'listTrackers' }).then(
    () => platformUrl,
    () => null,
  );
}
