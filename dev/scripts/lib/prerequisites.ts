import { engines } from '../../../package.json';
import { buildServerCommand } from './apiServer';
import { findChromium } from './chromium';
import { ADMIN_DATABASE_URL, runAdminQuery } from './database';
import { REPOSITORY_DIRECTORY } from './paths';
import { runCommand } from './subprocess';

// Each check throws an error whose message is one line of advice.

function checkNode(): void {
  const minimumVersion = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new Error(
      `Node ${process.versions.node} is too old. Install ${minimumVersion} or newer.`,
    );
  }
}

async function checkPoetry(): Promise<void> {
  const commandLine = { command: 'poetry', args: ['--version'], cwd: REPOSITORY_DIRECTORY };
  const output = await runCommand(commandLine).catch(() => '');
  const majorVersion = Number(/version (\d+)\./.exec(output)?.[1] ?? 0);
  if (majorVersion < 2) {
    throw new Error('Poetry 2 is not on PATH. Install it with `pipx install "poetry>=2"`.');
  }
}

async function checkServerPackages(): Promise<void> {
  await runCommand(buildServerCommand(['sidestand', '--help'])).catch(() => {
    throw new Error("The server's packages are missing. Run `poetry -C server install`.");
  });
}

async function checkDatabase(): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(ADMIN_DATABASE_URL) || !URL.canParse(ADMIN_DATABASE_URL)) {
    throw new Error('Set DATABASE_URL in the form postgresql://user:password@host:5432/postgres.');
  }
  const [role] = await runAdminQuery<{ canCreateDatabases: boolean }>(
    'SELECT rolcreatedb OR rolsuper AS "canCreateDatabases" FROM pg_roles WHERE rolname = current_user',
  ).catch((error: NodeJS.ErrnoException) => {
    // A refusal from both addresses of localhost has a code but no message.
    const cause = error.message || error.code;
    const { host } = new URL(ADMIN_DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${cause}). Start it, or set DATABASE_URL to postgresql://user:password@host:5432/postgres.`,
    );
  });
  if (!role?.canCreateDatabases) {
    throw new Error('The role in DATABASE_URL cannot create databases. Give it CREATEDB.');
  }
}

export async function checkDevPrerequisites(): Promise<void> {
  checkNode();
  await checkDatabase();
  await checkPoetry();
  await checkServerPackages();
}

export async function checkTestPrerequisites(): Promise<void> {
  await checkDevPrerequisites();
  if (!findChromium()) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
}
