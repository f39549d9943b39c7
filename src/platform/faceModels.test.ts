import { createFaceModelService } from './faceModels';

const echoModel = { run: async (input: Float32Array) => [input] };

test('a model is opened once', async () => {
  const openModel = jest.fn(async () => echoModel);
  const service = createFaceModelService(openModel);

  await Promise.all([service.loadModel('detector'), service.loadModel('detector')]);

  expect(openModel).toHaveBeenCalledTimes(1);
});

test('a failed load is repeated on the next call', async () => {
  const openModel = jest.fn(async () => echoModel).mockRejectedValueOnce(new Error('No memory'));
  const service = createFaceModelService(openModel);
  await expect(service.loadModel('detector')).rejects.toThrow('No memory');

  await expect(service.loadModel('detector')).resolves.toHaveProperty('run');
});

test("two runs at once do not overwrite each other's input tensor", async () => {
  const inputTensor = new Float32Array(1);
  const service = createFaceModelService(async () => ({
    async run(input) {
      inputTensor.set(input);
      await new Promise(resolve => setTimeout(resolve));
      return [inputTensor.slice()];
    },
  }));
  const model = await service.loadModel('landmarks');

  const outputs = await Promise.all([1, 2].map(value => model.run(Float32Array.of(value))));

  expect(outputs.map(([output]) => output[0])).toEqual([1, 2]);
});
