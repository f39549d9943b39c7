import { join } from 'node:path';
import { createServer, mergeConfig } from 'vite';
import { PROJECT_DIRECTORY } from '../paths';
import { createApiProxy, createViteConfig } from '../preview/viteConfig';
import { type Addresses, LOOPBACK_HOST } from './addresses';
import { UsageError } from './runCommand';
import { type Service, startService } from './service';

/** A successful request in Flask's log. The first sync makes hundreds. */
const SUCCESSFUL_REQUEST_LINE = /HTTP\/1\.1\S*" [23]\d\d /;

function startMetro(port: number, serverUrl: string): Service {
  return startService({
    name: 'Metro',
    executable: join(PROJECT_DIRECTORY, 'node_modules/.bin/expo'),
    commandArguments: ['start', '--dev-client', `--port=${port}`],
    directory: PROJECT_DIRECTORY,
    environment: {
      EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL || serverUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo rewrites tsconfig.json.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Vite sets this process's value.
      NODE_ENV: 'development',
    },
    healthUrl: `http://${LOOPBACK_HOST}:${port}/status`,
  });
}

function waitForStopSignal(): Promise<null> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(null));
    }
  });
}

/** Runs Metro and the preview beside `server` until a signal arrives or one of them exits. */
export async function runApp(
  server: Service,
  { serverHost, serverPort, previewPort, metroPort }: Addresses,
  login: { email: string; password: string },
): Promise<void> {
  const serverUrl = `http://${serverHost}:${serverPort}`;
  const stopSignal = waitForStopSignal();
  const services = [server, startMetro(metroPort, serverUrl)];
  const preview = await createServer(
    mergeConfig(createViteConfig('development'), {
      server: {
        host: LOOPBACK_HOST,
        port: previewPort,
        strictPort: true,
        proxy: createApiProxy(serverUrl),
        warmup: { clientFiles: ['./main.tsx'] },
      },
    }),
  );

  async function serveUntilExit(): Promise<never> {
    await Promise.all([preview.listen(), ...services.map(service => service.waitUntilReady())]);
    console.log(`
Panto is running. Ctrl-C stops it.

  Preview   http://localhost:${previewPort}
  E-mail    ${login.email}
  Password  ${login.password}

  Server    ${serverUrl}
  Metro     http://localhost:${metroPort} (for \`npm run ios\` and \`npm run android\`)
`);
    for (const service of services) {
      service.subscribeToOutput(line => SUCCESSFUL_REQUEST_LINE.test(line) || console.log(line));
    }
    throw new UsageError(await Promise.race(services.map(service => service.waitUntilExit())));
  }

  try {
    await Promise.race([stopSignal, serveUntilExit()]);
  } finally {
    await Promise.all([preview.close(), ...services.map(service => service.stop())]);
  }
}
