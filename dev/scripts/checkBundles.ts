import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithError } from './lib/errors';
import { REPOSITORY_DIRECTORY } from './lib/paths';
import { runCommand } from './lib/subprocess';

const MAX_BUNDLE_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'] as const;
const EXPORT_ENVIRONMENT = {
  API_URL: 'https://api.example.com',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

async function readJson<Value>(file: string): Promise<Value> {
  return JSON.parse(await readFile(file, 'utf8'));
}

async function checkBundle(platform: string, bundleFile: string): Promise<void> {
  const { size } = await stat(bundleFile);
  // Sources are relative to the repository, with a leading slash.
  const { sources } = await readJson<{ sources: string[] }>(`${bundleFile}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} source files`);

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not name /src/App.tsx, so it cannot be checked.`,
    );
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${devSources.join(', ')}.`);
  }
  if (size >= MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${size} bytes; it must be under ${MAX_BUNDLE_BYTES}.`,
    );
  }
}

async function checkBundles(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sidestand-bundles-'));
  try {
    const exportArgs = ['export', '--source-maps', '--output-dir', outputDirectory];
    await runCommand({
      command: process.execPath,
      args: [require.resolve('expo/bin/cli'), ...exportArgs],
      cwd: REPOSITORY_DIRECTORY,
      env: EXPORT_ENVIRONMENT,
    });
    const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    for (const platform of PLATFORMS) {
      await checkBundle(
        platform,
        path.join(outputDirectory, metadata.fileMetadata[platform].bundle),
      );
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

checkBundles().catch(exitWithError);
