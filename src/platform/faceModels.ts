export type FaceModelName = 'detector' | 'landmarks';

export interface TensorModel {
  /** Returns the output tensors in the model's own order. */
  run(input: Float32Array): Promise<Float32Array[]>;
}

export interface FaceModelService {
  loadModel(name: FaceModelName): Promise<TensorModel>;
}
