import { createNodeServices } from '../../../../dev/stand-ins/createNodeServices';
import { openPortrait } from '../../../../dev/testing/portraitImages';
import { createPhotoDraft, DETECTION_TIMEOUT_MS } from './photoDraft';

afterEach(() => jest.useRealTimers());

test('the encoded photo replaces the original, at 1600 px', async () => {
  const services = createNodeServices();
  const { disk } = services.controls;
  const originalUri = disk.createTemporaryFile(
    await openPortrait('man-front').resize(2400).toBuffer(),
  );

  const draft = await createPhotoDraft(services, originalUri, 'front');

  expect(draft).toMatchObject({ widthPx: 1200, heightPx: 1600, problem: null });
  expect(disk.listTemporaryUris()).toEqual([draft.uri]);
});

test('an original that is not an image is removed too', async () => {
  const services = createNodeServices();
  const originalUri = services.controls.disk.createTemporaryFile(Buffer.from('not an image'));

  await expect(createPhotoDraft(services, originalUri, 'front')).rejects.toThrow('unsupported');

  expect(services.controls.disk.listTemporaryUris()).toEqual([]);
});

test('a stalled detection ends in a draft without markers', async () => {
  jest.useFakeTimers();
  const services = createNodeServices({
    images: {
      encodeJpeg: async () => ({ uri: 'file:///encoded.jpg', widthPx: 1200, heightPx: 1600 }),
      readPixels: () => new Promise(() => undefined),
    },
  });

  const draft = createPhotoDraft(services, 'file:///original.jpg', 'front');
  await jest.advanceTimersByTimeAsync(DETECTION_TIMEOUT_MS);

  expect(await draft).toMatchObject({ problem: 'detectionFailed', markers: {}, landmarks: null });
});
