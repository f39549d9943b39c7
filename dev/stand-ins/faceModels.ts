import { getGlobalLiteRtPromise, loadAndCompile, Tensor } from '@litertjs/core';
import {
  createFaceModelService,
  type FaceModelName,
  type FaceModelService,
} from '../../src/platform/faceModels';

interface LiteRtHost {
  loadRuntime(): Promise<unknown>;
  /** Returns the URL or the bytes of a model. */
  getModelSource(name: FaceModelName): string | Uint8Array;
}

/** Runs the tablet's models on LiteRT's WebAssembly build. */
export function createLiteRtFaceModels(host: LiteRtHost): FaceModelService {
  return createFaceModelService(async name => {
    await (getGlobalLiteRtPromise() ?? host.loadRuntime());
    const model = await loadAndCompile(host.getModelSource(name), { accelerator: 'wasm' });
    const [{ shape }] = model.getInputDetails();
    return {
      async run(input) {
        const inputTensor = new Tensor(input, shape);
        const outputTensors = await model.run([inputTensor]);
        const outputs = outputTensors.map(tensor => Float32Array.from(tensor.toTypedArray()));
        [inputTensor, ...outputTensors].forEach(tensor => tensor.delete());
        return outputs;
      },
    };
  });
}
