import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFrame } from '../../../dev/fake-server/catalogFixtures';
import groundTruth from '../../../dev/portraits/ground-truth.json';
import { expectCards, openCatalog, openFrame } from '../../../dev/testing/catalogSteps';
import { addTestClient, addTestPhotos, buildAddition } from '../../../dev/testing/clientFixtures';
import { buildTestModel } from '../../../dev/testing/frameModels';
import {
  createTestTablet,
  findHeading,
  pressControl,
  renderApp,
  restartApp,
  setUpAccount,
} from '../../../dev/testing/renderApp';
import type { PhotoAngle } from '../photos/clientPhoto';
import { addToShortlist } from '../shortlist/shortlistRepository';

const CLIENT_NAME = /Ada Lovelace/;
const { pupils, noseBridge } = groundTruth.views.womanFront;
const ANCHORS = { pupils, noseBridge, earTop: null, landmarks: null };

interface VisitOptions {
  pdMm?: number | null;
  angles?: PhotoAngle[];
  marlowModel?: string;
  isClientMode?: boolean;
}

/** Ends on Catalog. Marlow and Ellis have a model and Ashby has none. Ellis is on the shortlist. */
async function startVisit({
  pdMm = 61,
  angles = ['front', 'side'],
  marlowModel,
  isClientMode,
}: VisitOptions = {}) {
  const tablet = await createTestTablet({ frames: [] });
  const { catalog } = tablet.server;
  const frames = [
    buildFrame({
      modelUrl: catalog.addFile(marlowModel ?? buildTestModel(), 'glb'),
      variants: [{}, { colourName: 'Havana', textureUrl: `/files/${'0'.repeat(64)}.jpg` }],
    }),
    buildFrame({
      id: 'ellis',
      modelName: 'Ellis',
      modelUrl: catalog.addFile(buildTestModel({ unitMm: 1 }), 'glb'),
    }),
    buildFrame({ id: 'ashby', modelName: 'Ashby' }),
  ];
  catalog.put({ frames });
  await setUpAccount(tablet, async account => {
    const clientId = await addTestClient(account, { pdMm });
    await addTestPhotos(account, clientId, angles);
    await account.database.execute(
      "UPDATE client_photos SET faceAnchors = ? WHERE angle = 'front'",
      [JSON.stringify(ANCHORS)],
    );
    await addToShortlist(account, buildAddition(clientId, 'retailer', frames[1]));
  });
  renderApp(tablet);
  await openCatalog(CLIENT_NAME);
  if (isClientMode) {
    await pressControl('Start client mode');
    await screen.findByRole('button', { name: 'Leave client mode' });
  }
  await screen.findByRole('button', { name: /^Marlow,/ });
  return tablet;
}

async function openTryOn(modelName = 'Marlow') {
  await openFrame(modelName);
  await pressControl('Try on');
  fireEvent(await screen.findByTestId('try-on-stage'), 'layout', {
    nativeEvent: { layout: { width: 820, height: 640 } },
  });
}

function findPicture(name: string) {
  return screen.findByRole('img', { name });
}

test('acceptance 12: trying on a frame without a 3D model says that it is not available', async () => {
  await startVisit();

  await openTryOn('Ashby');

  expect(await screen.findByText('3D model not available for this frame.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save snapshot' })).toBeDisabled();
});

test('with a PD the size is labelled true and the decentration is shown', async () => {
  await startVisit();

  await openTryOn();

  expect(await screen.findByText('True size · PD 61 mm')).toBeOnTheScreen();
  expect(screen.getByText('48–21–145 · 4 mm in per eye')).toBeOnTheScreen();
});

test('without a PD the size is labelled approximate', async () => {
  await startVisit({ pdMm: null });

  await openTryOn();

  expect(await screen.findByText('Size approximate')).toBeOnTheScreen();
});

test('without a side photo the side toggle is disabled with a hint', async () => {
  await startVisit({ angles: ['front'] });

  await openTryOn();

  expect(screen.getByRole('radio', { name: 'Side' })).toBeDisabled();
  expect(screen.getByText('The side view needs a side photo')).toBeOnTheScreen();
});

test('a placement belongs to one photo and one frame', async () => {
  await startVisit();
  await openTryOn();
  await pressControl('Make larger');
  await screen.findByText('Resized 102%');

  await pressControl('Side', 'radio');
  await findPicture('Marlow in Black on the side photo');
  const sideLabel = screen.queryByText(/^Resized/);
  await pressControl('Front', 'radio');
  await pressControl(/^Ellis/, 'radio');
  await findPicture('Ellis in Black on the front photo');

  expect(sideLabel).toBeNull();
  expect(screen.getByText('True size · PD 61 mm')).toBeOnTheScreen();
});

