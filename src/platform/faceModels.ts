import PQueue from 'p-queue';

export type FaceModelName = 'detector' | 'landmarks';

export interface TensorModel {
  /** Returns the output tensors in the model's own order. */
  run(input: Float32Array<ArrayBuffer>): Promise<Float32Array[]>;
}

export interface FaceModelService {
  loadModel(name: FaceModelName): Promise<TensorModel>;
}

/** An interpreter has one set of tensors, so two runs must not overlap. */
function serialiseRuns(model: TensorModel): TensorModel {
  const queue = new PQueue({ concurrency: 1 });
  return { run: input => queue.add(() => model.run(input)) };
}

/** Loads each model once with `openModel`. A failed load is tried again on the next call. */
export function createFaceModelService(
  openModel: (name: FaceModelName) => Promise<TensorModel>,
): FaceModelService {
  const models = new Map<FaceModelName, Promise<TensorModel>>();
  return {
    loadModel(name) {
      const model = models.get(name) ?? openModel(name).then(serialiseRuns);
      models.set(name, model);
      model.catch(() => models.delete(name));
      return model;
    },
  };
}
