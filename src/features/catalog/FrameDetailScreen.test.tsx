import { screen, waitFor } from '@testing-library/react-native';
import { buildFrame, buildSupplier } from '../../../dev/fake-server/catalogFixtures';
import { expectCards, openCatalog, openFrame } from '../../../dev/testing/catalogSteps';
import { addTestClient } from '../../../dev/testing/clientFixtures';
import { findHeading, launchApp, pressControl } from '../../../dev/testing/renderApp';

const CLIENT_NAME = /Ada Lovelace/;
const NO_MODEL_MESSAGE = '3D model not available for this frame.';
const frames = [
  buildFrame({
    modelUrl: `/files/${'0'.repeat(64)}.glb`,
    variants: [{}, { colourName: 'Cherry', colourFamily: 'red', priceMinor: 21000 }],
  }),
  buildFrame({ id: 'no-model', modelName: 'Ashby' }),
];

/** Opens a frame, for the client without photos named by `clientName` or for no client. */
async function openDetail(modelName: string, clientName?: RegExp, isClientMode = false) {
  const tablet = await launchApp({
    frames,
    arrange: account => addTestClient(account, { pdMm: 61 }),
  });
  await openCatalog(clientName);
  if (isClientMode) {
    await pressControl('Start client mode');
    await screen.findByRole('button', { name: 'Leave client mode' });
  }
  await openFrame(modelName);
  return tablet;
}

test("the size and the active client's decentration are shown", async () => {
  await openDetail('Marlow', CLIENT_NAME);

  expect(screen.getByText('Size · 48–21–145')).toBeOnTheScreen();
  expect(screen.getByText('4 mm in per eye')).toBeOnTheScreen();
});

test('choosing a colour shows its name and price', async () => {
  await openDetail('Marlow');

  await pressControl('Cherry', 'radio');

  expect(await screen.findByText('Colour · Cherry')).toBeOnTheScreen();
  expect(screen.getByText('£210')).toBeOnTheScreen();
});

test('a frame marked as in store is found by the "In store" filter', async () => {
  await openDetail('Marlow');

  await pressControl('In store', 'switch');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'In store' })).toBeChecked());
  await pressControl('Back');
  await pressControl('Filters');
  await pressControl('In store, 1', 'checkbox');
  await pressControl('Apply · 1 frame');

  await expectCards(['Marlow']);
});

test('without an active client, "Try on" leads to Client List', async () => {
  await openDetail('Marlow');

  await pressControl('Try on');
  await pressControl('Choose client');

  expect(await findHeading('Clients')).toBeOnTheScreen();
});

test('without photos, "Try on" leads to Photo Capture', async () => {
  await openDetail('Marlow', CLIENT_NAME);

  await pressControl('Try on');
  await pressControl('Take photos');

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

test.each([
  ['a client without photos', CLIENT_NAME],
  ['no client', undefined],
])('a frame without a model says so, with %s', async (_, clientName) => {
  await openDetail('Ashby', clientName);

  await pressControl('Try on');

  expect(await screen.findByText(NO_MODEL_MESSAGE)).toBeOnTheScreen();
});

test('a client without photos is told to ask staff', async () => {
  await openDetail('Marlow', CLIENT_NAME, true);

  expect(screen.getByRole('button', { name: 'Try on' })).toBeDisabled();
  expect(screen.getByText(/ask a member of staff/)).toBeOnTheScreen();
});

test('a guest gets no try-on, favourite or stock control', async () => {
  await openDetail('Marlow', undefined, true);

  expect(screen.queryByRole('button', { name: /Try on|Favourite|shortlist/ })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.getByText('Not in store')).toBeOnTheScreen();
});

test('an open frame is replaced by a message when its supplier becomes inactive', async () => {
  const { server, services } = await openDetail('Marlow');

  server.catalog.put({ suppliers: [buildSupplier({ active: false })] });
  services.controls.network.setConnected(false);
  await screen.findByText(/^Offline/, { includeHiddenElements: true });
  services.controls.network.setConnected(true);

  expect(await screen.findByText('This frame is no longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try on' })).toBeNull();
});
