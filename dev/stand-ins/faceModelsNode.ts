import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { loadLiteRt } from '@litertjs/core';
import type { FaceModelName } from '../../src/platform/faceModels';
import { createLiteRtFaceModels } from './faceModels';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const RUNTIME_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules/@litertjs/core/wasm');

const modelFileNames: Record<FaceModelName, string> = {
  detector: 'face_detection_short_range.tflite',
  landmarks: 'face_landmark.tflite',
};

/** A worker's `importScripts`, for the one script that defines LiteRT's `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  // eslint-disable-next-line no-new-func -- The script is CommonJS inside an ES module package.
  const runScript = new Function('require', '__dirname', source);
  const ModuleFactory: unknown = runScript(createRequire(scriptPath), dirname(scriptPath));
  Object.assign(globalThis, { ModuleFactory });
}

/** LiteRT always asks for a WebGPU device, and warns unless the adapter answers. */
const gpuWithoutDevice = {
  requestAdapter: async () => ({
    limits: {},
    features: new Set(),
    requestDevice: async () => null,
  }),
};

/** LiteRT supports pages and workers, so this gives Node the globals of a worker. */
function loadRuntime(): Promise<unknown> {
  const discardLog = (): void => undefined;
  const Module = { print: discardLog, printErr: discardLog };
  Object.assign(globalThis, { self: globalThis, importScripts, Module });
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { userAgent: 'Node.js', gpu: gpuWithoutDevice },
  });
  return loadLiteRt(RUNTIME_DIRECTORY);
}

export const nodeFaceModelService = createLiteRtFaceModels({
  loadRuntime,
  getModelSource: name =>
    new Uint8Array(
      readFileSync(join(PROJECT_DIRECTORY, 'assets/face-models', modelFileNames[name])),
    ),
});
