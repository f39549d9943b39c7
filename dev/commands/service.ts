import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import execa from 'execa';
import { UsageError } from './runCommand';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

interface ServiceOptions {
  name: string;
  executable: string;
  commandArguments: string[];
  directory: string;
  environment?: Record<string, string>;
  /** Answers with a 2xx status once the service is ready. */
  healthUrl: string;
}

export interface Service {
  /** Rejects if the process exits or START_TIMEOUT_MS passes first. */
  waitUntilReady(): Promise<void>;
  /** Resolves with a description of the exit, whatever its cause. */
  waitUntilExit(): Promise<string>;
  /** Passes each further line of output to `listener`. */
  subscribeToOutput(listener: (line: string) => void): void;
  stop(): Promise<void>;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(url, { signal: AbortSignal.timeout(2000) }).catch(() => null);
  return response?.ok ?? false;
}

/** Starts a child process that also ends when this process does. */
export function startService(options: ServiceOptions): Service {
  const { name, executable, commandArguments, directory, environment, healthUrl } = options;
  const startupLines: string[] = [];
  let handleLine = (line: string): unknown => startupLines.push(line);
  const subprocess = execa(executable, commandArguments, {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdin: 'ignore',
    buffer: false,
  });
  for (const stream of [subprocess.stdout, subprocess.stderr].filter(output => output !== null)) {
    createInterface(stream).on('line', line => handleLine(line));
  }
  const exit = subprocess.then(
    () => `${name} stopped.`,
    (error: Error) => `${name} stopped. ${error.message}`,
  );

  return {
    async waitUntilReady() {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isHealthy(healthUrl))) {
        const exitDescription = await Promise.race([exit, sleep(POLL_INTERVAL_MS)]);
        if (exitDescription || Date.now() > deadline) {
          const cause = exitDescription ?? `${name} did not answer at ${healthUrl}.`;
          throw new UsageError([...startupLines, cause].join('\n'));
        }
      }
    },
    waitUntilExit: () => exit,
    subscribeToOutput(listener) {
      handleLine = listener;
    },
    async stop() {
      subprocess.kill();
      await exit;
    },
  };
}
