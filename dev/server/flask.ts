import { existsSync } from 'node:fs';
import { join } from 'node:path';
import execa from 'execa';
import { type Service, startService } from '../commands/service';
import { UsageError } from '../commands/runCommand';
import { getServerExecutable, SERVER_DIRECTORY } from '../paths';
import { DEMO_LOGIN, type ServerSettings } from './settings';

const INSTALL_ADVICE = 'Install Poetry 2 and run `poetry -C server sync`.';

export async function checkServerPackages(): Promise<void> {
  const python = getServerExecutable('python');
  if (!existsSync(python)) {
    throw new UsageError(`The server's packages are not installed. ${INSTALL_ADVICE}`);
  }
  const { failed, stderr } = await execa(python, ['-c', 'import panto'], {
    cwd: SERVER_DIRECTORY,
    reject: false,
  });
  if (failed) {
    const advice = stderr.includes('ModuleNotFoundError') ? `\n${INSTALL_ADVICE}` : '';
    throw new UsageError(`The server does not load:\n${stderr}${advice}`);
  }
}

/** Runs a `flask` command and returns its standard output. Rejects if it fails. */
export async function runFlask(
  settings: ServerSettings,
  commandArguments: string[],
  input = '',
): Promise<string> {
  const { stdout } = await execa(getServerExecutable('flask'), commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
    input,
  });
  return stdout;
}

/** Runs a command of manage_database.py. */
export async function manageDatabase(
  settings: ServerSettings,
  commandArguments: string[],
  stdout: 'inherit' | 'ignore' = 'ignore',
): Promise<void> {
  const scriptPath = join(__dirname, 'manage_database.py');
  const result = await execa(getServerExecutable('python'), [scriptPath, ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings, PYTHONPATH: SERVER_DIRECTORY },
    stdout,
    reject: false,
  });
  if (result.failed) {
    throw new UsageError(result.stderr || `${result.command} failed. ${INSTALL_ADVICE}`);
  }
}

/** Creates and migrates the database, and adds the demo account and catalog where missing. */
export function prepareDemoDatabase(
  settings: ServerSettings,
  stdout: 'inherit' | 'ignore',
): Promise<void> {
  const { email, password } = DEMO_LOGIN;
  return manageDatabase(settings, ['prepare', '--email', email, '--password', password], stdout);
}

export function startFlask(
  settings: ServerSettings,
  { host, port, reload }: { host: string; port: number; reload: boolean },
): Service {
  return startService({
    name: 'Flask',
    executable: getServerExecutable('flask'),
    commandArguments: [
      'run',
      `--host=${host}`,
      `--port=${port}`,
      reload ? '--reload' : '--no-reload',
    ],
    directory: SERVER_DIRECTORY,
    environment: { ...settings },
    healthUrl: `http://${host}:${port}/health`,
  });
}
