import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
export const STATE_DIRECTORY = path.join(DEV_DIRECTORY, '.state');
