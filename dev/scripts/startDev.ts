import { mkdir, rm } from 'node:fs/promises';
import { constants } from 'node:os';
import path from 'node:path';

import { program } from 'commander';
import getPort from 'get-port';

import { startSmtpSink, type ReceivedMail } from '@dev/mail/smtpSink';
import {
  DEMO_LOGIN,
  DEMO_TRACKER_SCRIPTS,
  seedDemoAccount,
  UNBOUND_IMEI,
} from '@dev/seed/demoAccount';
import { PlatformApi } from '@dev/trackerPlatform/platformApi';
import { startPlatformServer } from '@dev/trackerPlatform/platformServer';
import { TrackerFleet } from '@dev/trackerPlatform/trackerFleet';

import { importDemoTown, migrateDatabase, startApiServer } from './lib/apiServer';
import {
  buildDatabaseUrl,
  createDatabase,
  dropDatabase,
  getDatabaseComment,
  setDatabaseComment,
} from './lib/database';
import { exitWithError } from './lib/errors';
import { buildLoopbackUrl } from './lib/loopback';
import { STATE_DIRECTORY } from './lib/paths';
import { findPlatformUrl, publishPlatformUrl } from './lib/platformUrlFile';
import { checkDevPrerequisites } from './lib/prerequisites';
import { buildPreviewUrl, startPreview } from './lib/preview';

const DATABASE_NAME = 'sidestand_dev';
// Set last, so that the next start repeats an interrupted seeding on an empty database.
const SEEDED_COMMENT = 'Sidestand development data';
const UPLOAD_DIRECTORY = path.join(STATE_DIRECTORY, 'uploads');
const PREFERRED_API_PORT = 8000;
// 8081 stays free for the Metro server of a phone build.
const PREFERRED_PREVIEW_PORT = 8082;

async function recreateDatabase(databaseUrl: string): Promise<void> {
  console.log(`Creating the database ${DATABASE_NAME}...`);
  await rm(UPLOAD_DIRECTORY, { recursive: true, force: true });
  await dropDatabase(DATABASE_NAME);
  await createDatabase(DATABASE_NAME);
  await migrateDatabase(databaseUrl);
  await importDemoTown(databaseUrl);
}

function printMail({ recipients, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text.replace(/^/gm, '  ')}`);
}

function printSummary(previewUrl: string, apiUrl: string): void {
  console.log(`
Sidestand is running. Ctrl-C stops it.

  App           ${previewUrl}
  Test login    ${DEMO_LOGIN.identifier} / ${DEMO_LOGIN.password}
  Spare IMEI    ${UNBOUND_IMEI} (unbound until you add it as a device; then it rides)
  API           ${apiUrl}
  Trackers      npm run tracker -- help
`);
}

async function startDev({ reset }: { reset?: boolean }): Promise<void> {
  if (await findPlatformUrl()) throw new Error('`npm run dev` is already running. Stop it first.');
  await checkDevPrerequisites();
  await mkdir(STATE_DIRECTORY, { recursive: true });

  const databaseUrl = buildDatabaseUrl(DATABASE_NAME);
  const needsSeeding = reset || (await getDatabaseComment(DATABASE_NAME)) !== SEEDED_COMMENT;
  await (needsSeeding ? recreateDatabase(databaseUrl) : migrateDatabase(databaseUrl));

  const apiPort = await getPort({ port: PREFERRED_API_PORT });
  const previewPort = await getPort({ port: PREFERRED_PREVIEW_PORT });
  const apiUrl = buildLoopbackUrl(apiPort);
  const platformApi = new PlatformApi(apiUrl);
  const fleet = new TrackerFleet(platformApi);
  const platform = await startPlatformServer(fleet);
  publishPlatformUrl(platform.url);
  const smtpSink = await startSmtpSink(printMail);
  const apiServer = await startApiServer({
    port: apiPort,
    databaseUrl,
    uploadDirectory: UPLOAD_DIRECTORY,
    trackerPlatformUrl: platform.url,
    smtpUrl: smtpSink.url,
    corsOrigins: [buildPreviewUrl(previewPort)],
  });

  if (needsSeeding) {
    console.log('Seeding the demo account...');
    await seedDemoAccount(apiUrl, platformApi);
    await setDatabaseComment(DATABASE_NAME, SEEDED_COMMENT);
  }
  DEMO_TRACKER_SCRIPTS.forEach((script) => fleet.addTracker(script));

  const preview = await startPreview(previewPort, apiUrl);
  printSummary(preview.url, apiUrl);

  await Promise.race([apiServer.exited, preview.exited]);
  throw new Error('The server or the preview stopped; see its output above.');
}

// Exiting stops everything: the platform and the sink run here, and children are killed on exit.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.once(signal, () => process.exit(128 + constants.signals[signal]));
}

program
  .name('npm run dev --')
  .description('Start the server, the scripted trackers, the SMTP sink and the browser preview.')
  .option('--reset', 'delete the development data and seed it again')
  .action(startDev)
  .parseAsync()
  .catch(exitWithError);
