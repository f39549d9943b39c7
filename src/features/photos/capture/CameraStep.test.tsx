import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { getPortraitUri } from '../../../../dev/stand-ins/node/disk';
import { addTestClient } from '../../../../dev/testing/clientFixtures';
import { findHeading, launchApp, pressControl } from '../../../../dev/testing/renderApp';

async function openClientDetail() {
  const { services } = await launchApp({ arrange: addTestClient });
  await pressControl(/Ada Lovelace/);
  return services;
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('the camera', () => {
  test('acceptance 9: a denied permission shows an explanation and a settings button', async () => {
    const services = await openClientDetail();
    const openSettings = jest.spyOn(services.permissions, 'openSettings');
    services.controls.cameraPermission = 'blocked';

    await pressControl('Capture photos');
    await pressControl('Open settings');

    expect(screen.getByText(/Allow camera access in Settings/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the library still works without the permission', async () => {
    const { controls } = await openClientDetail();
    controls.cameraPermission = 'blocked';
    controls.libraryPhotoUri = getPortraitUri('man-front');
    await pressControl('Capture photos');
    await findHeading('Camera access is off');

    await pressControl('Choose from library');

    expect(await findHeading('Check the markers')).toBeOnTheScreen();
  });

  test('starts on return from Settings once the permission is granted', async () => {
    const { controls } = await openClientDetail();
    controls.cameraPermission = 'blocked';
    await pressControl('Capture photos');
    await pressControl('Open settings');
    await setAppState('background');
    controls.cameraPermission = 'granted';

    await setAppState('active');

    expect(await screen.findByTestId('camera-view')).toHaveProp('isActive', true);
  });

  test('is released in the background', async () => {
    await openClientDetail();
    await pressControl('Capture photos');
    await screen.findByTestId('camera-view');

    await setAppState('background');

    expect(screen.getByTestId('camera-view')).toHaveProp('isActive', false);
  });

  test('can be switched to the front', async () => {
    await openClientDetail();

    await pressControl('Capture photos');
    await pressControl('Switch camera');

    expect(await screen.findByTestId('camera-view')).toHaveProp('facing', 'front');
  });

  test('can be started again after an error', async () => {
    const { controls } = await openClientDetail();
    controls.camera.error = new Error('The camera is in use');
    await pressControl('Capture photos');
    await findHeading("The camera couldn't start");
    controls.camera.error = null;

    await pressControl('Try again');
    await pressControl('Take photo');

    expect(await findHeading('Check the markers')).toBeOnTheScreen();
  });
});
