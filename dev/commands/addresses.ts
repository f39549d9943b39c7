import { once } from 'node:events';
import { createServer } from 'node:net';
import { UsageError } from './runCommand';

export const LOOPBACK_HOST = '127.0.0.1';

export interface Addresses {
  /** Where the server listens. A physical tablet needs this computer's LAN address. */
  serverHost: string;
  serverPort: number;
  previewPort: number;
  metroPort: number;
}

async function checkPortIsFree(host: string, port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new UsageError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`
        : `Cannot listen on ${host}:${port} (${String(error)}). Check SERVER_HOST and ${variableName}.`,
    );
  }
  await once(server.close(), 'close');
}

async function readFreePort(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const text = process.env[variableName] || String(defaultPort);
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new UsageError(`${variableName} must be a port from 1 to 65535, got "${text}".`);
  }
  await checkPortIsFree(host, port, variableName);
  return port;
}

/** Reads the addresses from the environment, and rejects if a port is in use. */
export async function readAddresses(): Promise<Addresses> {
  const serverHost = process.env.SERVER_HOST || LOOPBACK_HOST;
  return {
    serverHost,
    // macOS uses Flask's default, 5000, for AirPlay.
    serverPort: await readFreePort('SERVER_PORT', 5050, serverHost),
    previewPort: await readFreePort('PREVIEW_PORT', 5173, LOOPBACK_HOST),
    metroPort: await readFreePort('METRO_PORT', 8081, LOOPBACK_HOST),
  };
}
