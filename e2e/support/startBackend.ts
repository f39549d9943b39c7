import getPort from 'get-port';
import { mergeConfig, preview } from 'vite';
import { LOOPBACK_HOST } from '../../dev/commands/addresses';
import { createApiProxy, createViteConfig } from '../../dev/preview/viteConfig';
import { manageDatabase, runFlask, startFlask } from '../../dev/server/flask';
import {
  getPreviewDirectory,
  getRunDatabaseName,
  getServerSettings,
  getTemplateName,
} from './runSettings';

export type FlaskRunner = (commandArguments: string[], input?: string) => Promise<string>;

export interface Backend {
  previewUrl: string;
  runFlask: FlaskRunner;
  /** Restores the demo account and catalog, and ends every session. */
  resetDatabase(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts Flask on a copy of the demo database, and serves the built preview in front of it. */
export async function startBackend(workerIndex: number): Promise<Backend> {
  const host = LOOPBACK_HOST;
  const settings = getServerSettings(getRunDatabaseName(`worker${workerIndex}`));
  const createDatabase = (): Promise<void> =>
    manageDatabase(settings, ['create', '--template', getTemplateName()]);

  const serverPort = await getPort({ host });
  const flask = startFlask(settings, { host, port: serverPort, reload: false });
  await createDatabase();
  await flask.waitUntilReady();

  const previewPort = await getPort({ host });
  const previewServer = await preview(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: getPreviewDirectory() },
      preview: {
        host,
        port: previewPort,
        strictPort: true,
        proxy: createApiProxy(`http://${host}:${serverPort}`),
      },
    }),
  );

  return {
    previewUrl: `http://${host}:${previewPort}`,
    runFlask: (commandArguments, input) => runFlask(settings, commandArguments, input),
    async resetDatabase() {
      await manageDatabase(settings, ['drop']);
      await createDatabase();
    },
    async stop() {
      await Promise.all([previewServer.close(), flask.stop()]);
      await manageDatabase(settings, ['drop']);
    },
  };
}
