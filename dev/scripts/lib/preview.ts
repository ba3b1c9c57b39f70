import { DEV_DIRECTORY } from './paths';
import { runCommand, startProcess, type CommandLine, type RunningProcess } from './subprocess';

// Without these, Expo contacts its servers, downloads DevTools and advertises itself by mDNS.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function buildExpoCommand(args: string[], env: CommandLine['env'] = {}): CommandLine {
  return {
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...env },
  };
}

/** Writes a static build of the browser preview, unminified for readable stack traces. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  await runCommand(
    buildExpoCommand(['export', '--platform=web', '--no-minify', '--output-dir', outputDirectory]),
  );
}

export function buildPreviewUrl(port: number): string {
  return `http://localhost:${port}`;
}

/** Starts Expo's development server for the browser preview, with fast refresh. */
export function startPreview(port: number, apiUrl: string): Promise<RunningProcess> {
  const commandLine = buildExpoCommand(['start', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return startProcess(commandLine, buildPreviewUrl(port), '/status');
}
