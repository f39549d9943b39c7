import { buildFrame, buildSupplier } from '../../../../dev/fake-server/catalogFixtures';
import {
  closeSyncFixtures,
  openSyncFixture,
  shortlistFrame,
} from '../../../../dev/testing/openSyncFixture';
import { saveSupplierChoices } from '../../suppliers/supplierRepository';
import { syncCatalog } from '../protocol/syncCatalog';
import { downloadPinnedFrames } from './downloadPinnedFrames';
import { FileCache } from './FileCache';
import {
  addOfflineSupplier,
  getDownloadTargets,
  getOfflineDownloads,
} from './pinnedFrameRepository';

const supplier = buildSupplier();

/** The supplier has five frames, each with one model. */
async function openDownloader() {
  const fixture = await openSyncFixture({ suppliers: [supplier] });
  const { account, server } = fixture;
  const { database } = account;
  const modelUrls = ['a', 'b', 'c', 'd', 'e'].map(text => server.catalog.addFile(text, 'glb'));
  const frames = modelUrls.map((modelUrl, index) => buildFrame({ id: `f${index}`, modelUrl }));
  server.catalog.put({ frames });
  await syncCatalog(account);
  const fileCache = new FileCache(account, {
    isConnected: () => true,
    onStorageStateChanged: jest.fn(),
  });

  async function runDownloads(controller = new AbortController(), onFrameDownloaded = () => {}) {
    server.requestLog.length = 0;
    const run = { database, fileCache, signal: controller.signal, onFrameDownloaded };
    return downloadPinnedFrames(run, await getDownloadTargets(database));
  }
  const getProgress = async () => (await getOfflineDownloads(database))[supplier.id];
  return { ...fixture, database, fileCache, frames, modelUrls, runDownloads, getProgress };
}

async function openOfflineSupplier() {
  const fixture = await openDownloader();
  await addOfflineSupplier(fixture.database, supplier.id);
  return fixture;
}

afterEach(closeSyncFixtures);

test('a shortlisted frame gets its model and every picture and texture', async () => {
  const { account, server, runDownloads } = await openDownloader();
  const urls = ['1', '2', '3', '4', '5'].map(text => server.catalog.addFile(text, 'jpg'));
  const [modelUrl, galleryUrl, imageUrl, thumbnailUrl, textureUrl] = urls;
  const variants = [
    { imageUrl, thumbnailUrl },
    { imageUrl, textureUrl },
  ];
  const frame = buildFrame({ modelUrl, imageUrls: [galleryUrl], variants });
  server.catalog.put({ frames: [frame] });
  await syncCatalog(account);
  await shortlistFrame(account, frame);

  await runDownloads();

  expect(server.requestLog.sort()).toEqual(urls.sort());
});

test('shortlisted frames download before offline suppliers', async () => {
  const { account, server, frames, modelUrls, runDownloads } = await openOfflineSupplier();
  await shortlistFrame(account, frames[3]);

  await runDownloads();

  expect(server.requestLog[0]).toBe(modelUrls[3]);
});

test('an offline supplier ends with every frame downloaded', async () => {
  const { runDownloads, getProgress } = await openOfflineSupplier();

  expect(await runDownloads()).toBeNull();
  expect(await getProgress()).toEqual({ frameCount: 5, downloadedFrameCount: 5 });
});

test('nothing downloads for a disabled supplier', async () => {
  const { account, database, server, frames, runDownloads } = await openOfflineSupplier();
  await shortlistFrame(account, frames[0]);
  await saveSupplierChoices(database, { [supplier.id]: false });

  await runDownloads();

  expect(server.requestLog).toEqual([]);
});

test('an aborted download resumes with the missing files only', async () => {
  const { server, runDownloads } = await openOfflineSupplier();
  const controller = new AbortController();
  await runDownloads(controller, () => controller.abort());

  await runDownloads();

  expect(server.requestLog).toHaveLength(4);
});

test('after a sync only the changed file downloads', async () => {
  const { account, server, frames, runDownloads } = await openOfflineSupplier();
  await runDownloads();
  const modelUrl = server.catalog.addFile('new model', 'glb');
  server.catalog.put({ frames: [{ ...frames[0], modelUrl }, frames[1]] });
  await syncCatalog(account);

  await runDownloads();

  expect(server.requestLog).toEqual([modelUrl]);
});

test('a file that the server lacks does not hold up the other frames', async () => {
  const { server, modelUrls, runDownloads, getProgress } = await openOfflineSupplier();
  server.catalog.removeFile(modelUrls[0]);

  expect(await runDownloads()).toBe('failed');
  expect(await getProgress()).toMatchObject({ downloadedFrameCount: 4 });
});

test('the run stops after three frames in a row find the server unreachable', async () => {
  const { server, runDownloads } = await openOfflineSupplier();
  server.setFault('loginPage');

  expect(await runDownloads()).toBe('offline');
  expect(server.requestLog).toHaveLength(3);
});

test('the run stops at the first file that finds the disk full', async () => {
  const { server, services, runDownloads } = await openOfflineSupplier();
  jest.spyOn(services.files, 'move').mockRejectedValue(new Error('ENOSPC'));

  expect(await runDownloads()).toBe('storageFull');
  expect(server.requestLog).toHaveLength(1);
});

test('a supplier whose files were evicted while it was disabled is no longer ready', async () => {
  const { database, fileCache, runDownloads, getProgress } = await openOfflineSupplier();
  await runDownloads();
  await saveSupplierChoices(database, { [supplier.id]: false });
  await fileCache.evictFiles(0);

  await saveSupplierChoices(database, { [supplier.id]: true });

  expect(await getProgress()).toEqual({ frameCount: 5, downloadedFrameCount: 0 });
});
