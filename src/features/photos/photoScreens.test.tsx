import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getPortraitUri } from '../../../dev/stand-ins/node/disk';
import { addTestClient, addTestPhotos } from '../../../dev/testing/clientFixtures';
import { createTestAccount } from '../../../dev/testing/createTestAccount';
import {
  findHeading,
  launchApp,
  pressControl,
  type TestTablet,
} from '../../../dev/testing/renderApp';
import { getClientPhotos } from './photoRepository';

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

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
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

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('taking photos', () => {
  test('four taps store both photos with their anchors and leave no temporary file', async () => {
    const { controls, readPhotos } = await openClient();
    await pressControl('Capture photos');

    await pressControls('Take photo', 'Confirm markers', 'Take photo', 'Save photos');

    await screen.findByRole('button', { name: 'Side photo: adjust markers' });
    const { front, side } = await readPhotos();
    expect(front?.faceAnchors).toMatchObject({ earTop: null, landmarks: expect.any(Array) });
    expect(side?.faceAnchors?.earTop).toHaveLength(2);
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
    const { controls } = await openClient();
    await pressControls('Capture photos', 'Take photo', 'Confirm markers');

    await pressControls('Back to the front photo', 'Retake');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
    expect(controls.disk.listTemporaryUris()).toEqual([]);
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

describe('the camera', () => {
  test('acceptance 9: a denied permission shows an explanation and a settings button', async () => {
    const { services, controls } = await openClient();
    const openSettings = jest.spyOn(services.permissions, 'openSettings');
    controls.cameraPermission = 'blocked';

    await pressControls('Capture photos', 'Open settings');

    expect(screen.getByText(/Allow camera access in Settings/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the library still works without the permission', async () => {
    const { controls } = await openClient();
    controls.cameraPermission = 'blocked';
    controls.libraryPhotoUri = getPortraitUri('man-front');
    await pressControl('Capture photos');
    await findHeading('Camera access is off');

    await pressControl('Choose from library');

    expect(await findHeading('Check the markers')).toBeOnTheScreen();
  });

  test('starts on return from Settings once the permission is granted', async () => {
    const { controls } = await openClient();
    controls.cameraPermission = 'blocked';
    await pressControls('Capture photos', 'Open settings');
    await setAppState('background');
    controls.cameraPermission = 'granted';

    await setAppState('active');

    expect(await screen.findByTestId('camera-view')).toHaveProp('isActive', true);
  });

  test('is released in the background', async () => {
    await openClient();
    await pressControl('Capture photos');
    await screen.findByTestId('camera-view');

    await setAppState('background');

    expect(screen.getByTestId('camera-view')).toHaveProp('isActive', false);
  });

  test('can be switched to the front', async () => {
    await openClient();

    await pressControls('Capture photos', 'Switch camera');

    expect(await screen.findByTestId('camera-view')).toHaveProp('facing', 'front');
  });

  test('can be started again after an error', async () => {
    const { controls } = await openClient();
    controls.camera.error = new Error('The camera is in use');
    await pressControl('Capture photos');
    await findHeading("The camera couldn't start");
    controls.camera.error = null;

    await pressControls('Try again', 'Take photo');

    expect(await findHeading('Check the markers')).toBeOnTheScreen();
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
