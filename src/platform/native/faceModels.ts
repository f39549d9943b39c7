import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { createFaceModelService, type FaceModelName } from '../faceModels';

const modelAssets: Record<FaceModelName, number> = {
  detector: require('../../../assets/face-models/face_detection_short_range.tflite'),
  landmarks: require('../../../assets/face-models/face_landmark.tflite'),
};

export const faceModelService = createFaceModelService(async name => {
  // In an Android release build an asset is a resource name, which the TFLite loader cannot open.
  const { localUri } = await Asset.fromModule(modelAssets[name]).downloadAsync();
  if (!localUri) {
    throw new Error(`The asset of face model "${name}" has no localUri`);
  }
  const model = await loadTensorflowModel({ url: localUri }, []);
  return {
    async run(input) {
      const outputs = await model.run([input.buffer]);
      // The library overwrites its output buffers on the next run.
      return outputs.map(output => new Float32Array(output).slice());
    },
  };
});