test('a tilt set with a screen reader is still there after a restart', async () => {
  const tablet = await startVisit();
  await openTryOn();

  fireEvent(screen.getByLabelText('Tilt'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await screen.findByText('Tilt · 1°');
  await pressControl('Close');
  await restartApp(tablet);
  await openCatalog(CLIENT_NAME);
  await openTryOn();

  expect(await screen.findByText('Tilt · 1°')).toBeOnTheScreen();
});

test('no snapshot of the previous frame is taken while the next one loads', async () => {
  const { services, server } = await startVisit();
  const capturePicture = jest.fn(services.graphics.captureSnapshot);
  jest.spyOn(services.graphics, 'Canvas').mockImplementation(({ children }) => {
    children.props.ref.current = { capturePicture };
    return null;
  });
  await openTryOn();
  await findPicture('Marlow in Black on the front photo');
  // Lets the 250 ms debounce of the first load end.
  await act(() => setTimeout(300));
  server.holdReplies({ pathPrefix: '/files' });
  await pressControl('Havana', 'radio');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save snapshot' })));

  expect(capturePicture).not.toHaveBeenCalled();
});

test('"Try next" lists the shortlist first and leaves out frames without a model', async () => {
  await startVisit();

  await openTryOn();

  await screen.findByRole('radio', { name: 'Marlow' });
  const tiles = screen.getAllByRole('radio', { name: /^(Ellis|Marlow|Ashby)/ });
  expect(tiles.map(tile => tile.props.accessibilityLabel)).toEqual([
    'Ellis, on the shortlist',
    'Marlow',
  ]);
});

test('after a search, "Try next" also offers the frames that it left out', async () => {
  await startVisit();
  fireEvent.changeText(screen.getByRole('searchbox'), 'Ashby');
  await expectCards(['Ashby']);

  await openTryOn('Ashby');

  expect(await screen.findByRole('radio', { name: 'Marlow' })).toBeOnTheScreen();
});

test("a client has the lock and does not see the staff's shortlist", async () => {
  await startVisit({ isClientMode: true });

  await openTryOn();

  expect(await screen.findByRole('radio', { name: 'Ellis' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave client mode' })).toBeOnTheScreen();
});

test('a corrupt model gives a message, and the next frame can still be tried', async () => {
  await startVisit({ marlowModel: 'not a model' });
  await openTryOn();
  await screen.findByText("This frame's 3D model can't be shown");

  await pressControl(/^Ellis/, 'radio');

  expect(await findPicture('Ellis in Black on the front photo')).toBeOnTheScreen();
});

test('a colour whose texture cannot be downloaded is drawn plain and says so', async () => {
  await startVisit();
  await openTryOn();

  await pressControl('Havana', 'radio');

  expect(await screen.findByText(/^Pattern not downloaded/)).toBeOnTheScreen();
});

test('an uncached model needs a connection, and loads once there is one', async () => {
  const { services } = await startVisit();
  await act(async () => services.controls.network.setConnected(false));
  await openTryOn();
  await screen.findByText('Connect to try on this frame');

  await act(async () => services.controls.network.setConnected(true));

  expect(await findPicture('Marlow in Black on the front photo')).toBeOnTheScreen();
});

test('a model that did not fit on the disk can be tried again', async () => {
  const { services } = await startVisit();
  const download = jest.spyOn(services.files, 'download');
  download.mockRejectedValue(new Error('ENOSPC: no space left on device'));
  await openTryOn();
  await screen.findByText('This tablet is out of space');

  download.mockRestore();
  await pressControl('Try again');

  expect(await findPicture('Marlow in Black on the front photo')).toBeOnTheScreen();
});

test('a GL failure gives a message and no crash', async () => {
  const { services } = await startVisit();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(services.graphics, 'Canvas' as never).mockImplementation(() => {
    throw new Error('No GL context');
  });

  await openTryOn();

  expect(await screen.findByText("The frame couldn't be drawn")).toBeOnTheScreen();
});

test.each([
  ['staff are offered', false, 1],
  ['a client is not offered', true, 0],
])('when the photo cannot be opened, %s Photo Capture', async (_, isClientMode, buttonCount) => {
  const { services } = await startVisit({ isClientMode });
  jest.spyOn(services.graphics, 'loadTexture').mockRejectedValue(new Error('No such file'));

  await openTryOn();

  await screen.findByText("This photo couldn't be opened");
  expect(screen.queryAllByRole('button', { name: 'Capture photos' })).toHaveLength(buttonCount);
});

test('when the side photo cannot be opened, the front photo can still be chosen', async () => {
  const { services } = await startVisit();
  const { loadTexture } = services.graphics;
  jest
    .spyOn(services.graphics, 'loadTexture')
    .mockImplementationOnce(loadTexture)
    .mockRejectedValueOnce(new Error('No such file'));
  await openTryOn();
  await pressControl('Side', 'radio');
  await screen.findByText("This photo couldn't be opened");

  await pressControl('Front', 'radio');

  expect(await findPicture('Marlow in Black on the front photo')).toBeOnTheScreen();
});

test('a frame that is removed while it is tried on is replaced by a message', async () => {
  const { services, server } = await startVisit();
  await openTryOn();
  await findHeading('Marlow');

  server.catalog.removeFrames(['frame-1']);
  await act(async () => services.controls.network.setConnected(false));
  await act(async () => services.controls.network.setConnected(true));

  expect(await screen.findByText('This frame is no longer available')).toBeOnTheScreen();
});
