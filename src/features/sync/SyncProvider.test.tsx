import { screen, waitFor } from '@testing-library/react-native';
import { AppState, Image } from 'react-native';
import { buildFrame, buildSupplier } from '../../../dev/fake-server/catalogFixtures';
import { shortlistFrame } from '../../../dev/testing/openSyncFixture';
import {
  createTestTablet,
  findHeading,
  pressControl,
  renderApp,
  restartApp,
  setUpAccount,
  type TestTablet,
} from '../../../dev/testing/renderApp';
import { formatFullDate } from '../../locales/dates';
import { saveSupplierChoices } from '../suppliers/supplierRepository';

const OFFLINE_BANNER = `Offline — catalog from ${formatFullDate(new Date())}`;
const ellis = buildFrame({ id: 'ellis', modelName: 'Ellis' });

/** The server has one frame, Marlow, with a thumbnail and a model. The app is not running. */
async function createTablet() {
  const tablet = await createTestTablet({ frames: [] });
  const { catalog } = tablet.server;
  const thumbnailUrl = catalog.addFile('thumbnail', 'jpg');
  const modelUrl = catalog.addFile('model', 'glb');
  const frame = buildFrame({ modelUrl, variants: [{ thumbnailUrl }] });
  catalog.put({ frames: [frame] });
  return { ...tablet, frame, thumbnailUrl, modelUrl };
}

async function openCatalog(tablet: TestTablet) {
  await setUpAccount(tablet);
  renderApp(tablet);
  await pressControl('Catalog');
  await screen.findByText('Marlow');
}

async function openSyncedCatalog() {
  const tablet = await createTablet();
  await openCatalog(tablet);
  await waitForPicture();
  return tablet;
}

function waitForPicture() {
  return waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/\.jpg$/));
}

function returnToForeground() {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('acceptance 11: in airplane mode the catalog opens with the banner and cached frames', async () => {
  const tablet = await openSyncedCatalog();
  tablet.services.controls.network.setConnected(false);
  await tablet.server.close();

  await restartApp(tablet);
  await pressControl('Catalog');

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(await screen.findByText('Marlow')).toBeOnTheScreen();
  await waitForPicture();
});

test.each(['serverError', 'truncatedBody', 'loginPage'] as const)(
  'the %s fault shows the offline banner over the cached frames',
  async fault => {
    const { server } = await openSyncedCatalog();
    server.setFault(fault);

    returnToForeground();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Marlow')).toBeOnTheScreen();
  },
);

test('"Sync now" removes the banner once the server is back', async () => {
  const { server } = await openSyncedCatalog();
  server.setFault('serverError');
  returnToForeground();
  await screen.findByText(OFFLINE_BANNER);
  server.setFault(null);

  await pressControl('Sync now');

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
});

test('"Sync now" says so when it fails again', async () => {
  const { services } = await openSyncedCatalog();
  services.controls.network.setConnected(false);

  await pressControl('Sync now');

  expect(await screen.findByText(/Couldn't sync/)).toBeOnTheScreen();
});

test('reconnecting brings new frames to the open catalog', async () => {
  const { server, services } = await openSyncedCatalog();
  services.controls.network.setConnected(false);
  server.catalog.put({ frames: [ellis] });

  services.controls.network.setConnected(true);

  expect(await screen.findByText('Ellis')).toBeOnTheScreen();
});

test('a supplier that the server deactivates leaves the open catalog', async () => {
  const { server } = await openSyncedCatalog();
  server.catalog.put({ suppliers: [buildSupplier({ active: false })] });

  returnToForeground();

  await waitFor(() => expect(screen.queryByText('Marlow')).not.toBeOnTheScreen());
});

test('the grid shows the first page while the first sync still runs', async () => {
  const tablet = await createTablet();
  tablet.server.catalog.put({ frames: [ellis] });
  tablet.server.catalog.pageSize = 1;
  const releaseReplies = tablet.server.holdReplies({ pathPrefix: '/frames', skipCount: 1 });

  await openCatalog(tablet);
  expect(screen.queryByText('Ellis')).not.toBeOnTheScreen();

  releaseReplies();
  expect(await screen.findByText('Ellis')).toBeOnTheScreen();
});

test('a stored page shows while the next one stalls', async () => {
  const tablet = await createTablet();
  const { server } = tablet;
  server.catalog.put({ frames: [ellis] });
  server.catalog.put({ frames: [buildFrame({ id: 'odette', modelName: 'Odette' })] });
  server.catalog.pageSize = 1;
  const releaseSecondPage = server.holdReplies({ pathPrefix: '/frames', skipCount: 1 });
  await openCatalog(tablet);
  server.holdReplies({ pathPrefix: '/frames' });

  releaseSecondPage();

  expect(await screen.findByText('Ellis')).toBeOnTheScreen();
  expect(screen.getByText(/The catalog is downloading/)).toBeOnTheScreen();
});

test('a 401 during sync returns to Sign-in', async () => {
  const { server } = await openSyncedCatalog();
  server.setFault('unauthorized');

  returnToForeground();

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});

test('a picture that failed loads after reconnection', async () => {
  const tablet = await createTablet();
  tablet.server.setFault('connectionReset', { pathPrefix: '/files' });
  await openCatalog(tablet);
  await waitFor(() => expect(screen.UNSAFE_getByProps({ name: 'image-outline' })).toBeTruthy());
  tablet.services.controls.network.setConnected(false);
  tablet.server.setFault(null);

  tablet.services.controls.network.setConnected(true);

  await waitForPicture();
});

test('a picture that finds the disk full shows a message', async () => {
  const tablet = await createTablet();
  jest.spyOn(tablet.services.files, 'download').mockRejectedValue(new Error('ENOSPC'));

  await openCatalog(tablet);

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test('the files of a shortlisted frame download without being viewed', async () => {
  const tablet = await createTablet();
  await setUpAccount(tablet, account => shortlistFrame(account, tablet.frame));

  renderApp(tablet);

  await waitFor(() => expect(tablet.server.requestLog).toContain(tablet.modelUrl));
});

test('Vendor Settings downloads no picture for a disabled supplier', async () => {
  const tablet = await createTablet();
  await setUpAccount(tablet, ({ database }) =>
    saveSupplierChoices(database, { 'supplier-1': false }),
  );
  renderApp(tablet);

  await pressControl('Vendors');
  await screen.findByText('1 frame · 1 with try-on');
  await waitFor(() =>
    expect(screen.UNSAFE_getByProps({ name: 'glasses-outline', size: 32 })).toBeTruthy(),
  );

  expect(tablet.server.requestLog).not.toContain(tablet.thumbnailUrl);
});
