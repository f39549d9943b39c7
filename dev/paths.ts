import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');
export const DEMO_CATALOG_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/demo-catalog');

/** Returns the path of an executable in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  return join(SERVER_DIRECTORY, '.venv/bin', name);
}
