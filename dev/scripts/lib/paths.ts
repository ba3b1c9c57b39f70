import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
export const STATE_DIRECTORY = path.join(DEV_DIRECTORY, '.state');

/** `npm run dev` writes the scripted tracker platform's URL here, for `npm run tracker`. */
export const PLATFORM_URL_FILE = path.join(STATE_DIRECTORY, 'tracker-platform-url');
