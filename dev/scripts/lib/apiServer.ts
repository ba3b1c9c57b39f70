import path from 'node:path';

import { PLATFORM_API_KEY } from '@dev/trackerPlatform/platformApi';

import { buildLoopbackUrl, LOOPBACK_HOST } from './loopback';
import { DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { runCommand, startProcess, type CommandLine, type RunningProcess } from './subprocess';

const JWT_SECRET = 'development-only-jwt-secret-0123456789';

interface ApiServerOptions {
  port: number;
  databaseUrl: string;
  uploadDirectory: string;
  trackerPlatformUrl: string;
  smtpUrl: string;
  corsOrigins: string[];
}

export function buildServerCommand(args: string[], env: CommandLine['env'] = {}): CommandLine {
  return { command: 'poetry', args: ['run', ...args], cwd: SERVER_DIRECTORY, env };
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const args = ['alembic', 'upgrade', 'head'];
  await runCommand(buildServerCommand(args, { DATABASE_URL: databaseUrl }));
}

export async function importDemoTown(databaseUrl: string): Promise<void> {
  const args = ['sidestand', 'import-addresses', path.join(DEV_DIRECTORY, 'data/demo-town.osm')];
  await runCommand(buildServerCommand(args, { DATABASE_URL: databaseUrl }));
}

export function startApiServer(options: ApiServerOptions): Promise<RunningProcess> {
  const args = [
    'uvicorn',
    'sidestand.main:create_app',
    '--factory',
    `--host=${LOOPBACK_HOST}`,
    `--port=${options.port}`,
    '--log-level=warning',
  ];
  const env = {
    DATABASE_URL: options.databaseUrl,
    JWT_SECRET,
    PLATFORM_API_KEY,
    TRACKER_PLATFORM_URL: options.trackerPlatformUrl,
    UPLOAD_DIRECTORY: options.uploadDirectory,
    SMTP_URL: options.smtpUrl,
    MAIL_FROM: 'alerts@example.com',
    RENEWAL_URL: 'https://example.com/renew',
    // Scripts compute expiry dates in the local time zone.
    SERVICE_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    CORS_ORIGINS: options.corsOrigins.join(','),
  };
  return startProcess(buildServerCommand(args, env), buildLoopbackUrl(options.port), '/health');
}
