import { screen, waitFor } from '@testing-library/react-native';
import { buildFrame } from '../../../dev/fake-server/catalogFixtures';
import {
  createTestTablet,
  pressControl,
  renderApp,
  restartApp,
  setUpAccount,
} from '../../../dev/testing/renderApp';

const DOWNLOAD_BUTTON = 'Download for offline: Alder & Finch';
const FILE_REQUESTS = { pathPrefix: '/files' };

/** The one supplier has three frames, each with a model. */
async function openVendorSettings() {
  const tablet = await createTestTablet({ frames: [] });
  const { catalog, requestLog } = tablet.server;
  const modelUrls = ['a', 'b', 'c'].map(text => catalog.addFile(text, 'glb'));
  catalog.put({ frames: modelUrls.map(modelUrl => buildFrame({ id: modelUrl, modelUrl })) });
  await setUpAccount(tablet);
  renderApp(tablet);
  await pressControl('Vendors');
  await screen.findByText('Up to date');
  return {
    ...tablet,
    listFileRequests: () => requestLog.filter(path => path.startsWith('/files')),
  };
}

async function startHeldDownload() {
  const tablet = await openVendorSettings();
  const releaseReplies = tablet.server.holdReplies({ ...FILE_REQUESTS, skipCount: 1 });
  await pressControl(DOWNLOAD_BUTTON);
  await screen.findByText('Downloading 1 of 3');
  await waitFor(() => expect(tablet.listFileRequests()).toHaveLength(2));
  return { ...tablet, releaseReplies };
}

test('a download shows its progress and ends ready offline', async () => {
  const { releaseReplies } = await startHeldDownload();

  releaseReplies();

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('cancelling aborts the file in progress and offers the download again', async () => {
  const { server, services, listFileRequests } = await openVendorSettings();
  const downloadSpy = jest.spyOn(services.files, 'download');
  server.holdReplies(FILE_REQUESTS);
  await pressControl(DOWNLOAD_BUTTON);
  await waitFor(() => expect(listFileRequests()).toHaveLength(1));

  await pressControl('Cancel download: Alder & Finch');

  expect(await screen.findByRole('button', { name: DOWNLOAD_BUTTON })).toBeOnTheScreen();
  await waitFor(() => expect(downloadSpy.mock.calls[0][0].signal.aborted).toBe(true));
});

test('a download resumes after a restart without fetching finished files again', async () => {
  const tablet = await startHeldDownload();
  const [finishedUrl] = tablet.listFileRequests();

  await restartApp(tablet);
  tablet.releaseReplies();
  await pressControl('Vendors');

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  expect(tablet.listFileRequests().filter(url => url === finishedUrl)).toHaveLength(1);
});

test('a download chosen while offline starts on reconnection', async () => {
  const { services } = await openVendorSettings();
  services.controls.network.setConnected(false);
  await pressControl(DOWNLOAD_BUTTON);
  await screen.findByText('Paused offline · 0 of 3');

  services.controls.network.setConnected(true);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a download that filled the disk says so and can be resumed', async () => {
  const { services } = await openVendorSettings();
  jest.spyOn(services.files, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl(DOWNLOAD_BUTTON);
  await screen.findByText('Out of space · 0 of 3');

  await pressControl('Resume download: Alder & Finch');

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a frame that a later sync adds is downloaded too', async () => {
  const { server, listFileRequests } = await openVendorSettings();
  await pressControl(DOWNLOAD_BUTTON);
  await screen.findByText('Ready offline');
  const modelUrl = server.catalog.addFile('new model', 'glb');
  server.catalog.put({ frames: [buildFrame({ modelUrl })] });

  await pressControl('Sync now');

  await waitFor(() => expect(listFileRequests()).toContain(modelUrl));
});

test('a finished download can be ended after a confirmation', async () => {
  await openVendorSettings();
  await pressControl(DOWNLOAD_BUTTON);
  await pressControl('Ready offline: Alder & Finch');

  await pressControl('Stop keeping');

  expect(await screen.findByRole('button', { name: DOWNLOAD_BUTTON })).toBeOnTheScreen();
});
