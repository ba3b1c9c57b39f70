import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';

import { startSmtpSink } from '@dev/mail/smtpSink';
import { importDemoTown, migrateDatabase, startApiServer } from '@dev/scripts/lib/apiServer';
import { CleanupStack } from '@dev/scripts/lib/cleanupStack';
import { buildDatabaseUrl, createDatabase, dropDatabase } from '@dev/scripts/lib/database';
import { buildLoopbackUrl, startHttpServer } from '@dev/scripts/lib/loopback';
import { exportPreview } from '@dev/scripts/lib/preview';
import { PlatformApi } from '@dev/trackerPlatform/platformApi';
import { startPlatformServer } from '@dev/trackerPlatform/platformServer';
import { TrackerFleet } from '@dev/trackerPlatform/trackerFleet';

import { setTestEnvironment } from './environment';

async function prepareDatabase(databaseUrl: string) {
  await migrateDatabase(databaseUrl);
  await importDemoTown(databaseUrl);
}

async function startEnvironment(cleanups: CleanupStack) {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'sidestand-e2e-'));
  cleanups.add(() => rm(runDirectory, { recursive: true, force: true }));

  const databaseName = `sidestand_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  await createDatabase(databaseName);
  cleanups.add(() => dropDatabase(databaseName));

  const previewDirectory = path.join(runDirectory, 'preview');
  await Promise.all([exportPreview(previewDirectory), prepareDatabase(databaseUrl)]);
  const preview = await startHttpServer(sirv(previewDirectory, { single: true }));
  cleanups.add(preview.stop);

  const mailFile = path.join(runDirectory, 'mail.jsonl');
  await writeFile(mailFile, '');
  const smtpSink = await startSmtpSink((mail) =>
    appendFileSync(mailFile, `${JSON.stringify(mail)}\n`),
  );
  cleanups.add(smtpSink.stop);

  const port = await getPort();
  const apiUrl = buildLoopbackUrl(port);
  const platform = await startPlatformServer(new TrackerFleet(new PlatformApi(apiUrl)));
  cleanups.add(platform.stop);

  const apiServer = await startApiServer({
    port,
    databaseUrl,
    uploadDirectory: path.join(runDirectory, 'uploads'),
    trackerPlatformUrl: platform.url,
    smtpUrl: smtpSink.url,
    corsOrigins: [preview.url],
  });
  cleanups.add(apiServer.stop);

  setTestEnvironment({ apiUrl, previewUrl: preview.url, platformUrl: platform.url, mailFile });
}

/** Starts a private copy of the whole system, and returns its teardown. */
export default async function setUpEnvironment() {
  const cleanups = new CleanupStack();
  try {
    await startEnvironment(cleanups);
  } catch (error) {
    await cleanups.run();
    throw error;
  }
  return () => cleanups.run();
}
