import { loadLiteRt } from '@litertjs/core';
import runtimeScriptUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url';
import runtimeBinaryUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm?url';
import detectorUrl from '../../assets/face-models/face_detection_short_range.tflite?url';
import landmarksUrl from '../../assets/face-models/face_landmark.tflite?url';
import { createLiteRtFaceModels } from './faceModels';

const modelUrls = { detector: detectorUrl, landmarks: landmarksUrl };

export const browserFaceModelService = createLiteRtFaceModels({
  loadRuntime() {
    // Emscripten's settings: the build hashes the binary's name, and its log is not an error.
    const Module = { locateFile: () => runtimeBinaryUrl, printErr: console.debug };
    Object.assign(globalThis, { Module });
    return loadLiteRt(runtimeScriptUrl);
  },
  getModelSource: name => modelUrls[name],
});
