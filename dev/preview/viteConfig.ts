import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';
import { PROJECT_DIRECTORY } from '../paths';
import { API_PATH } from './apiPath';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
/** Libraries ship their browser builds as `.web` files. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

/** Without this Babel plugin, gesture callbacks and animated styles silently do nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude: /node_modules\/(?!@gorhom\/)/,
      },
      code: /worklet|react-native-reanimated|react-native-gesture-handler/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export function createApiProxy(serverUrl: string): Record<string, ProxyOptions> {
  return { [`${API_PATH}/`]: { target: serverUrl, rewrite: path => path.slice(API_PATH.length) } };
}

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  const bundlerOptions = {
    // The icon library uses expo-font only if it is present.
    external: ['expo-font'],
    checks: { moduleLevelDirective: false, bundlerTimings: false },
    moduleTypes: { '.js': 'jsx' as const },
  };
  return {
    configFile: false,
    root: __dirname,
    cacheDir: join(PROJECT_DIRECTORY, 'node_modules/.cache/vite'),
    mode,
    logLevel: 'warn',
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        ...bundlerOptions,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: { rolldownOptions: bundlerOptions, chunkSizeWarningLimit: Infinity },
  };
}
