import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addTestClient, addTestPhotos } from '../../../dev/testing/clientFixtures';
import { createTestAccount } from '../../../dev/testing/createTestAccount';
import { launchApp, pressControl, type TestTablet } from '../../../dev/testing/renderApp';
import { getClientPhotos } from './photoRepository';

beforeEach(() => {
  AppState.currentState = 'active';
});

async function openClient({ hasPhotos = false } = {}) {
  let clientId = '';
  const tablet = await launchApp({
    async arrange(account) {
      clientId = await addTestClient(account);
      if (hasPhotos) {
        await addTestPhotos(account, clientId);
      }
    },
  });
  await tablet.services.files.clearTemporaryFiles();
  await pressControl(/Ada Lovelace/);
  const { services } = tablet;
  return {
    services,
    controls: services.controls,
    readPhotos: () => readStoredPhotos(tablet, clientId),
  };
}

async function readStoredPhotos({ services }: TestTablet, clientId: string) {
  return getClientPhotos((await createTestAccount(services)).database, clientId);
}

async function pressControls(...names: string[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Sizes the marker pane to half of the portraits, so one view point is two photo pixels. */
async function layOutMarkerPane() {
  const layout = { width: 600, height: 800 };
  fireEvent(await screen.findByTestId('marker-pane'), 'layout', { nativeEvent: { layout } });
}

async function tapPhoto(x: number, y: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('marker-drag'), [{ x, y }]);
    await new Promise(resolve => setTimeout(resolve));
  });
}

describe('taking photos', () => {
  test('four taps store both photos with their anchors', async () => {
    const { readPhotos } = await openClient();
    await pressControl('Capture photos');

    await pressControls('Take photo', 'Confirm markers', 'Take photo', 'Save photos');

    await screen.findByRole('button', { name: 'Side photo: adjust markers' });
    const { front, side } = await readPhotos();
    expect(front?.faceAnchors).toMatchObject({ earTop: null, landmarks: expect.any(Array) });
    expect(side?.faceAnchors?.earTop).toHaveLength(2);
  });

  test('a save leaves no temporary file', async () => {
    const { controls } = await openClient();

    await pressControls('Capture photos', 'Take photo', 'Confirm markers', 'Skip side photo');

    await screen.findByText('Photo saved');
    await waitFor(() => expect(controls.disk.listTemporaryUris()).toEqual([]));
  });

  test('skipping the side photo stores the front one', async () => {
    const { readPhotos } = await openClient();

    await pressControls('Capture photos', 'Take photo', 'Confirm markers', 'Skip side photo');

    await screen.findByText('Photo saved');
    expect(await readPhotos()).toMatchObject({ front: { angle: 'front' }, side: null });
  });

  test('the side photo alone can be retaken', async () => {
    const { controls, readPhotos } = await openClient({ hasPhotos: true });
    const previous = await readPhotos();
    controls.camera.portrait = 'man-side';

    await pressControls('Capture photos', 'Keep current front photo', 'Take photo', 'Save photo');

    await screen.findByText('Photo saved');
    const { front, side } = await readPhotos();
    expect(front).toEqual(previous.front);
    expect(side?.id).not.toBe(previous.side?.id);
  });

  test('the front photo can be retaken from the second step', async () => {
    await openClient();
    await pressControls('Capture photos', 'Take photo', 'Confirm markers');

    await pressControls('Back to the front photo', 'Retake');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('a retake removes the file of the previous attempt', async () => {
    const { controls } = await openClient();

    await pressControls('Capture photos', 'Take photo', 'Retake');

    await waitFor(() => expect(controls.disk.listTemporaryUris()).toEqual([]));
  });

  test('discarding a retake keeps the stored photos and removes the new file', async () => {
    const { controls, readPhotos } = await openClient({ hasPhotos: true });
    const previous = await readPhotos();
    await pressControls('Capture photos', 'Take photo', 'Confirm markers');

    await pressControls('Close', 'Discard');

    await waitFor(() => expect(controls.disk.listTemporaryUris()).toEqual([]));
    expect(await readPhotos()).toEqual(previous);
  });

  test('a failed save keeps the photos for another attempt', async () => {
    const { services, readPhotos } = await openClient();
    jest.spyOn(services.files, 'copyFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControls(
      'Capture photos',
      'Take photo',
      'Confirm markers',
      'Take photo',
      'Save photos',
    );
    await screen.findByText(/out of space/);

    await pressControl('Save photos');

    await screen.findByText('Photos saved');
    expect(await readPhotos()).toMatchObject({
      front: { angle: 'front' },
      side: { angle: 'side' },
    });
  });

  test('a turned head in the front step gets a hint', async () => {
    const { controls } = await openClient();
    controls.camera.portrait = 'man-side';

    await pressControls('Capture photos', 'Take photo');

    expect(await screen.findByText(/^The head is turned\. Retake/)).toBeOnTheScreen();
  });

  test('a library file that is not a picture gets a message', async () => {
    const { controls } = await openClient();
    controls.libraryPhotoUri = controls.disk.createTemporaryFile(Buffer.from('not an image'));

    await pressControls('Capture photos', 'Choose from library');

    expect(await screen.findByText(/That picture couldn't be opened/)).toBeOnTheScreen();
  });
});

describe('when the face models cannot load', () => {
  async function takeUndetectedPhoto() {
    const client = await openClient();
    client.services.faceModels = { loadModel: () => Promise.reject(new Error('Missing asset')) };
    await pressControls('Capture photos', 'Take photo');
    await screen.findByText(/couldn't be placed automatically/);
    await layOutMarkerPane();
    return client;
  }

  test('three taps on the photo place the markers', async () => {
    const { readPhotos } = await takeUndetectedPhoto();

    await tapPhoto(230, 338);
    await tapPhoto(370, 338);
    await tapPhoto(300, 325);
    await pressControls('Confirm markers', 'Skip side photo');

    await screen.findByText('Photo saved');
    expect((await readPhotos()).front?.faceAnchors).toEqual({
      pupils: [
        [460, 676],
        [740, 676],
      ],
      noseBridge: [600, 650],
      earTop: null,
      landmarks: null,
    });
  });

  test('a photo with only some markers is stored without anchors', async () => {
    const { readPhotos } = await takeUndetectedPhoto();

    await tapPhoto(230, 338);
    await pressControls('Skip markers', 'Skip side photo');

    await screen.findByText('Photo saved');
    expect((await readPhotos()).front).toMatchObject({ faceAnchors: null });
  });

  test('both pupils on one point cannot be confirmed', async () => {
    await takeUndetectedPhoto();

    await tapPhoto(230, 338);
    await tapPhoto(231, 338);
    await tapPhoto(300, 325);

    expect(screen.getByRole('button', { name: 'Confirm markers' })).toBeDisabled();
    expect(screen.getByText(/on top of each other/)).toBeOnTheScreen();
  });
});

test('a stored marker can be moved with the arrow buttons', async () => {
  const { readPhotos } = await openClient();
  await pressControls('Capture photos', 'Take photo', 'Confirm markers', 'Skip side photo');
  await pressControl('Front photo: adjust markers');
  const previous = (await readPhotos()).front!.faceAnchors!;

  await pressControl('Nose bridge', 'radio');
  await pressControls('Move Nose bridge up', 'Save markers');

  await screen.findByText('Markers saved');
  const { noseBridge, pupils } = (await readPhotos()).front!.faceAnchors!;
  expect(noseBridge[1]).toBeLessThan(previous.noseBridge[1]);
  expect(pupils).toEqual(previous.pupils);
});
